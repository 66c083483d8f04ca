import { createContext, use, useEffect, useRef } from 'react';
import { View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming
} from 'react-native-reanimated';
import { defineStyles } from '@/components';
import { corner } from '@/theme';

/** The controls that the tutorial can point at. A row's are followed by its document's id. */
export type Control =
  | 'selectAll'
  | 'include'
  | 'closePreview'
  | 'confirm'
  | 'sensor'
  | 'code'
  | 'next'
  | `${'tick' | 'read' | 'difference' | 'retry'}:${string}`;

interface Beam {
  on: Control | null;
  /** Told which view is lit, so that it can be scrolled into sight. */
  onLit?: (view: View | null) => void;
}

export const SpotlightContext = createContext<Beam>({ on: null });

interface SpotlightProps {
  on: Control;
  radius?: number;
  /** How far outside its control the ring lies. Negative for a row, whose card would clip it. */
  reach?: number;
}

/** Lies over its parent, and draws nothing unless the tutorial is pointing at that control. */
export function Spotlight({ on, ...shape }: SpotlightProps) {
  const beam = use(SpotlightContext);
  return beam.on === on ? <Ring {...shape} onLit={beam.onLit} /> : null;
}

function Ring({ radius = corner.sheet, reach = 4, onLit }: Omit<SpotlightProps & Beam, 'on'>) {
  const styles = useStyles();
  const ring = useRef<View>(null);
  const breath = useSharedValue(0);

  useEffect(() => onLit?.(ring.current), [onLit]);
  useEffect(() => {
    const inhale = withTiming(1, { duration: 900, easing: Easing.inOut(Easing.quad) });
    breath.set(withRepeat(inhale, -1, true));
    return () => cancelAnimation(breath);
  }, [breath]);

  const glowing = useAnimatedStyle(() => ({ opacity: 0.25 + 0.75 * breath.get() }));
  const borderRadius = radius;
  return (
    <View
      ref={ring}
      aria-hidden

      style={[styles.ring, { inset: -reach, borderRadius }]}
    >
      <Animated.View style={[styles.glow, { borderRadius }, glowing]} />
    </View>
  );
}

const useStyles = defineStyles(palette => ({
  ring: {
    position: 'absolute',
    pointerEvents: 'none',
    borderWidth: 2.5,
    borderColor: palette.beam
  },
  glow: { position: 'absolute', inset: -2.5, boxShadow: `0 0 12px 3px ${palette.beamGlow}` }
}));
