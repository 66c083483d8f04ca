import type { PageSize } from '@esign/domain';
import { useRef, useState } from 'react';
import type { FlatList, ScrollView } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clamp, MAX_ZOOM, type PageRow } from './page-fit';

/**
 * Zoom for a list that scrolls down inside a view that scrolls across. A pinch only stretches the
 * picture; when it ends the pages are laid out again, sharp, around the same point.
 */
export function useScrollZoom(room: PageSize) {
  const down = useRef<FlatList<PageRow>>(null);
  const across = useRef<ScrollView>(null);
  const scrolled = useRef({ x: 0, y: 0 });
  const destination = useRef<{ x?: number; y?: number }>({});
  const [zoom, setZoom] = useState(1);
  const [pinching, setPinching] = useState(false);
  const stretch = useSharedValue({ scale: 1, x: 0, y: 0 });

  function zoomTo(next: number, x = room.width / 2, y = room.height / 2) {
    const ratio = next / zoom;
    if (ratio !== 1) {
      destination.current = {
        x: (scrolled.current.x + x) * ratio - x,
        y: (scrolled.current.y + y) * ratio - y
      };
    }
    setZoom(next);
    stretch.set({ scale: 1, x, y });
  }

  const pinch = Gesture.Pinch()
    .onTouchesDown(({ numberOfTouches }) => {
      if (numberOfTouches > 1) scheduleOnRN(setPinching, true);
    })
    .onStart(({ focalX, focalY }) => stretch.set({ scale: 1, x: focalX, y: focalY }))
    .onUpdate(({ scale }) =>
      stretch.set({ ...stretch.get(), scale: clamp(scale, 1 / zoom, MAX_ZOOM / zoom) })
    )
    .onEnd(() => {
      const { scale, x, y } = stretch.get();
      scheduleOnRN(zoomTo, zoom * scale, x, y);
    })
    .onFinalize(() => scheduleOnRN(setPinching, false));
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(12)
    .onEnd(({ x, y }) => scheduleOnRN(zoomTo, zoom > 1 ? 1 : 2, x, y));

  const stretchStyle = useAnimatedStyle(() => {
    const { scale, x, y } = stretch.get();
    const [translateX, translateY] = [
      (x - room.width / 2) * (1 - scale),
      (y - room.height / 2) * (1 - scale)
    ];
    return { transform: [{ translateX }, { translateY }, { scale }] };
  });

  // A view cannot scroll to a place until its content has grown to hold it.
  function arrive(axis: 'x' | 'y') {
    const offset = destination.current[axis];
    if (offset === undefined) return;
    destination.current[axis] = undefined;
    scrolled.current[axis] = Math.max(0, offset);
    if (axis === 'x') across.current?.scrollTo({ x: scrolled.current.x, animated: false });
    else down.current?.scrollToOffset({ offset: scrolled.current.y, animated: false });
  }

  const noteScroll = (axis: 'x' | 'y', offset: number) => void (scrolled.current[axis] = offset);

  return {
    zoom,
    zoomTo,
    pinching,
    gesture: Gesture.Simultaneous(pinch, doubleTap),
    stretchStyle,
    down,
    across,
    noteScroll,
    arrive
  };
}
