import type { Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle
} from 'react-native';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** The base of everything that can be pressed: a button by default, dimmed under the finger. */
export function Tappable({ role = 'button', style, ...rest }: TappableProps) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [style, pressed && { opacity: 0.6 }]}
      {...rest}
    />
  );
}
