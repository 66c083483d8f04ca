import { frameOf } from '../pdfium/frame';
import type { Pdf } from '../pdfium/pdf';
import { PAGE_LONG } from './bands';

const TEXT_OBJECT = 1;
/** Keeps an edge from falling on either side of a pixel's border by a rounding error. */
const INTO_PIXEL = 0.0215;

/** Something drawn on the page, measured in rows of pixels. */
interface Thing {
  handle: number;
  top: number;
  bottom: number;
  /** Only text has one. */
  baseline: number | undefined;
}

const toWholeRow = (row: number) => Math.round(row) + INTO_PIXEL - row;

/**
 * Moves everything by less than a pixel, so that what was pushed down the page falls on the pixels
 * as it did before. It changes only the page in memory, which is to be drawn `height` pixels high.
 */
export function snapToRows(pdf: Pdf, page: number, height: number): void {
  const { api } = pdf.engine;
  const { toPage } = frameOf(pdf, page);
  const [origin, lower] = [toPage(0, 0), toPage(0, 1 / height)];

  const things = thingsOn(pdf, page, height).filter(
    ({ top, bottom }) => bottom - top < PAGE_LONG * height
  );
  for (const group of sharingRows(things)) {
    // PDFium itself puts a plain line of text on a whole row.
    if (group.every(({ baseline }) => baseline && baseline === group[0]?.baseline)) continue;
    const together = toWholeRow(group.find(each => each.baseline)?.baseline ?? group[0]!.top);
    for (const { handle, top, baseline } of group) {
      // Each rule goes on one too, for a table that has gained a row.
      const rows = together + (baseline ? 0 : toWholeRow(top + together));
      const matrix = [
        1,
        0,
        0,
        1,
        rows * (lower.x - origin.x),
        rows * (lower.y - origin.y)
      ] as const;
      api.FPDFPageObj_Transform(handle, ...matrix);
      api.FPDFPageObj_TransformClipPath(handle, ...matrix);
    }
  }
}

function thingsOn(pdf: Pdf, number: number, height: number): Thing[] {
  const { engine } = pdf;
  const { api } = engine;
  const page = pdf.page(number);
  const { toDisplay } = frameOf(pdf, number);
  const rowOf = (x = 0, y = 0) => toDisplay(x, y).y * height;
  return engine.withMemory(24, address =>
    Array.from({ length: api.FPDFPage_CountObjects(page) }, (_, index) => {
      const handle = api.FPDFPage_GetObject(page, index);
      api.FPDFPageObj_GetBounds(handle, address, address + 4, address + 8, address + 12);
      const edges = [rowOf(...engine.floats(address, 2)), rowOf(...engine.floats(address + 8, 2))];
      const isText =
        api.FPDFPageObj_GetType(handle) === TEXT_OBJECT &&
        api.FPDFPageObj_GetMatrix(handle, address);
      const baseline = isText ? rowOf(...engine.floats(address + 16, 2)) : undefined;
      return { handle, top: Math.min(...edges), bottom: Math.max(...edges), baseline };
    })
  );
}

/** Groups such as a line with its bullet and underline, or a whole table. */
function sharingRows(things: Thing[]): Thing[][] {
  const groups: Thing[][] = [];
  let bottom = -Infinity;
  for (const thing of things.sort((a, b) => a.top - b.top)) {
    if (thing.top > bottom + 0.5) groups.push([]);
    groups.at(-1)?.push(thing);
    bottom = Math.max(bottom, thing.bottom);
  }
  return groups;
}
