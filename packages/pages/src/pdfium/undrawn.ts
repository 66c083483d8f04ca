import { rectBetween, scaled, type Rect } from '../rect';
import { frameOf } from './frame';
import type { Pdf, Raster, View } from './pdf';

const INVISIBLE_TEXT = 3;
const FREE_TEXT = 3;

/**
 * What a viewer shows and PDFium leaves out, in fractions of the page: letters that neither the file
 * nor PDFium has a font for, and typed comments that come without an appearance.
 */
export function undrawnAreas(pdf: Pdf, number: number): Rect[] {
  const { engine } = pdf;
  const { api } = engine;
  const page = pdf.page(number);
  const { toDisplay } = frameOf(pdf, number);
  const areas: Rect[] = [];

  engine.withMemory(16, address => {
    const keepRect = () => {
      const [left = 0, top = 0, right = 0, bottom = 0] = engine.floats(address, 4);
      areas.push(rectBetween(toDisplay(left, top), toDisplay(right, bottom)));
    };

    const text = pdf.text(number);
    for (let index = api.FPDFText_CountChars(text) - 1; index >= 0; index--) {
      if (lacksGlyph(pdf, text, index) && api.FPDFText_GetLooseCharBox(text, index, address))
        keepRect();
    }

    for (let index = api.FPDFPage_GetAnnotCount(page) - 1; index >= 0; index--) {
      const comment = api.FPDFPage_GetAnnot(page, index);
      const isBare =
        api.FPDFAnnot_GetSubtype(comment) === FREE_TEXT && !api.FPDFAnnot_HasKey(comment, 'AP');
      if (isBare && api.FPDFAnnot_GetRect(comment, address)) keepRect();
      api.FPDFPage_CloseAnnot(comment);
    }
  });
  return areas;
}

function lacksGlyph({ engine: { api } }: Pdf, text: number, index: number): boolean {
  const object = api.FPDFText_GetTextObject(text, index);
  const font = api.FPDFTextObj_GetFont(object);
  if (!font || api.FPDFFont_GetIsEmbedded(font)) return false;
  const code = api.FPDFText_GetUnicode(text, index);
  return (
    !api.FPDFFont_GetGlyphPath(font, code, 1) &&
    /[^\s\p{Cc}\p{Cf}]/u.test(String.fromCharCode(code)) &&
    api.FPDFTextObj_GetTextRenderMode(object) !== INVISIBLE_TEXT
  );
}

/** Draws the page with an empty frame in place of each thing that is left out, so that it is missed. */
export function drawMarkingGaps<Result>(
  pdf: Pdf,
  page: number,
  view: View,
  use: (raster: Raster) => Result
): Result {
  const areas = undrawnAreas(pdf, page);
  const { left: originX = 0, top: originY = 0 } = view.region ?? {};
  return pdf.draw(page, view, raster => {
    const { width, height, pixels } = raster;
    for (const rect of areas.map(area => scaled(area, view))) {
      const [left, right] = [Math.ceil(rect.left) - originX, Math.floor(rect.right) - 1 - originX];
      const [top, bottom] = [Math.ceil(rect.top) - originY, Math.floor(rect.bottom) - originY];
      for (let y = Math.max(top, 0); y <= Math.min(bottom, height - 1); y++) {
        for (let x = Math.max(left, 0); x <= Math.min(right, width - 1); x++) {
          const at = 4 * (y * width + x);
          if (x === left || x === right || y === top || y === bottom) pixels.fill(0, at, at + 3);
        }
      }
    }
    return use(raster);
  });
}
