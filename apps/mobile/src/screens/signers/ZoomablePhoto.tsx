import { useState, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { defineStyles, RoundButton } from '@/components';
import { useStrings } from '@/lang';
import { corner, gap } from '@/theme';

const MAX_ZOOM = 5;

interface ZoomablePhotoProps {
  uri: string;
  label: string;
  onBroken: () => void;
  /** What the photo is to be compared with. It stays beside it at any zoom. */
  children?: ReactNode;
}

export function ZoomablePhoto({ uri, label, onBroken, children }: ZoomablePhotoProps) {
  const styles = useStyles();
  const t = useStrings().signers;
  const [side, setSide] = useState(0);
  const [zoom, setZoom] = useState(1);
  const [turns, setTurns] = useState(0);
  const view = useSharedValue({ scale: 1, x: 0, y: 0 });

  const move = (factor: number, dx: number, dy: number) => {
    'worklet';
    const before = view.get();
    const scale = clamp(before.scale * factor, 1, MAX_ZOOM);
    const grown = scale / before.scale;
    const reach = (side * (scale - 1)) / 2;
    const x = clamp(before.x * grown + dx, -reach, reach);
    view.set({ scale, x, y: clamp(before.y * grown + dy, -reach, reach) });
  };
  function step(change: number) {
    const next = clamp(zoom + change, 1, MAX_ZOOM);
    move(next / zoom, 0, 0);
    setZoom(next);
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => move(scaleChange, 0, 0))
    .onEnd(() => scheduleOnRN(setZoom, view.get().scale));
  // Until it is zoomed, a drag scrolls the screen.
  const drag = Gesture.Pan()
    .enabled(zoom > 1)
    .onChange(({ changeX, changeY }) => move(1, changeX, changeY));
  const placed = useAnimatedStyle(() => {
    const { scale, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <>
      <GestureDetector
        gesture={Gesture.Simultaneous(pinch, drag)}
        touchAction={zoom > 1 ? 'none' : 'pan-y'}
      >
        <View style={styles.frame} onLayout={event => setSide(event.nativeEvent.layout.width)}>
          <Animated.View style={[StyleSheet.absoluteFill, placed]}>
            <Image
              accessible
              role="img"
              aria-label={label}
              source={{ uri }}
              resizeMode="contain"
              resizeMethod="scale"
              onError={onBroken}
              style={{ flex: 1, transform: [{ rotate: `${turns * 90}deg` }] }}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      {children}
      <View style={styles.tools}>
        <RoundButton
          repeatable
          variant="bare"
          icon="remove-circle-outline"
          label={`${t.zoomOut}: ${label}`}
          disabled={zoom <= 1}
          onPress={() => step(-1)}
        />
        <RoundButton
          repeatable
          variant="bare"
          icon="add-circle-outline"
          label={`${t.zoomIn}: ${label}`}
          disabled={zoom >= MAX_ZOOM}
          onPress={() => step(1)}
        />
        <RoundButton
          repeatable
          variant="bare"
          icon="refresh-outline"
          label={`${t.rotate}: ${label}`}
          onPress={() => setTurns((turns + 1) % 4)}
        />
      </View>
    </>
  );
}

const useStyles = defineStyles(palette => ({
  frame: {
    width: '100%',
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: corner.control,
    backgroundColor: palette.fill
  },
  tools: { flexDirection: 'row', justifyContent: 'center', gap: gap.lg, marginVertical: -gap.sm }
}));
