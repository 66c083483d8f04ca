import { memo, useCallback, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { defineStyles, Text } from '@/components';
import { useOnline } from '@/contexts/ConnectionContext';
import { PageDrawing } from '@/device/PageDrawing';
import { useStrings } from '@/lang';
import { gap, paper } from '@/theme';
import type { FileKey } from '@/types/files';

interface PdfPageProps {
  file: FileKey;
  page: number;
  /** Together, in the page's own proportions. */
  width: number;
  height: number;
}

/** One page of a PDF on the device, as a picture that takes no touches. */
export const PdfPage = memo(function PdfPage(props: PdfPageProps) {
  return <Leaf key={`${props.file} ${props.page}`} {...props} />;
});

function Leaf({ file, page, width, height }: PdfPageProps) {
  const styles = useStyles();
  const t = useStrings();
  const online = useOnline();
  const [state, setState] = useState<'drawing' | 'drawn' | 'failed'>('drawing');
  const onDrawn = useCallback(() => setState('drawn'), []);
  const onFailed = useCallback(() => setState('failed'), []);

  // A browser fetches its renderer on first use, so a failure may end with the outage.
  const [wasOnline, setWasOnline] = useState(online);
  if (online !== wasOnline) {
    setWasOnline(online);
    if (state === 'failed') setState('drawing');
  }

  return (
    <View
      testID={`pdf-page-${page}`}
      aria-busy={state === 'drawing'}
      style={[styles.sheet, { width, height }]}
    >
      {state !== 'failed' && (
        <PageDrawing
          file={file}
          page={page}
          frame={{ width, height }}
          onDrawn={onDrawn}
          onFailed={onFailed}
        />
      )}
      {state !== 'drawn' && (
        <View style={styles.cover}>
          {state === 'drawing' ? (
            <ActivityIndicator aria-hidden color={paper.inkMuted} />
          ) : (
            <Text variant="caption" centered style={styles.failure}>
              {t.reader.pageFailed}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = defineStyles(palette => ({
  sheet: {
    backgroundColor: paper.sheet,
    boxShadow: `0 0 0 0.5px ${palette.hairline}, ${palette.lift}`,
    pointerEvents: 'none'
  },
  cover: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'center',
    padding: gap.md,
    backgroundColor: paper.sheet
  },
  failure: { color: paper.inkMuted }
}));
