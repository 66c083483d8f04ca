import type { Box, PageSize } from '@esign/domain';
import { clamp, MAX_ZOOM } from '@/screens/reader/page-fit';

/** How the page lies in its window: its top left corner on screen, and its zoom. */
export interface Viewpoint {
  x: number;
  y: number;
  zoom: number;
}

interface Stage {
  room: PageSize;
  /** The page's size on screen at zoom 1. */
  fit: PageSize;
}

/** Kept clear around the page, so that a finger can take hold of a box in any corner. */
export const STAGE_MARGIN = 14;

function settleAxis(offset: number, length: number, room: number) {
  'worklet';
  const fits = length + STAGE_MARGIN * 2 <= room + 0.5;
  return fits ? (room - length) / 2 : clamp(offset, room - length - STAGE_MARGIN, STAGE_MARGIN);
}

/** Centres a page that fits, and keeps the edges of a larger one from coming adrift. */
export function settled({ x, y, zoom }: Viewpoint, { room, fit }: Stage): Viewpoint {
  'worklet';
  return {
    zoom,
    x: settleAxis(x, fit.width * zoom, room.width),
    y: settleAxis(y, fit.height * zoom, room.height)
  };
}

/** Zooms with one point of the window held still. */
export function zoomedAbout(view: Viewpoint, wanted: number, x: number, y: number, stage: Stage) {
  'worklet';
  const zoom = clamp(wanted, 1, MAX_ZOOM);
  const ratio = zoom / view.zoom;
  return settled({ zoom, x: x - (x - view.x) * ratio, y: y - (y - view.y) * ratio }, stage);
}

export function onScreen(box: Box, view: Viewpoint, fit: PageSize) {
  'worklet';
  const [width, height] = [fit.width * view.zoom, fit.height * view.zoom];
  return {
    left: view.x + box.x * width,
    top: view.y + box.y * height,
    width: box.w * width,
    height: box.h * height
  };
}

/** Room for the words around a box, such as the name under a signature. */
const SURROUNDINGS = 32;

/** The least shift that brings a box into the window. */
export function revealing(box: Box, view: Viewpoint, stage: Stage): Viewpoint {
  const { left, top, width, height } = onScreen(box, view, stage.fit);
  const shift = (start: number, length: number, room: number) => {
    const [atStart, atEnd] = [SURROUNDINGS, room - SURROUNDINGS - length];
    return clamp(start, Math.min(atStart, atEnd), Math.max(atStart, atEnd)) - start;
  };
  const [dx, dy] = [shift(left, width, stage.room.width), shift(top, height, stage.room.height)];
  return settled({ ...view, x: view.x + dx, y: view.y + dy }, stage);
}
