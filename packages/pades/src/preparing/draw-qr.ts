import type { Box } from '@esign/domain';
import { annotationFace, formOf, PRINTED_AND_LOCKED } from '../appearance/annotation';
import { qrDrawing } from '../appearance/qr';
import { place } from '../geometry';
import { commentCovers } from '../reading/annotations';
import { readRect } from '../reading/pages';
import type { Page } from '../reading/pages';
import type { PdfFile } from '../reading/pdf-file';
import { QR_RECTS_KEY } from '../reading/signatures';
import { dictOf } from '../syntax/objects';
import type { PdfDict, PdfStream, PdfValue } from '../syntax/objects';
import { drawOnPage, eraseLastArtifact } from './page-content';

/**
 * Draws the QR into the page. It goes on top as an annotation too when a comment would cover it,
 * and instead when the page's content cannot be read.
 */
export function drawQr(file: PdfFile, page: Page, box: Box, url: string): void {
  const placement = place(page.frame, box);
  const drawing = qrDrawing(url, placement);
  const addStream = (stream: PdfStream) => file.add(stream);
  const ref = formOf(drawing, addStream);
  const isDrawn = drawOnPage(file, page.dict, [
    { ref, matrix: placement.matrix, isArtifact: true }
  ]);

  const addToList = (key: string, item: PdfValue) =>
    page.dict.set(key, [...file.array(page.dict.get(key)), item]);
  if (!isDrawn || commentCovers(file, page.dict.get('Annots'), placement.rect)) {
    const face = annotationFace(drawing, placement, addStream);
    const stamp = dictOf({ Type: 'Annot', Subtype: 'Stamp', F: PRINTED_AND_LOCKED, ...face });
    addToList('Annots', file.add(stamp));
  }
  addToList(QR_RECTS_KEY, placement.rect);
}

/** Undoes every `drawQr` on a page. */
export function eraseQrs(file: PdfFile, page: PdfDict): void {
  for (const rect of file.array(page.get(QR_RECTS_KEY))) {
    eraseLastArtifact(file, page);
    const isTheQr = (annotation: PdfDict | undefined) =>
      annotation?.get('Subtype') === 'Stamp' &&
      String(readRect(file, annotation.get('Rect'))) === String(readRect(file, rect));
    page.set(
      'Annots',
      file.array(page.get('Annots')).filter(item => !isTheQr(file.dict(item)))
    );
  }
  page.delete(QR_RECTS_KEY);
}
