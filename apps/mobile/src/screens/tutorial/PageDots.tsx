import { View } from 'react-native';
import Animated, {
  interpolateColor,
  useAnimatedStyle,
  type SharedValue
} from 'react-native-reanimated';
import { usePalette } from '@/components';

const DOT = 6;
const STRETCH = 12;

interface DotProps {
  index: number;
  position: SharedValue<number>;
}

function Dot({ index, position }: DotProps) {
  const { accent, outline } = usePalette();
  const following = useAnimatedStyle(() => {
    const nearness = Math.max(0, 1 - Math.abs(index - position.get()));
    return {
      width: DOT + STRETCH * nearness,
      opacity: 0.45 + 0.55 * nearness,
      backgroundColor: interpolateColor(nearness, [0, 1], [outline, accent])
    };
  });
  return <Animated.View style={[{ height: DOT, borderRadius: DOT / 2 }, following]} />;
}

/** The current page's dot is stretched, and hands its length on as the finger moves. */
export function PageDots({ count, position }: { count: number; position: SharedValue<number> }) {
  return (
    <View aria-hidden style={{ flexDirection: 'row', gap: DOT - 1 }}>
      {Array.from({ length: count }, (_, index) => (
        <Dot key={index} index={index} position={position} />
      ))}
    </View>
  );
}
