import { squareSize, type Box, type PageSize, type SquareKind } from '@esign/domain';
import type { Rect } from '../rect';
import { FreeSpace } from '../space/free-space';
import type { Overlooking, Sheets } from '../space/sheet';

export interface Placed extends Box {
  /** Nothing in the document pointed to this place. It is merely free. */
  needsLook: boolean;
}

/** A document's pages, with all that has been put on them so far. */
export class Board {
  /** Where a search found nothing, which spares drawing those pages again for the next one. */
  readonly fullPages = { signature: new Set<number>(), stamp: new Set<number>() };

  constructor(
    readonly sheets: Sheets,
    readonly pageCount: number,
    readonly canAddPage: boolean,
    readonly taken: Box[]
  ) {}

  /** A copy to try something on. */
  with(...boxes: Box[]): Board {
    return new Board(this.sheets, this.pageCount, this.canAddPage, [...this.taken, ...boxes]);
  }

  /** Takes the first place that `find` gives on those pages, overlooking no more than it must. */
  take(
    pages: readonly number[],
    find: (space: FreeSpace) => Rect | undefined,
    overlooking: Overlooking[] = ['grain']
  ): Box | undefined {
    for (const page of pages) {
      const sheet = this.sheets(page);
      for (const level of overlooking) {
        const rect = find(new FreeSpace(sheet, sheet.ink(level), this.taken));
        if (!rect) continue;
        const box = sheet.boxOf(rect);
        this.taken.push(box);
        return box;
      }
    }
    return undefined;
  }
}

export function squareInPoints(kind: SquareKind, page: PageSize): PageSize {
  const side = squareSize(kind, page).w * page.width;
  return { width: side, height: side };
}

/** A size that suits an ordinary page, made smaller for a slip or a card. */
export function sizeOn(page: PageSize, { width, height }: PageSize): PageSize {
  const scale = Math.min(1, Math.min(page.width, page.height) / 400);
  return { width: width * scale, height: height * scale };
}
