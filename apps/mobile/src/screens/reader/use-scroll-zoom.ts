import type { PageSize } from '@esign/domain';
import { useMemo, useRef, useState } from 'react';
import type { FlatList, ScrollView } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { gap } from '@/theme';
import { clamp, MAX_ZOOM, offsetOf, placeAt, stackPages, type PageRow } from './page-fit';
import type { BookmarkStore } from './use-bookmark';

type Axis = 'x' | 'y';

/**
 * Zoom for a list that scrolls down inside a view that scrolls across. A pinch only stretches the
 * picture; when it ends the pages are laid out again, sharp, around the same point.
 */
export function useScrollZoom(pages: readonly PageSize[], room: PageSize, bookmark: BookmarkStore) {
  const down = useRef<FlatList<PageRow>>(null);
  const across = useRef<ScrollView>(null);
  const [zoom, setZoom] = useState(bookmark.get().zoom);
  const rows = useMemo(
    () => stackPages(pages, (room.width - gap.lg * 2) * zoom, gap.md * zoom),
    [pages, room.width, zoom]
  );
  const [destination] = useState(
    () =>
      new Map<Axis, number>([
        ['x', bookmark.get().across],
        ['y', offsetOf(rows, bookmark.get())]
      ])
  );
  const [pinching, setPinching] = useState(false);
  const stretch = useSharedValue({ scale: 1, x: 0, y: 0 });

  function zoomTo(next: number, x = room.width / 2, y = room.height / 2) {
    const ratio = next / zoom;
    if (ratio !== 1) {
      destination.set('x', (bookmark.get().across + x) * ratio - x);
      destination.set('y', (offsetOf(rows, bookmark.get()) + y) * ratio - y);
    }
    setZoom(next);
    bookmark.set({ ...bookmark.get(), zoom: next });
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
  function arrive(axis: Axis) {
    const wanted = destination.get(axis);
    if (wanted === undefined) return;
    destination.delete(axis);
    const offset = Math.max(0, wanted);
    if (axis === 'x') across.current?.scrollTo({ x: offset, animated: false });
    else down.current?.scrollToOffset({ offset, animated: false });
  }

  const noteScroll = (axis: Axis, offset: number) =>
    bookmark.set({
      ...bookmark.get(),
      ...(axis === 'x' ? { across: offset } : placeAt(rows, offset))
    });

  return {
    rows,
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
