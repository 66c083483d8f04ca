import type { Box, PageSize } from '@esign/domain';
import { centreOf, rectAround, type Point, type Rect } from '../rect';
import type { FreeSpace } from '../space/free-space';
import type { Overlooking } from '../space/sheet';
import { sizeOn, squareInPoints, type Board, type Placed } from './board';
import { pagesAtEnds } from '../pages-at-ends';

/** Each has to be drawn, and a scanned page takes a tenth of a second. */
const PAGES_TRIED = { first: 30, last: 10 };

// In points.
const SIGNATURES = [
  { width: 150, height: 60 },
  { width: 110, height: 40 },
  { width: 80, height: 26 }
];
const INITIALS = [
  { width: 40, height: 26 },
  { width: 26, height: 14 }
];
const MARGIN = 18;
const SPACING = 6;

/** The share of a page's height that counts as its foot. */
const FOOT = 0.12;

type Kind = 'signature' | 'stamp';

/** Something to stay close to. */
export interface Near {
  page: number;
  rect: Rect;
}

const fromFirst = ({ pageCount, canAddPage }: Board) => [
  ...pagesAtEnds(pageCount, PAGES_TRIED),
  ...(canAddPage ? [pageCount + 1] : [])
];

function fromLast(board: Board, near: Near | undefined): number[] {
  const rank = (page: number) =>
    page === near?.page ? Infinity : page > board.pageCount ? 0 : page;
  return [...new Set([near?.page ?? 1, ...fromFirst(board)])].sort((a, b) => rank(b) - rank(a));
}

function firstFound<Item>(items: readonly Item[], find: (item: Item) => Rect | undefined) {
  for (const item of items) {
    const rect = find(item);
    if (rect) return rect;
  }
  return undefined;
}

/** The centres of something of that size in each corner, the bottom right first. */
function corners(page: PageSize, size: PageSize): [Point, ...Point[]] {
  const left = Math.min(MARGIN, page.width / 20) + size.width / 2;
  const top = Math.min(MARGIN, page.height / 20) + size.height / 2;
  const [right, bottom] = [page.width - left, page.height - top];
  return [
    { x: right, y: bottom },
    { x: left, y: bottom },
    { x: right, y: top },
    { x: left, y: top }
  ];
}

export function takeQrSpace(board: Board): Box | undefined {
  const find = (space: FreeSpace) => {
    const size = squareInPoints('qr', space.sheet.size);
    const centres = corners(space.sheet.size, size);
    const corner = centres.map(centre => rectAround(centre, size)).find(rect => space.holds(rect));
    return corner ?? space.nearest(size, centres[0]);
  };
  return board.take(fromFirst(board), find, ['nothing', 'grain']);
}

/** On the last page that has room, or rather on the page of what it is to stay near. */
export function takeSpace(board: Board, kind: Kind, near?: Near): Placed | undefined {
  const full = board.fullPages[kind];
  for (const page of fromLast(board, near).filter(each => !full.has(each))) {
    const box = takeSpaceOn(board, page, kind, near);
    if (box) return box;
    full.add(page);
  }
  return undefined;
}

/** Near to something, or else where the text ends. It keeps some air around it. */
export function takeSpaceOn(board: Board, page: number, kind: Kind, near?: Near) {
  const paper = board.sheets(page).size;
  const sizes =
    kind === 'stamp' ? [squareInPoints(kind, paper)] : SIGNATURES.map(size => sizeOn(paper, size));
  const box = board.take([page], space =>
    firstFound(sizes, size => {
      const target = near?.page === page ? centreOf(near.rect) : underText(space, size);
      const airy = { width: size.width + SPACING, height: size.height + SPACING };
      const found = besideOrNear(space, airy, target);
      return found && rectAround(centreOf(found), size);
    })
  );
  return box && { ...box, needsLook: true };
}

const besideOrNear = (space: FreeSpace, size: PageSize, target: Point, reach?: Point) =>
  space.nearest(size, target, { x: Infinity, y: size.height / 2 }) ??
  space.nearest(size, target, reach);

/** At the left, under the last of the page's body. Its foot and side margins do not count. */
function underText({ sheet }: FreeSpace, size: PageSize): Point {
  const { width, height } = sheet.size;
  const ink = sheet.ink('watermark');
  const bottom = height * (1 - FOOT);
  const blank = { left: width * 0.12, right: width * 0.88, top: bottom, bottom };
  while (blank.top > height * 0.08 && ink.isBlank(blank)) blank.top -= height / 200;
  return { x: blank.left + size.width / 2, y: blank.top + MARGIN + size.height / 2 };
}

/**
 * Places for `count` people's initials on one page: in a row at its foot where they fit, and
 * otherwise one by one, as near to that as there is room. They have no background, so on a photo or
 * a dark cover they may lie on the picture. A page that words fill to its edges gives fewer.
 */
export function takeInitialsSpace(board: Board, page: number, count: number): Box[] {
  const pageSize = board.sheets(page).size;
  const sizes = INITIALS.map(size => sizeOn(pageSize, size));
  const takeRow = (length: number, overlooking: Overlooking[], reach?: Point): Box[] => {
    const find = (space: FreeSpace) =>
      firstFound(sizes, ({ width, height }) => {
        const size = { width: length * width * 1.1, height };
        const [target] = corners(pageSize, size);
        return besideOrNear(space, size, target, reach);
      });
    const row = board.take([page], find, overlooking);
    if (!row) return [];
    const pitch = row.w / length;
    return Array.from({ length }, (_, at) => ({ ...row, x: row.x + at * pitch, w: pitch / 1.1 }));
  };

  const boxes = takeRow(count, ['grain', 'watermark'], { x: Infinity, y: pageSize.height * FOOT });
  while (boxes.length < count) {
    const [box] = takeRow(1, ['watermark', 'pictures']);
    if (!box) break;
    boxes.push(box);
  }
  return boxes;
}
