import { useMemo } from 'react';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { defineStyles, Icon, RoundButton, Tappable, Text, useLargeText } from '@/components';
import { useStrings } from '@/lang';
import { Spotlight, SpotlightContext } from '@/screens/bulk-sign/Spotlight';
import { corner, gap, size } from '@/theme';
import { column, DOCKED_TEXT_SCALE } from './layout';
import { PageDots } from './PageDots';
import { PAGES } from './practice/rehearsal';

function SkipButton({ onPress }: { onPress: () => void }) {
  return (
    <Tappable onPress={onPress} style={useStyles().skip}>
      <Text variant="strong" tone="accent" maxFontSizeMultiplier={DOCKED_TEXT_SCALE}>
        {useStrings().tutorial.skip}
      </Text>
    </Tappable>
  );
}

/** In large text the label needs the whole width, and Skip moves to the bottom bar. */
export function TopBar({ onSkip }: { onSkip: () => void }) {
  const styles = useStyles();
  const t = useStrings().tutorial;
  const largeText = useLargeText();
  return (
    <View style={[column, styles.bar, styles.top]}>
      <View style={styles.label}>
        {!largeText && <Icon name="school-outline" tone="info" size={16} />}
        <Text
          variant="micro"
          tone="info"
          maxFontSizeMultiplier={DOCKED_TEXT_SCALE}
          style={styles.shrink}
        >
          {t.practice}
        </Text>
      </View>
      {!largeText && <SkipButton onPress={onSkip} />}
    </View>
  );
}

interface BottomBarProps {
  page: number;
  position: SharedValue<number>;
  /** The page's step is done, which makes Next the control to point at. */
  solved: boolean;
  onTurn: (page: number) => void;
  onSkip: () => void;
}

export function BottomBar({ page, position, solved, onTurn, onSkip }: BottomBarProps) {
  const styles = useStyles();
  const t = useStrings();
  const largeText = useLargeText();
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
        {!largeText && <PageDots count={PAGES.length} position={position} />}
        <Text variant="micro" tone="muted" maxFontSizeMultiplier={DOCKED_TEXT_SCALE}>
          {t.tutorial.place(page + 1, PAGES.length)}
        </Text>
        {largeText && <SkipButton onPress={onSkip} />}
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
