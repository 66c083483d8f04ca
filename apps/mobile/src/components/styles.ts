import { StyleSheet } from 'react-native';
import { usePreferences } from '@/contexts/PreferencesContext';
import { palettes, type Palette } from '@/theme';

export function usePalette(): Palette {
  return palettes[usePreferences().scheme];
}

/** Turns a style sheet written against a palette into a hook that gives the current scheme's. */
export function defineStyles<T extends StyleSheet.NamedStyles<T>>(build: (palette: Palette) => T) {
  const sheets = {
    light: StyleSheet.create(build(palettes.light)),
    dark: StyleSheet.create(build(palettes.dark))
  };
  return function useStyles(): T {
    return sheets[usePreferences().scheme];
  };
}
