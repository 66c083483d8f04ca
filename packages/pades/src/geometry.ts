import type { Box, PageSize } from '@esign/domain';

/** Left, bottom, right and top, in a page's own coordinates. */
export type Rect = [number, number, number, number];
export type Matrix = [number, number, number, number, number, number];
export type Rotation = 0 | 90 | 180 | 270;

/** What decides how a page's own coordinates are displayed. */
export interface PageFrame {
  visible: Rect;
  /** Clockwise. */
  rotation: Rotation;
  /** Points to one unit of the page. */
  userUnit: number;
}

type Point = [number, number];
type Area = Omit<Box, 'page'>;

/** From fractions of the display (y down) to fractions of the page (y up). Each is its own inverse. */
const TURNS: Record<Rotation, (x: number, y: number) => Point> = {
  0: (x, y) => [x, 1 - y],
  90: (x, y) => [y, x],
  180: (x, y) => [1 - x, y],
  270: (x, y) => [1 - y, 1 - x]
};

export function rectBetween([x1, y1]: Point, [x2, y2]: Point): Rect {
  return [Math.min(x1, x2), Math.min(y1, y2), Math.max(x1, x2), Math.max(y1, y2)];
}

export function intersection(one: Rect, other: Rect): Rect | undefined {
  const left = Math.max(one[0], other[0]);
  const bottom = Math.max(one[1], other[1]);
  const right = Math.min(one[2], other[2]);
  const top = Math.min(one[3], other[3]);
  return left < right && bottom < top ? [left, bottom, right, top] : undefined;
}

export function displayedSize({ visible, rotation, userUnit }: PageFrame): PageSize {
  const width = (visible[2] - visible[0]) * userUnit;
  const height = (visible[3] - visible[1]) * userUnit;
  return rotation % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** Where a rectangle of the page shows, if any of it does. */
export function displayedArea(frame: PageFrame, rect: Rect): Area | undefined {
  const shown = intersection(rect, frame.visible);
  if (!shown) return undefined;
  const [left, bottom, right, top] = frame.visible;
  const toDisplay = (x: number, y: number) =>
    TURNS[frame.rotation]((x - left) / (right - left), (y - bottom) / (top - bottom));
  const [x, y, x2, y2] = rectBetween(toDisplay(shown[0], shown[1]), toDisplay(shown[2], shown[3]));
  return { x, y, w: x2 - x, h: y2 - y };
}

export interface Placement extends PageSize {
  rect: Rect;
  /** Takes an upright drawing of `width` by `height` points, origin bottom left, onto `rect`. */
  matrix: Matrix;
}

export function place(frame: PageFrame, { x, y, w, h }: Area): Placement {
  const [left, bottom, right, top] = frame.visible;
  const toPage = (displayX: number, displayY: number): Point => {
    const [across, up] = TURNS[frame.rotation](displayX, displayY);
    return [left + across * (right - left), bottom + up * (top - bottom)];
  };
  const page = displayedSize(frame);
  const origin = toPage(x, y + h);
  const angle = (frame.rotation * Math.PI) / 180;
  const cos = Math.round(Math.cos(angle)) / frame.userUnit;
  const sin = Math.round(Math.sin(angle)) / frame.userUnit;
  return {
    width: w * page.width,
    height: h * page.height,
    rect: rectBetween(origin, toPage(x + w, y)),
    matrix: [cos, sin, -sin, cos, ...origin]
  };
}
