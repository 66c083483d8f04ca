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
import { isSecondTap, noteFirstTap } from './second-tap';

const CHOICES = ['checkbox', 'radio', 'tab'];

export interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
  /** Meant to be tapped in quick succession, as a page is turned. A choice is, unless it says not. */
  repeatable?: boolean;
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

/** The base of everything that can be pressed: a button by default, deaf to a second tap. */
export function Tappable({ role = 'button', style, onPress, ...props }: TappableProps) {
  const { repeatable = CHOICES.includes(role), ...rest } = props;

  function press(event: GestureResponderEvent) {
    if (isSecondTap(event)) return;
    if (!repeatable) noteFirstTap(event);
    onPress?.(event);
  }

  return (
    <Pressable
      role={role}
      style={({ pressed }) => [style, pressed && { opacity: 0.6 }]}
      onPress={press}
      {...spaceBar({ role, onPress: press, ...rest })}
      {...rest}
    />
  );
}
