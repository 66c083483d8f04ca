import { useMemo } from 'react';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { defineStyles, Icon, RoundButton, Tappable, Text } from '@/components';
import { useStrings } from '@/lang';
import { Spotlight, SpotlightContext } from '@/screens/bulk-sign/Spotlight';
import { corner, gap, size } from '@/theme';
import { column, DOCKED_TEXT_SCALE, useShortScreen } from './layout';
import { PageDots } from './PageDots';
import { PAGES } from './practice/rehearsal';

interface BarProps {
  page: number;
  onLeave: () => void;
}

/** Goes back to where the learner came from. On the last page nothing is left to skip. */
function LeaveButton({ page, onLeave }: BarProps) {
  const { tutorial, common } = useStrings();
  return (
    <Tappable onPress={onLeave} style={useStyles().leave}>
      <Text variant="strong" tone="accent" maxFontSizeMultiplier={DOCKED_TEXT_SCALE}>
        {page === PAGES.length - 1 ? common.done : tutorial.skip}
      </Text>
    </Tappable>
  );
}

/** On a short screen the label is a thin ribbon, and Skip moves to the bottom bar. */
export function TopBar(props: BarProps) {
  const styles = useStyles();
  const t = useStrings().tutorial;
  const isShort = useShortScreen();
  const label = (
    <View style={[styles.label, isShort && styles.ribbon]}>
      {!isShort && <Icon name="school-outline" tone="info" size={16} />}
      <Text
        variant="micro"
        tone="info"
        maxFontSizeMultiplier={DOCKED_TEXT_SCALE}
        style={styles.shrink}
      >
        {t.practice}
      </Text>
    </View>
  );
  if (isShort) return label;
  return (
    <View style={[column, styles.bar, styles.top]}>
      {label}
      <LeaveButton {...props} />
    </View>
  );
}

interface BottomBarProps extends BarProps {
  position: SharedValue<number>;
  /** The page's step is done, which makes Next the control to point at. */
  solved: boolean;
  onTurn: (page: number) => void;
}

export function BottomBar({ page, position, solved, onTurn, onLeave }: BottomBarProps) {
  const styles = useStyles();
  const t = useStrings();
  const isShort = useShortScreen();
  const beam = useMemo(() => ({ on: solved ? ('next' as const) : null }), [solved]);
  return (
    <View style={[column, styles.bar, { paddingTop: isShort ? gap.xs : gap.md }]}>
      <RoundButton
        icon="arrow-back"
        label={t.common.goBack}
        disabled={page === 0}
        onPress={() => onTurn(page - 1)}
      />
      <View style={isShort ? styles.across : styles.place}>
        {!isShort && <PageDots count={PAGES.length} position={position} />}
        <Text variant="micro" tone="muted" maxFontSizeMultiplier={DOCKED_TEXT_SCALE}>
          {t.tutorial.place(page + 1, PAGES.length)}
        </Text>
        {isShort && <LeaveButton page={page} onLeave={onLeave} />}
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
  ribbon: { flexShrink: 0, justifyContent: 'center', paddingVertical: gap.xs, borderRadius: 0 },
  leave: {
    minWidth: size.target,
    minHeight: size.target,
    alignItems: 'flex-end',
    justifyContent: 'center'
  },
  across: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    columnGap: gap.sm
  },
  place: { alignItems: 'center', gap: gap.sm - 2 }
}));
