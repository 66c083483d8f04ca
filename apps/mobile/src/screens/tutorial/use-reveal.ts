import { useCallback, useEffect, useRef } from 'react';
import type { LayoutChangeEvent, ScrollView, ScrollViewProps, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { gap } from '@/theme';

/** New words change the coach's height, and so the room that is left. This lets that settle. */
const SETTLE_MS = 100;

/** Keeps what matters in sight on a page that is taller than the screen. */
export function useReveal(scene: string | undefined) {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const frame = useRef({ top: 0, height: 0, sceneTop: 0, listTop: 0, scene });
  const pending = useRef<ReturnType<typeof setTimeout>>(undefined);
  const animated = !useReducedMotion();

  const reveal = useCallback(
    (view: View | null) => {
      const scrollTo = (_x: number, y: number, _width: number, height: number) => {
        const lowest = y + height + gap.lg - frame.current.height;
        const top = Math.min(Math.max(frame.current.top, lowest), y - gap.lg);
        if (top !== frame.current.top) scroll.current?.scrollTo({ y: Math.max(0, top), animated });
      };
      clearTimeout(pending.current);
      pending.current = setTimeout(() => {
        if (content.current) view?.measureLayout(content.current, scrollTo);
      }, SETTLE_MS);
    },
    [animated]
  );
  useEffect(() => () => clearTimeout(pending.current), []);

  useEffect(() => {
    if (scene === frame.current.scene) return;
    const { top, sceneTop } = frame.current;
    if (frame.current.scene === undefined) frame.current.listTop = top;
    frame.current.scene = scene;
    // A new scene starts at its top, and the list comes back as it was left, once it is laid out.
    const y = scene === undefined ? frame.current.listTop : Math.min(top, sceneTop);
    const soon = requestAnimationFrame(() => scroll.current?.scrollTo({ y, animated: false }));
    return () => cancelAnimationFrame(soon);
  }, [scene]);

  const handlers: ScrollViewProps = {
    scrollEventThrottle: 100,
    onScroll: event => void (frame.current.top = event.nativeEvent.contentOffset.y),
    onLayout: event => void (frame.current.height = event.nativeEvent.layout.height)
  };
  const onInstructionLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    frame.current.sceneTop = layout.y + layout.height;
  };
  return { scroller: { ref: scroll, ...handlers }, content, onInstructionLayout, reveal };
}
