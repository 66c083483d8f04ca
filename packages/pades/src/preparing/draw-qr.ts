import { deflateSync } from 'node:zlib';
import { annotationFace, PRINTED_AND_LOCKED } from '../appearance/annotation';
import { qrDrawing } from '../appearance/qr';
import { intersection, place } from '../geometry';
import type { Rect } from '../geometry';
import { readRect } from '../reading/pages';
import type { Page } from '../reading/pages';
import type { PdfFile } from '../reading/pdf-file';
import { QR_RECTS_KEY } from '../reading/signatures';
import { decodeStream } from '../syntax/filters';
import { Malformed, unlessMalformed } from '../syntax/malformed';
import { dictOf, listOf, PdfStream } from '../syntax/objects';
import type { PdfValue } from '../syntax/objects';
import { decimals } from '../syntax/serialize';
import type { PdfPlan } from '../types';
import { balanceContent } from './balance-content';

const MAX_CONTENT_BYTES = 32 * 1024 * 1024;

/**
 * Draws the QR into the page. It goes on top as an annotation too when a form field or a comment
 * would cover it, and instead when the page's content cannot be read.
 */
export function drawQr(file: PdfFile, page: Page, { box, url }: PdfPlan['qr']): void {
  const placement = place(page.frame, box);
  const drawing = qrDrawing(url, placement);
  const operators = `${decimals(...placement.matrix)} cm\n${drawing.content}`;
  const drawn = unlessMalformed(() => contentsEndingWith(file, page, operators));
  if (drawn) page.dict.set('Contents', drawn);

  const addToList = (key: string, item: PdfValue) =>
    page.dict.set(key, [...file.array(page.dict.get(key)), item]);
  if (!drawn || isCovered(file, page, placement.rect)) {
    const face = annotationFace(drawing, placement, stream => file.add(stream));
    const stamp = dictOf({ Type: 'Annot', Subtype: 'Stamp', F: PRINTED_AND_LOCKED, ...face });
    addToList('Annots', file.add(stamp));
  }
  addToList(QR_RECTS_KEY, placement.rect);
}

function isCovered(file: PdfFile, page: Page, rect: Rect): boolean {
  return file.array(page.dict.get('Annots')).some(item => {
    const annotation = file.dict(item);
    const other = readRect(file, annotation?.get('Rect'));
    return other && intersection(rect, other) && annotation?.get('Subtype') !== 'Link';
  });
}

/** The page's content streams, followed by operators that start from a clean graphics state. */
function contentsEndingWith(file: PdfFile, page: Page, operators: string): PdfValue[] {
  const contents = page.dict.get('Contents') ?? null;
  const resolved = file.resolve(contents);
  let streams = listOf(Array.isArray(resolved) ? resolved : contents).filter(
    item => file.resolve(item) instanceof PdfStream
  );
  const content = decodeContent(file, streams);
  const { closers, strayRestores } = balanceContent(content);

  const addStream = (data: string | Uint8Array) =>
    file.add(new PdfStream(dictOf({ Filter: 'FlateDecode' }), deflateSync(data)));
  if (strayRestores.length > 0) {
    // They did nothing before, and would now undo our own q.
    for (const position of strayRestores) content.write(' ', position);
    streams = [addStream(content)];
  }
  const after = `\n${closers}Q\n/Artifact BMC q\n${operators}Q EMC\n`;
  return [addStream('q\n'), ...streams, addStream(after)];
}

function decodeContent(file: PdfFile, streams: PdfValue[]): Buffer {
  let room = MAX_CONTENT_BYTES;
  const parts = streams.map(file.resolve).flatMap(stream => {
    if (!(stream instanceof PdfStream)) return [];
    const data = decodeStream(stream, file.resolve, room);
    room -= data.length;
    if (room < 0) throw new Malformed('The content is too large');
    return [data, Buffer.from('\n')];
  });
  return Buffer.concat(parts);
}
