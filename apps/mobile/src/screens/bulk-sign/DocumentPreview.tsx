import type { ComponentProps } from 'react';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDocument } from '@/api/documents';
import { defineStyles, Loaded } from '@/components';
import { DocumentReader } from '@/screens/reader/DocumentReader';
import { corner, gap, size } from '@/theme';
import { PreviewPanel } from './PreviewPanel';

/** A real document's pages over the list, which keeps its ticks and its scroll position. */
export function DocumentPreview(props: Omit<ComponentProps<typeof PreviewPanel>, 'children'>) {
  const { document, onPreview } = props;
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const detail = useDocument(document.id);
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={document.title}
      onRequestClose={() => onPreview(null)}
    >
      {/* On Android a modal is a window of its own, which the app's gesture root does not reach. */}
      <GestureHandlerRootView
        style={[
          styles.ground,
          { paddingTop: top + gap.sm, paddingBottom: Math.max(bottom, gap.md) }
        ]}
      >
        <PreviewPanel {...props} style={styles.column}>
          <View style={styles.pages}>
            <Loaded query={detail}>
              {data => <DocumentReader key={data.id} document={data} />}
            </Loaded>
          </View>
        </PreviewPanel>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = defineStyles(palette => ({
  ground: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: gap.md,
    backgroundColor: palette.ground
  },
  column: { flex: 1, width: '100%', maxWidth: size.column },
  pages: { flex: 1, overflow: 'hidden', borderRadius: corner.card }
}));
