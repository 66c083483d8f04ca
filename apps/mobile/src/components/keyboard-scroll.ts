import { Platform } from 'react-native';

/** Spread on a scroll view, so that a browser's keyboard can scroll it even if it holds only text. */
export const keyboardScrollable = Platform.select({ web: { tabIndex: 0 as const } });
