import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import { palettes, type Scheme } from '@/theme';

/** Makes what the system draws (keyboard, pickers, the window behind the app) match the app. */
export function dressSystem(scheme: Scheme, followsSystem: boolean) {
  Appearance.setColorScheme(followsSystem ? 'unspecified' : scheme);
  void setBackgroundColorAsync(palettes[scheme].ground);
}
