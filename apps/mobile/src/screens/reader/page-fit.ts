import type { PageSize } from '@esign/domain';

export const MAX_ZOOM = 4;
const ZOOM_STOPS = [1, 1.5, 2, 3, MAX_ZOOM];

export function clamp(value: number, low: number, high: number) {
  'worklet';
  return Math.min(Math.max(value, low), Math.max(low, high));
}

/** The largest frame of the page's own proportions that fits in the room. */
export function fitInside(page: PageSize, room: PageSize): PageSize {
  const scale = Math.min(room.width / page.width, room.height / page.height);
  return { width: page.width * scale, height: page.height * scale };
}

/** Where a zoom button leads from here. Undefined at either end. */
export function nextZoom(zoom: number, direction: 'in' | 'out') {
  return direction === 'in'
    ? ZOOM_STOPS.find(stop => stop > zoom + 0.05)
    : ZOOM_STOPS.filter(stop => stop < zoom - 0.05).pop();
}

export interface PageRow {
  page: number;
  size: PageSize;
  frame: PageSize;
  /** From the top of the list, and including the gap under the page. */
  offset: number;
  length: number;
}

/** Lays pages one under another at one width, so that none has to be drawn to be measured. */
export function stackPages(pages: readonly PageSize[], width: number, spacing: number): PageRow[] {
  let offset = 0;
  return pages.map((size, index) => {
    // A till roll at full width would be taller than a phone can draw.
    const frame = fitInside(size, { width, height: width * 4 });
    const row = { page: index + 1, size, frame, offset, length: frame.height + spacing };
    offset += row.length;
    return row;
  });
}

/** The first page that is not mostly scrolled away, or the last one at the very end. */
export function pageInView(rows: readonly PageRow[], scrolled: number, viewHeight: number) {
  const last = rows[rows.length - 1];
  const isAtEnd = last && scrolled > 0 && scrolled + viewHeight >= last.offset + last.length - 1;
  const inView = ({ offset, length }: PageRow) =>
    offset + length - scrolled > Math.min(length, viewHeight) / 2;
  return isAtEnd ? last.page : (rows.find(inView)?.page ?? rows.length);
}

/** Where a reader is: the page at the top of the window, and how far down it, as a fraction. */
export interface Bookmark {
  page: number;
  y: number;
  zoom: number;
  /** Points scrolled sideways. */
  across: number;
}

export const AT_THE_START: Bookmark = { page: 1, y: 0, zoom: 1, across: 0 };

export function placeAt(rows: readonly PageRow[], scrolled: number) {
  const row = rows.find(({ offset, length }) => scrolled < offset + length - 1) ?? rows.at(-1);
  return { page: row?.page ?? 1, y: row ? (scrolled - row.offset) / row.length : 0 };
}

export function offsetOf(rows: readonly PageRow[], { page, y }: Pick<Bookmark, 'page' | 'y'>) {
  const row = rows[page - 1];
  return row ? row.offset + y * row.length : 0;
}
