import { memo, useCallback, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { defineStyles, Text } from '@/components';
import { useOnline } from '@/contexts/ConnectionContext';
import { PageDrawing } from '@/device/PageDrawing';
import { useStrings } from '@/lang';
import { gap, paper } from '@/theme';
import type { FileKey } from '@/types/files';
import type { PageDrawingProps } from '@/types/page-drawing';

interface PdfPageProps extends Pick<PageDrawingProps, 'file' | 'pages' | 'page'> {
  /** Together, in the page's own proportions. */
  width: number;
  height: number;
}

/** One page of a PDF on the device, as a picture that takes no touches. */
export const PdfPage = memo(function PdfPage({ width, height, ...wanted }: PdfPageProps) {
  const styles = useStyles();
  const t = useStrings().wizard.placement;
  const online = useOnline();
  const [drawn, setDrawn] = useState<string>();
  const [failed, setFailed] = useState<FileKey>();
  const onDrawn = useCallback((file: FileKey, page: number) => setDrawn(`${file} ${page}`), []);
  const hasFailed = failed === wanted.file;
  const isDrawing = !hasFailed && drawn !== `${wanted.file} ${wanted.page}`;

  // Another page may fare better. So may this one after an outage: a browser fetches its renderer.
  const chance = `${wanted.page} ${online}`;
  const [lastChance, setLastChance] = useState(chance);
  if (chance !== lastChance) {
    setLastChance(chance);
    setFailed(undefined);
  }

  return (
    <View
      testID={`pdf-page-${wanted.page}`}
      aria-busy={isDrawing}
      style={[styles.sheet, { width, height }]}
    >
      {!hasFailed && (
        <PageDrawing {...wanted} frame={{ width, height }} onDrawn={onDrawn} onFailed={setFailed} />
      )}
      {(isDrawing || hasFailed) && (
        <View style={styles.cover}>
          {isDrawing ? (
            <ActivityIndicator aria-hidden color={paper.inkMuted} />
          ) : (
            <Text variant="caption" centered style={styles.failure}>
              {t.pageFailed}
            </Text>
          )}
        </View>
      )}
    </View>
  );
});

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
