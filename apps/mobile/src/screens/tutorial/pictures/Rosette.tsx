import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring
} from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { usePalette } from '@/components';
import { useSlide } from '../Pager';

const SIDE = 72;
const PETALS = Array.from({ length: 12 }, (_, petal) => (petal * Math.PI) / 6);
const around = (angle: number, radius: number) => ({
  cx: SIDE / 2 + Math.sin(angle) * radius,
  cy: SIDE / 2 - Math.cos(angle) * radius
});

/** A seal that spins into place, throwing sparks, when its page comes into view. */
export function Rosette() {
  const { solid, onSolid, tones, beam } = usePalette();
  const { active } = useSlide();
  const arrived = useSharedValue(0);
  useEffect(() => {
    arrived.set(
      active ? withDelay(200, withSpring(1, { mass: 1, stiffness: 120, damping: 10 })) : 0
    );
  }, [active, arrived]);

  const seal = useAnimatedStyle(() => ({
    transform: [{ scale: 0.6 + 0.4 * arrived.get() }, { rotate: `${(arrived.get() - 1) * 80}deg` }]
  }));
  const sparks = useAnimatedStyle(() => ({ transform: [{ scale: 0.3 + 0.7 * arrived.get() }] }));
  const sparkColours = [beam, tones.good.ink, tones.info.ink];

  return (
    <View aria-hidden style={styles.frame}>
      <Animated.View style={[StyleSheet.absoluteFill, sparks]}>
        <Svg width={SIDE} height={SIDE}>
          {PETALS.map((angle, petal) => (
            <Circle
              key={angle}
              {...around(angle + 0.26, 33)}
              r={petal % 2 ? 1.3 : 2.1}
              fill={sparkColours[petal % 3]}
            />
          ))}
        </Svg>
      </Animated.View>
      <Animated.View style={seal}>
        <Svg width={SIDE} height={SIDE}>
          {PETALS.map(angle => (
            <Circle key={angle} {...around(angle, 20)} r={7} fill={solid} />
          ))}
          <Circle cx={36} cy={36} r={20} fill={solid} />
          <Circle cx={36} cy={36} r={18} fill="none" stroke={onSolid} opacity={0.5} />
          <Path
            d="M27.5 36.5l6 6 11-12"
            fill="none"
            stroke={onSolid}
            strokeWidth={3.6}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { width: SIDE, height: SIDE } });
