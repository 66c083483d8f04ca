import type { Box, PageSize } from '@esign/domain';
import { useEffect, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { fitInside } from '@/screens/reader/page-fit';
import { useRoom } from '@/screens/reader/use-room';
import { onScreen, revealing, settled, STAGE_MARGIN, zoomedAbout } from './viewpoint';

/** Any narrower, and a page's lines cannot be told apart. It is then panned rather than shrunk. */
const WORKING_WIDTH = 260;

function stageFor(page: PageSize, room: PageSize, isWorkedOn: boolean) {
  const inside = (length: number) => Math.max(1, length - STAGE_MARGIN * 2);
  const leastHeight = isWorkedOn ? (WORKING_WIDTH * page.height) / page.width : 0;
  const height = Math.max(inside(room.height), leastHeight);
  return { room, fit: fitInside(page, { width: inside(room.width), height }) };
}

/** The window onto one page: fitting, panning and zooming, with the `focus` box kept in sight. */
export function useStage(pageSize: PageSize, focus: Box | undefined, isWorkedOn: boolean) {
  const { room, onLayout } = useRoom();
  const stage = useMemo(() => stageFor(pageSize, room, isWorkedOn), [pageSize, room, isWorkedOn]);
  const view = useSharedValue(settled({ x: 0, y: 0, zoom: 1 }, stage));
  // Follows the view once a pinch ends, so that the page is drawn again only then.
  const [zoom, setZoom] = useState(1);

  useEffect(() => view.set(settled(view.get(), stage)), [stage, view]);

  const reveal = (box: Box) => view.set(revealing(box, view.get(), stage));

  // One write each: a shared value that is read right after a write may still give the old one.
  function zoomTo(wanted: number, x: number, y: number, keepInSight?: Box) {
    const zoomed = zoomedAbout(view.get(), wanted, x, y, stage);
    view.set(keepInSight ? revealing(keepInSight, zoomed, stage) : zoomed);
    setZoom(wanted);
  }

  function zoomOnFocus(wanted: number) {
    const whole = { left: 0, top: 0, ...room };
    const { left, top, width, height } = focus ? onScreen(focus, view.get(), stage.fit) : whole;
    zoomTo(wanted, left + width / 2, top + height / 2, focus);
  }

  // Kept the same between renders, because each mark refers to it.
  const pan = useMemo(
    () =>
      Gesture.Pan()
        .averageTouches(true)
        .onChange(({ changeX, changeY }) => {
          const now = view.get();
          view.set(settled({ ...now, x: now.x + changeX, y: now.y + changeY }, stage));
        }),
    [stage, view]
  );
  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) =>
      view.set(zoomedAbout(view.get(), view.get().zoom * scaleChange, focalX, focalY, stage))
    )
    .onEnd(() => scheduleOnRN(setZoom, view.get().zoom));
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(12)
    .onEnd(({ x, y }) => scheduleOnRN(zoomTo, zoom > 1 ? 1 : 2, x, y));

  return {
    stage,
    view,
    zoom,
    zoomOnFocus,
    reveal,
    onLayout,
    pan,
    gesture: Gesture.Simultaneous(pan, pinch, doubleTap)
  };
}
