import type { Box, PageSize } from '@esign/domain';

/** On a page as displayed, from its top left. */
export interface Rect {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Point {
  x: number;
  y: number;
}

export const widthOf = ({ left, right }: Rect) => right - left;
export const heightOf = ({ top, bottom }: Rect) => bottom - top;

export const centreOf = ({ left, top, right, bottom }: Rect): Point => ({
  x: (left + right) / 2,
  y: (top + bottom) / 2
});

export const rectAround = ({ x, y }: Point, { width, height }: PageSize): Rect => ({
  left: x - width / 2,
  top: y - height / 2,
  right: x + width / 2,
  bottom: y + height / 2
});

export const rectBetween = (one: Point, other: Point): Rect => ({
  left: Math.min(one.x, other.x),
  top: Math.min(one.y, other.y),
  right: Math.max(one.x, other.x),
  bottom: Math.max(one.y, other.y)
});

export const grown = ({ left, top, right, bottom }: Rect, by: number): Rect => ({
  left: left - by,
  top: top - by,
  right: right + by,
  bottom: bottom + by
});

export const scaled = (rect: Rect, { width, height }: PageSize): Rect => ({
  left: rect.left * width,
  top: rect.top * height,
  right: rect.right * width,
  bottom: rect.bottom * height
});

export const union = (one: Rect, other: Rect): Rect => ({
  left: Math.min(one.left, other.left),
  top: Math.min(one.top, other.top),
  right: Math.max(one.right, other.right),
  bottom: Math.max(one.bottom, other.bottom)
});

/** How much width two rectangles share. When negative, how far apart they are. */
export const sharedWidth = (one: Rect, other: Rect) =>
  Math.min(one.right, other.right) - Math.max(one.left, other.left);

export const sharedHeight = (one: Rect, other: Rect) =>
  Math.min(one.bottom, other.bottom) - Math.max(one.top, other.top);

export const crosses = (one: Rect, other: Rect) =>
  sharedWidth(one, other) > 0 && sharedHeight(one, other) > 0;

export const distanceBetween = (one: Rect, other: Rect) =>
  Math.hypot(Math.min(0, sharedWidth(one, other)), Math.min(0, sharedHeight(one, other)));

export const onOneLine = (one: Rect, other: Rect) =>
  sharedHeight(one, other) > Math.min(heightOf(one), heightOf(other)) / 2;

export const isAbove = (one: Rect, other: Rect) => one.top < other.top && !onOneLine(one, other);

export const rectOf = ({ x, y, w, h }: Box, size: PageSize): Rect =>
  scaled({ left: x, top: y, right: x + w, bottom: y + h }, size);

export const boxOf = (page: number, rect: Rect, { width, height }: PageSize): Box => ({
  page,
  x: rect.left / width,
  y: rect.top / height,
  w: widthOf(rect) / width,
  h: heightOf(rect) / height
});
