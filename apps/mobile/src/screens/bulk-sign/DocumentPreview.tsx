import { isOpen, LIMITS } from '@esign/domain';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { refusalOf } from '@/api';
import { refreshDocuments, useDocument } from '@/api/documents';
import { defineStyles, Loaded } from '@/components';
import { useStrings } from '@/lang';
import { RejectDialog } from '@/screens/document-detail/RejectDialog';
import { standingOf } from '@/screens/document-detail/standing';
import { DocumentReader } from '@/screens/reader/DocumentReader';
import { gap, size } from '@/theme';
import { PreviewPanel } from './PreviewPanel';
import { noteOpened } from './reading';
import type { BulkDocument, Selection } from './selection';
import type { OpenPreview } from './use-preview';
import { ticks } from './use-selection';

interface DocumentPreviewProps extends OpenPreview {
  selection: Selection;
  /** Hears of a document that turns out to be past signing. */
  onOvertaken: (document: BulkDocument) => void;
}

/** A real document's pages over the list, which keeps its ticks and its scroll position. */
export function DocumentPreview(props: DocumentPreviewProps) {
  const { document: listed, documents, marked, bookmark, onPreview, selection } = props;
  const { id } = listed;
  const styles = useStyles();
  const t = useStrings();
  const { top, bottom } = useSafeAreaInsets();
  const [rejecting, setRejecting] = useState(false);
  const onDrawn = useCallback(() => noteOpened(id), [id]);

  const detail = useDocument(id);
  // A detail from an earlier visit may be older than the list.
  const latest = detail.isFetchedAfterMount ? detail.data : undefined;
  const document = latest ?? listed;
  const isGone = refusalOf(detail.error, 'not_found') !== undefined;
  const hasEnded = latest !== undefined && !isOpen(latest.status);
  const isOvertaken = listed.canSign && (isGone || !document.canSign);
  const letGo = useEffectEvent(() => {
    ticks.keepOnly(tickedId => tickedId !== id);
    props.onOvertaken({ ...document, canSign: false });
    void refreshDocuments();
  });
  useEffect(() => {
    if (isOvertaken) letGo();
  }, [id, isOvertaken]);

  const gone = isGone ? t.bulk.remedies.noLongerYours(listed.senderName) : undefined;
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
        <PreviewPanel
          {...{ document, documents, onPreview }}
          selected={selection.has(id)}
          isFull={selection.size >= LIMITS.bulkDocuments}
          ending={hasEnded ? standingOf(latest, t) : gone}
          onToggle={() => ticks.toggle(listed)}
          onReject={document.canSign && !isGone ? () => setRejecting(true) : undefined}
          style={styles.column}
        >
          <View style={styles.pages}>
            <Loaded query={detail}>
              {data => (
                <DocumentReader key={id} document={data} {...{ bookmark, marked, onDrawn }} />
              )}
            </Loaded>
          </View>
        </PreviewPanel>
        <RejectDialog
          key={id}
          documentId={id}
          visible={rejecting}
          onClose={() => setRejecting(false)}
        />
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = defineStyles(palette => ({
  ground: { flex: 1, alignItems: 'center', backgroundColor: palette.ground },
  column: { flex: 1, width: '100%', maxWidth: size.column, paddingHorizontal: gap.lg },
  // The reader brings margins of its own.
  pages: { flex: 1, marginHorizontal: -gap.lg }
}));
