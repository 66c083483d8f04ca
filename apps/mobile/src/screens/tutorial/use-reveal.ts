import { useCallback, useEffect, useRef } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { gap } from '@/theme';

/**
 * Scrolls the spotlit control into sight when the coach speaks of it. Not sooner: on a small
 * screen that would take the instruction away before it was read.
 */
export function useReveal(hinting: boolean) {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const frame = useRef({ top: 0, height: 0 });
  const pending = useRef<ReturnType<typeof setTimeout>>(undefined);
  const animated = !useReducedMotion();

  const onLit = useCallback(
    (lit: View | null) => {
      if (!hinting) return;
      const reveal = (_x: number, y: number, _width: number, height: number) => {
        const lowest = y + height + gap.lg - frame.current.height;
        const top = Math.min(Math.max(frame.current.top, lowest), y - gap.lg);
        if (top !== frame.current.top) scroll.current?.scrollTo({ y: Math.max(0, top), animated });
      };
      // The hint changes the coach's height, and so the room that is left: let that settle.
      clearTimeout(pending.current);
      pending.current = setTimeout(
        () => content.current && lit?.measureLayout(content.current, reveal),
        100
      );
    },
    [animated, hinting]
  );
  useEffect(() => () => clearTimeout(pending.current), []);

  const handlers: ScrollViewProps = {
    scrollEventThrottle: 100,
    contentContainerStyle: { flexGrow: 1 },
    onScroll: event => void (frame.current.top = event.nativeEvent.contentOffset.y),
    onLayout: event => void (frame.current.height = event.nativeEvent.layout.height)
  };
  return { scroller: { ref: scroll, ...handlers }, content, onLit };
}
