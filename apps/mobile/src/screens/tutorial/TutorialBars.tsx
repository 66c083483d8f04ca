import { useMemo } from 'react';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { defineStyles, Icon, RoundButton, Tappable, Text } from '@/components';
import { useStrings } from '@/lang';
import { Spotlight, SpotlightContext } from '@/screens/bulk-sign/Spotlight';
import { corner, gap, size } from '@/theme';
import { column, DOCKED_TEXT_SCALE } from './layout';
import { PageDots } from './PageDots';
import { PAGES } from './practice/rehearsal';

export function TopBar({ onSkip }: { onSkip: () => void }) {
  const styles = useStyles();
  const t = useStrings().tutorial;
  return (
    <View style={[column, styles.bar, styles.top]}>
      <View style={styles.label}>
        <Icon name="school-outline" tone="info" size={16} />
        <Text variant="micro" tone="info" maxFontSizeMultiplier={1.15} style={styles.shrink}>
          {t.practice}
        </Text>
      </View>
      <Tappable onPress={onSkip} style={styles.skip}>
        <Text variant="strong" tone="accent" maxFontSizeMultiplier={DOCKED_TEXT_SCALE}>
          {t.skip}
        </Text>
      </Tappable>
    </View>
  );
}

interface BottomBarProps {
  page: number;
  position: SharedValue<number>;
  /** The page's step is done, which makes Next the control to point at. */
  solved: boolean;
  onTurn: (page: number) => void;
}

export function BottomBar({ page, position, solved, onTurn }: BottomBarProps) {
  const styles = useStyles();
  const t = useStrings();
  const beam = useMemo(() => ({ on: solved ? ('next' as const) : null }), [solved]);
  return (
    <View style={[column, styles.bar, styles.bottom]}>
      <RoundButton
        icon="arrow-back"
        label={t.common.goBack}
        disabled={page === 0}
        onPress={() => onTurn(page - 1)}
      />
      <View style={styles.place}>
        <PageDots count={PAGES.length} position={position} />
        <Text variant="micro" tone="muted" maxFontSizeMultiplier={DOCKED_TEXT_SCALE}>
          {t.tutorial.place(page + 1, PAGES.length)}
        </Text>
      </View>
      <View>
        <RoundButton
          variant="filled"
          icon="arrow-forward"
          label={t.common.next}
          disabled={page === PAGES.length - 1}
          onPress={() => onTurn(page + 1)}
        />
        <SpotlightContext value={beam}>
          <Spotlight on="next" reach={5} />
        </SpotlightContext>
      </View>
    </View>
  );
}

const useStyles = defineStyles(palette => ({
  bar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: gap.sm },
  top: { paddingVertical: gap.xs },
  bottom: { paddingTop: gap.md },
  shrink: { flexShrink: 1 },
  label: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.sm - 2,
    paddingHorizontal: gap.md,
    paddingVertical: gap.sm - 2,
    borderRadius: corner.card,
    backgroundColor: palette.tones.info.wash
  },
  skip: {
    minWidth: size.target,
    minHeight: size.target,
    alignItems: 'flex-end',
    justifyContent: 'center'
  },
  place: { alignItems: 'center', gap: gap.sm - 2 }
}));
