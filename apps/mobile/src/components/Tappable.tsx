import type { Ref } from 'react';
import {
  Platform,
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle
} from 'react-native';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** In a browser, Pressable takes Space only for a button, yet that is the key that ticks a box. */
function spaceBar({ role, disabled, onPress }: TappableProps) {
  if (Platform.OS !== 'web' || role === 'button' || disabled) return undefined;
  return {
    onKeyDown(event: GestureResponderEvent & { key: string; repeat: boolean }) {
      if (event.key !== ' ') return;
      event.preventDefault();
      if (!event.repeat) onPress?.(event);
    }
  };
}

/** The base of everything that can be pressed: a button by default, dimmed under the finger. */
export function Tappable({ role = 'button', style, ...rest }: TappableProps) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [style, pressed && { opacity: 0.6 }]}
      {...spaceBar({ role, ...rest })}
      {...rest}
    />
  );
}
