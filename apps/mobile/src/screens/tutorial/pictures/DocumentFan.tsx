import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue
} from 'react-native-reanimated';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { usePalette } from '@/components';
import { paper, signerColour } from '@/theme';
import { Parallax, useSlide } from '../Pager';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const SHEETS = [0, 1, 2, 3, 4];
/** The drawing's own units. It is scaled to the screen. */
const STAGE = { width: 340, height: 250 };
const SHEET = { width: 104, height: 140 };
const STORY_MS = 2800;
const SIGNATURE =
  'M11 118c5-12 9-20 12-18 4 3-7 21-3 21 3 0 6-11 9-11 2 0-1 9 2 9s5-8 7-8 0 6 3 6c2 0 5-3 8-5';
const SIGNATURE_LENGTH = 110;

/** How far the story is through the part of it that runs from `from` for `length`, from 0 to 1. */
function phase(story: number, from: number, length: number) {
  'worklet';
  return Math.min(1, Math.max(0, (story - from) / length));
}

/** A stack that drifts while it waits. Each telling fans it out and signs the sheets in turn. */
export function DocumentFan({ tellings, label }: { tellings: number; label: string }) {
  const { tones } = usePalette();
  const { active } = useSlide();
  const window = useWindowDimensions();
  const scale = Math.min(
    1.5,
    (window.width - 44) / STAGE.width,
    Math.max(160, window.height - 410) / STAGE.height
  );
  const story = useSharedValue(0);
  const drift = useSharedValue(0);

  useEffect(() => {
    if (tellings === 0) return;
    story.set(0);
    story.set(withTiming(1, { duration: STORY_MS, easing: Easing.linear }));
  }, [story, tellings]);

  useEffect(() => {
    if (!active) return;
    drift.set(0);
    drift.set(
      withRepeat(withTiming(1, { duration: 2200, easing: Easing.inOut(Easing.sin) }), -1, true)
    );
    return () => cancelAnimation(drift);
  }, [active, drift]);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.centre, { height: STAGE.height * scale }]}
    >
      <View style={[styles.centre, STAGE, { transform: [{ scale }] }]}>
        <Parallax lag={-110} style={styles.layer}>
          <Svg {...STAGE}>
            <Circle cx={170} cy={125} r={122} fill={tones.info.wash} />
            <Circle cx={44} cy={42} r={7} fill={tones.info.wash} />
            <Circle cx={306} cy={206} r={10} fill={tones.info.wash} />
            <Path
              d="M296 30v14M289 37h14M30 200v10M25 205h10"
              stroke={tones.info.ink}
              strokeWidth={2}
              strokeLinecap="round"
              opacity={0.5}
            />
          </Svg>
        </Parallax>
        {SHEETS.map(place => (
          <Parallax key={place} lag={place * 22} style={styles.layer}>
            <Sheet place={place} story={story} drift={drift} />
          </Parallax>
        ))}
      </View>
    </View>
  );
}

function Sheet(props: { place: number; story: SharedValue<number>; drift: SharedValue<number> }) {
  const { place, story, drift } = props;
  const { lift, solid, tones, card } = usePalette();
  const side = place - 2;
  const turn = 0.22 + place * 0.14;

  const posed = useAnimatedStyle(() => {
    const spread = 1 - (1 - phase(story.get(), 0, 0.22)) ** 3;
    const looseness = (1 + drift.get() * 0.7) * (1 - spread);
    const hop = Math.sin(phase(story.get(), turn, 0.2) * Math.PI);
    return {
      transform: [
        { translateX: side * (5 * looseness + 52 * spread) },
        {
          translateY: side * 5 * looseness + side * side * 5 * spread - hop * 14 - drift.get() * 4
        },
        { rotate: `${side * (3.5 * looseness + 6 * spread)}deg` }
      ]
    };
  });
  const written = useAnimatedProps(() => ({
    strokeDashoffset: SIGNATURE_LENGTH * (1 - phase(story.get(), turn, 0.14))
  }));
  const sealed = useAnimatedStyle(() => {
    const grown = phase(story.get(), turn + 0.12, 0.09);
    return { transform: [{ scale: grown + Math.sin(grown * Math.PI) * 0.6 }] };
  });

  return (
    <Animated.View style={[styles.sheet, { boxShadow: lift }, posed]}>
      <Svg {...SHEET}>
        <Rect
          x={0.5}
          y={0.5}
          width={103}
          height={139}
          rx={9}
          fill={paper.sheet}
          stroke={paper.rule}
        />
        <Rect x={11} y={15} width={15} height={15} rx={4} fill={signerColour(place).ink} />
        <Path
          d="M35 19h34M35 27h20"
          stroke={paper.inkMuted}
          strokeWidth={3.5}
          strokeLinecap="round"
          opacity={0.6}
        />
        <Path
          d="M13 45h78M13 56h70M13 67h78M13 78h46"
          stroke={paper.rule}
          strokeWidth={4}
          strokeLinecap="round"
        />
        <Path d="M11 127h42" stroke={paper.inkMuted} strokeDasharray="2 3" />
        <AnimatedPath
          d={SIGNATURE}
          fill="none"
          stroke={solid}
          strokeWidth={2}
          strokeLinecap="round"
          strokeDasharray={[SIGNATURE_LENGTH, SIGNATURE_LENGTH + 4]}
          animatedProps={written}
        />
      </Svg>
      <Animated.View style={[styles.seal, sealed]}>
        <Svg width={26} height={26}>
          <Circle cx={13} cy={13} r={12} fill={tones.good.ink} stroke={card} strokeWidth={2} />
          <Path
            d="M8 13.5l3.4 3.4L18 10"
            fill="none"
            stroke={card}
            strokeWidth={2.4}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center' },
  layer: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  sheet: { ...SHEET, borderRadius: 9 },
  seal: { position: 'absolute', top: -15, left: 16 }
});
