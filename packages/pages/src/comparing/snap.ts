import { frameOf } from '../pdfium/frame';
import type { Pdf } from '../pdfium/pdf';

const [TEXT, PATH, IMAGE] = [1, 2, 3];
/** A line within this many pixels of the text before it underlines that text. */
const UNDERLINE_REACH = 6;
/** Keeps an edge from falling on either side of a pixel's border by a rounding error. */
const INTO_PIXEL = 0.02;

/**
 * PDFium draws text on whole rows of pixels, so text that has moved down is drawn as before. This
 * gives lines and pictures the same property, by moving each less than a pixel. It changes only
 * the page in memory, which is to be drawn `height` pixels high.
 */
export function snapToRows(pdf: Pdf, number: number, height: number): void {
  const { engine } = pdf;
  const { api } = engine;
  const page = pdf.page(number);
  const { toPage, toDisplay } = frameOf(pdf, number);
  const [origin, lower] = [toPage(0, 0), toPage(0, 1 / height)];
  const rowOf = (x = 0, y = 0) => toDisplay(x, y).y * height;

  engine.withMemory(24, address => {
    let baseline = 0;
    for (let index = 0, count = api.FPDFPage_CountObjects(page); index < count; index++) {
      const object = api.FPDFPage_GetObject(page, index);
      const type = api.FPDFPageObj_GetType(object);
      if (type === TEXT && api.FPDFPageObj_GetMatrix(object, address)) {
        baseline = rowOf(...engine.floats(address + 16, 2));
      }
      if (type !== PATH && type !== IMAGE) continue;
      if (!api.FPDFPageObj_GetBounds(object, address, address + 4, address + 8, address + 12))
        continue;
      const [left, bottom, right, top] = engine.floats(address, 4);
      const row = Math.min(rowOf(left, bottom), rowOf(right, top));
      const anchor = Math.abs(row - baseline) < UNDERLINE_REACH ? baseline : 0;
      const shift = Math.round(anchor) + Math.round(row - anchor) + INTO_PIXEL - row;
      api.FPDFPageObj_Transform(
        object,
        1,
        0,
        0,
        1,
        shift * (lower.x - origin.x),
        shift * (lower.y - origin.y)
      );
    }
  });
}
