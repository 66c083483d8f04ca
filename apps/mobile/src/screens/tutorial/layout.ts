import { useWindowDimensions, type ViewStyle } from 'react-native';
import { gap } from '@/theme';

/** Pages slide the whole width of a tablet, and keep their content in a column this wide. */
export const column: ViewStyle = {
  alignSelf: 'center',
  width: '100%',
  maxWidth: 620,
  paddingHorizontal: gap.lg
};

/** The bars and the coach stay on screen, so their text stops at 200%, before it fills it. */
export const DOCKED_TEXT_SCALE = 2;

/** On such a screen the bars and the headings give up all the room that they can. */
export function useShortScreen() {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < 660;
}
