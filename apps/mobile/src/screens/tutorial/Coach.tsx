import { useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import {
  defineStyles,
  Docked,
  Icon,
  Tappable,
  Text,
  useAnnouncement,
  useLargeText,
  usePalette,
  type IconName
} from '@/components';
import { useStrings } from '@/lang';
import { corner, gap, size, type Tone } from '@/theme';
import { DOCKED_TEXT_SCALE, useShortScreen } from './layout';
import { useSlide } from './Pager';

const MOODS = {
  waiting: { tone: 'neutral', icon: 'hand-left-outline' },
  narrating: { tone: 'info', icon: 'eye-outline' },
  hinting: { tone: 'caution', icon: 'bulb-outline' },
  explaining: { tone: 'info', icon: 'chatbubble-ellipses-outline' },
  praising: { tone: 'good', icon: 'checkmark-circle' }
} satisfies Record<string, { tone: Tone; icon: IconName }>;

export interface Advice {
  mood: keyof typeof MOODS;
  words: string;
}

/** The one place where a page talks back: a hint, an explanation or the result. */
export function Coach({ mood, words, onShowMe }: Advice & { onShowMe?: () => void }) {
  const styles = useStyles();
  const t = useStrings().tutorial;
  const { tone, icon } = MOODS[mood];
  const backgroundColor = usePalette().tones[tone].wash;
  useAnnouncement(useSlide().active && mood !== 'waiting' ? words : null);

  const { width, fontScale } = useWindowDimensions();
  const largeText = useLargeText();
  const isShort = useShortScreen();
  const cramped = largeText || (onShowMe && mood !== 'waiting' && width / fontScale < 360);

  const settled = useSharedValue(1);
  useEffect(() => {
    settled.set(0);
    settled.set(withSpring(1, { mass: 1, stiffness: 300, damping: 15 }));
  }, [settled, words]);
  const nodding = useAnimatedStyle(() => ({ transform: [{ scale: 0.5 + 0.5 * settled.get() }] }));

  return (
    <View
      style={[
        styles.bubble,
        isShort && styles.low,
        largeText && styles.stacked,
        { backgroundColor }
      ]}
    >
      {!cramped && (
        <Animated.View style={nodding}>
          <Icon name={icon} tone={tone} />
        </Animated.View>
      )}
      <Docked share={1 / 4} style={!largeText && styles.beside}>
        <View aria-live="polite">
          {/* In large text, "Your move" is not worth the room that it would take from the page. */}
          {!(largeText && mood === 'waiting' && onShowMe) && (
            <Text
              variant={isShort ? 'micro' : 'label'}
              tone={tone}
              maxFontSizeMultiplier={DOCKED_TEXT_SCALE}
              style={styles.words}
            >
              {words}
            </Text>
          )}
        </View>
      </Docked>
      {onShowMe && (
        <Tappable onPress={onShowMe} style={styles.button}>
          <Text variant="label" tone="accent" centered maxFontSizeMultiplier={DOCKED_TEXT_SCALE}>
            {t.showMe}
          </Text>
        </Tappable>
      )}
    </View>
  );
}

const useStyles = defineStyles(palette => ({
  bubble: {
    minHeight: size.target + gap.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.sm - 2,
    padding: gap.sm - 2,
    paddingLeft: gap.md + 2,
    borderRadius: corner.card
  },
  low: { minHeight: size.target + gap.xs, padding: gap.xxs, borderRadius: corner.control + 2 },
  stacked: { flexDirection: 'column', alignItems: 'stretch', gap: 0, paddingLeft: gap.sm - 2 },
  beside: { flex: 1, flexGrow: 1 },
  words: { paddingVertical: gap.xs, paddingHorizontal: gap.xs },
  button: {
    minHeight: size.target,
    justifyContent: 'center',
    paddingHorizontal: gap.md,
    borderRadius: corner.control,
    backgroundColor: palette.card
  }
}));
