import { LIMITS } from '../limits';
import {
  isBox,
  isSpot,
  liesOnPage,
  overlaps,
  squareBox,
  type Box,
  type OnPage,
  type PageSize,
  type Spot,
  type SquareKind
} from './boxes';

/** Everything that a sender places on a document. What is left out, the server places. */
export interface Layout {
  signers: readonly {
    box?: Box | null;
    moreBoxes?: readonly (Box | OnPage)[] | null;
    initials?: boolean | null;
  }[];
  stamps: readonly Partial<Spot>[];
  qr?: Spot | null;
}

export interface LayoutProblem {
  /** The place in the request, such as `signers.0.box`. */
  path: string;
  problem:
    | 'page_missing'
    | 'off_page'
    | 'box_too_small'
    | 'box_overlaps'
    | 'too_long_for_initials'
    | 'too_many_marks';
}

/** Smaller than this, a visible signature would be a hidden one in all but name. */
function isTooSmall(box: Box, page: PageSize): boolean {
  return box.w < Math.min(12 / page.width, 0.05) || box.h < Math.min(6 / page.height, 0.02);
}

function placedItems({ signers, stamps, qr }: Layout) {
  const square = (path: string, kind: SquareKind, spot: Spot) => ({
    path,
    page: spot.page,
    boxOn: (size: PageSize) => squareBox(kind, spot, size)
  });
  const signature = (path: string, box: Box | OnPage) => ({
    path,
    page: box.page,
    boxOn: () => (isBox(box) ? box : undefined)
  });
  return [
    ...signers.flatMap(({ box, moreBoxes }, index) => [
      ...(box ? [signature(`signers.${index}.box`, box)] : []),
      ...(moreBoxes ?? []).map((more, at) => signature(`signers.${index}.moreBoxes.${at}`, more))
    ]),
    ...stamps.flatMap((spot, index) =>
      isSpot(spot) ? square(`stamps.${index}`, 'stamp', spot) : []
    ),
    ...(qr ? [square('qr', 'qr', qr)] : [])
  ];
}

export function findLayoutProblems(layout: Layout, pages: readonly PageSize[]): LayoutProblem[] {
  return [...findMisplaced(layout, pages), ...findExcess(layout, pages.length)];
}

function findExcess({ signers }: Layout, pageCount: number): LayoutProblem[] {
  const tooLong = signers.flatMap(({ initials }, index): LayoutProblem[] =>
    initials && pageCount > LIMITS.initialledPages
      ? [{ path: `signers.${index}.initials`, problem: 'too_long_for_initials' }]
      : []
  );
  if (tooLong.length > 0) return tooLong;
  const marks = signers.reduce(
    (sum, { moreBoxes, initials }) => sum + (initials ? pageCount : 1) + (moreBoxes?.length ?? 0),
    0
  );
  return marks > LIMITS.marks ? [{ path: 'signers', problem: 'too_many_marks' }] : [];
}

/** Boxes, stamps and the QR must lie on a page and never overlap. */
function findMisplaced(layout: Layout, pages: readonly PageSize[]): LayoutProblem[] {
  const earlier: Box[] = [];
  return placedItems(layout).flatMap(({ path, page, boxOn }): LayoutProblem[] => {
    const size = pages[page - 1];
    if (!size) return [{ path, problem: 'page_missing' }];
    const box = boxOn(size);
    if (!box) return [];
    const crossesAnother = earlier.some(other => overlaps(box, other));
    earlier.push(box);
    if (!liesOnPage(box)) return [{ path, problem: 'off_page' }];
    if (isTooSmall(box, size)) return [{ path, problem: 'box_too_small' }];
    return crossesAnother ? [{ path, problem: 'box_overlaps' }] : [];
  });
}
