import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { PDFDocument, StandardFonts, type PDFFont, type PDFPage } from 'pdf-lib';
import { placeMarks, withPdf, type MarksRequest, type Pdf } from '../src';

export const A4 = { width: 595, height: 842 };
export type Painter = (page: PDFPage, font: PDFFont, pdf: PDFDocument) => unknown;

export async function pdfOf(...painters: Painter[]) {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  for (const paint of painters) {
    const page = pdf.addPage([A4.width, A4.height]);
    page.setFont(font);
    page.setFontSize(11);
    await paint(page, font, pdf);
  }
  return pdf.save();
}

/** Each is a text with its left end and its baseline, in points from the top left. */
export type Written = [text: string, x: number, y: number];
export const writing =
  (...lines: Written[]): Painter =>
  page =>
    lines.forEach(([text, x, y]) => page.drawText(text, { x, y: A4.height - y }));

export const SENTENCE =
  'The goods are delivered within thirty days of each order, at the cost of whoever sells.';
export const fullPage = writing(
  ...Array.from({ length: 70 }, (_, row): Written => [SENTENCE.repeat(2), 0, 10 + 12 * row])
);

export const sizesOf = (pdf: Pdf) =>
  Array.from({ length: pdf.pageCount }, (_, index) => pdf.size(index + 1));

export const signer = (name: string, more = {}) => ({
  name,
  moreBoxes: [],
  initials: false,
  ...more
});

export const place = (bytes: Uint8Array, request: Partial<MarksRequest> = {}) =>
  withPdf(bytes, pdf =>
    placeMarks(pdf, {
      pages: sizesOf(pdf),
      taken: [],
      emptyFields: [],
      signers: [],
      stamps: [],
      canAddPage: false,
      ...request
    })
  );

const samples = join(import.meta.dirname, '../../../../shared/samples');
export const hasSamples = existsSync(samples);
export const sample = (name: string) => readFileSync(join(samples, `${name}.pdf`));
