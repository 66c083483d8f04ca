import type { Difference, DifferenceKind, PageSize, Strip } from '@esign/domain';
import { useEffect, useState, type ComponentType } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button, defineStyles, Icon, Notice, Tappable, Text, type IconName } from '@/components';
import { useStrings } from '@/lang';
import { corner, gap, paper, size } from '@/theme';
import { isStructural } from './rows';

/** Margins are trimmed to make the print larger, down to this share of the page's width. */
const NARROWEST = 0.66;
const TRIM_MARGIN = 0.012;
const FRAME = 1;

export const KIND_ICONS: Record<DifferenceKind, IconName> = {
  changed: 'swap-vertical',
  added: 'add-circle',
  removed: 'remove-circle',
  extra_page: 'add-circle',
  missing_page: 'remove-circle'
};

export interface LinesProps {
  strip: Strip;
  /** The strip's size on screen, from one edge of its page to the other. */
  frame: PageSize;
  /** The most that `frame.width` can be in this list, so that one picture serves every row. */
  widest: number;
  onDrawn: () => void;
  onFailed: () => void;
}

interface DifferenceViewProps {
  difference: Difference;
  width: number;
  /** Draws a strip: from the server, or from the tutorial's practice documents. */
  Lines: ComponentType<LinesProps>;
  onPress: () => void;
  onDrawn?: () => void;
}

/** The columns that hold all the ink of these strips. */
function columnsOf(strips: Strip[]) {
  const left = Math.min(...strips.map(({ ink }) => ink.x)) - TRIM_MARGIN;
  const right = Math.max(...strips.map(({ ink }) => ink.x + ink.w)) + TRIM_MARGIN;
  const w = Math.max(right - left, NARROWEST);
  return { x: Math.min(left, Math.max(1, right) - w), w };
}

/** Lines that differ, under the first document's own. Lines that one of them lacks are framed in red. */
export function DifferenceView({
  difference,
  width,
  Lines,
  onPress,
  onDrawn
}: DifferenceViewProps) {
  const { kind, counterpart, mark, page, text } = difference;
  const styles = useStyles();
  const { comparison: t, retry } = useStrings().bulk;
  const strips = counterpart ? [counterpart, difference] : [difference];
  const [drawn, setDrawn] = useState<readonly string[]>([]);
  const [hasFailed, setHasFailed] = useState(false);
  const isDrawn = strips.every(({ documentId }) => drawn.includes(documentId));

  useEffect(() => {
    if (isDrawn) onDrawn?.();
  }, [isDrawn, onDrawn]);

  if (hasFailed) {
    return (
      <Notice tone="caution" title={t.readInFull} message={t.notShown(page)}>
        <Button
          compact
          needsConnection
          icon="refresh"
          label={retry}
          onPress={() => setHasFailed(false)}
        />
      </Notice>
    );
  }

  const standsOut = isStructural(difference);
  const room = width - FRAME * 2;
  const columns = columnsOf(strips);
  const pageWidth = room / columns.w;
  const heading = `${t.kinds[kind]} · ${t.page(page)}`;
  const spoken = [heading, text, counterpart?.text && t.firstSays(counterpart.text)];

  return (
    <Tappable
      aria-label={spoken.filter(Boolean).join('. ')}
      aria-busy={!isDrawn}
      accessibilityHint={t.opensPage}
      onPress={onPress}
      style={[styles.cutting, standsOut && styles.alarming]}
    >
      {standsOut && (
        <View style={styles.banner}>
          <Icon name={KIND_ICONS[kind]} tone="onSolid" size={16} />
          <Text variant="label" tone="onSolid" style={styles.shrink}>
            {heading}
          </Text>
        </View>
      )}
      {strips.map(strip => {
        const frame = { width: pageWidth, height: strip.h * strip.aspect * pageWidth };
        return (
          <View key={strip.documentId} aria-hidden style={styles.strip}>
            <View style={[frame, { marginLeft: -columns.x * pageWidth }]}>
              <Lines
                {...{ strip, frame }}
                widest={room / NARROWEST}
                onDrawn={() => setDrawn(before => [...before, strip.documentId])}
                onFailed={() => setHasFailed(true)}
              />
              {strip === difference && mark && isDrawn && (
                <View
                  style={[
                    styles.mark,
                    { left: mark.x * pageWidth - 2, width: mark.w * pageWidth + 4 }
                  ]}
                />
              )}
            </View>
            {strip === counterpart && <View style={styles.tracing} />}
            {(kind === 'removed' || kind === 'missing_page') && <View style={styles.struck} />}
          </View>
        );
      })}
      {!isDrawn && (
        <ActivityIndicator aria-hidden color={paper.inkMuted} style={StyleSheet.absoluteFill} />
      )}
    </Tappable>
  );
}

const useStyles = defineStyles(palette => ({
  cutting: {
    minHeight: size.target,
    overflow: 'hidden',
    borderWidth: FRAME,
    borderRadius: corner.small + 2,
    borderColor: paper.rule,
    backgroundColor: paper.sheet
  },
  alarming: { borderColor: palette.solidBad, boxShadow: `0 0 0 1.5px ${palette.solidBad}` },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.sm - 2,
    paddingHorizontal: gap.sm,
    paddingVertical: gap.xs + 1,
    backgroundColor: palette.solidBad
  },
  shrink: { flexShrink: 1 },
  strip: { flexGrow: 1, justifyContent: 'center', paddingVertical: gap.sm - 2 },
  mark: {
    position: 'absolute',
    top: -3,
    bottom: -3,
    borderRadius: 3,
    backgroundColor: paper.highlighter
  },
  tracing: { ...StyleSheet.absoluteFill, backgroundColor: paper.tracing },
  struck: { ...StyleSheet.absoluteFill, backgroundColor: paper.correctionWash }
}));
