import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { size } from '@/theme';

/** The size of the view that is given `onLayout`, guessed from the window until it is measured. */
export function useRoom() {
  const window = useWindowDimensions();
  const [room, setRoom] = useState({
    width: Math.min(window.width, size.column),
    height: window.height
  });

  function onLayout({ nativeEvent }: LayoutChangeEvent) {
    const { width, height } = nativeEvent.layout;
    // A browser measures a covered screen as empty.
    if (width > 0 && height > 0) setRoom({ width, height });
  }

  return { room, onLayout };
}
