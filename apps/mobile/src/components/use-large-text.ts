import { useWindowDimensions } from 'react-native';

/** Text is so large for this screen that a row's words need the room that its picture takes. */
export function useLargeText() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < 240;
}
