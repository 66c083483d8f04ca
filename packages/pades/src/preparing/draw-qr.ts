import { deflateSync } from 'node:zlib';
import { qrOperators } from '../appearance/qr';
import { place } from '../geometry';
import type { Page } from '../reading/pages';
import type { PdfFile } from '../reading/pdf-file';
import { QR_RECTS_KEY } from '../reading/signatures';
import { decodeStream } from '../syntax/filters';
import { unlessMalformed } from '../syntax/malformed';
import { dictOf, listOf, PdfStream } from '../syntax/objects';
import type { PdfValue } from '../syntax/objects';
import { decimals } from '../syntax/serialize';
import type { PdfPlan } from '../types';
import { balanceContent } from './balance-content';

const MAX_CONTENT_BYTES = 32 * 1024 * 1024;

/**
 * Draws the QR over the page's content. Gives false, and changes nothing, when that content cannot
 * be read: there is then no knowing where anything drawn after it would land.
 */
export function drawQr(file: PdfFile, page: Page, { box, url }: PdfPlan['qr']): boolean {
  const contents = page.dict.get('Contents') ?? null;
  const resolved = file.resolve(contents);
  let streams = listOf(Array.isArray(resolved) ? resolved : contents).filter(
    item => file.resolve(item) instanceof PdfStream
  );
  const content = unlessMalformed(() => decodeContent(file, streams));
  const balance = content && unlessMalformed(() => balanceContent(content));
  if (!balance) return false;

  const addStream = (data: string | Uint8Array) =>
    file.add(new PdfStream(dictOf({ Filter: 'FlateDecode' }), deflateSync(data)));
  if (balance.strayRestores.length > 0) {
    // They did nothing before, and would now undo our own q.
    for (const position of balance.strayRestores) content.write(' ', position);
    streams = [addStream(content)];
  }

  const { matrix, rect, width, height } = place(page.frame, box);
  const qr = `${decimals(...matrix)} cm\n${qrOperators(url, Math.min(width, height))}`;
  const after = `\n${balance.closers}Q\n/Artifact BMC q\n${qr}Q EMC\n`;
  page.dict.set('Contents', [addStream('q\n'), ...streams, addStream(after)]);
  page.dict.set(QR_RECTS_KEY, [...file.array(page.dict.get(QR_RECTS_KEY)), rect]);
  return true;
}

function decodeContent(file: PdfFile, streams: PdfValue[]): Buffer {
  let room = MAX_CONTENT_BYTES;
  const parts = streams.map(file.resolve).flatMap(stream => {
    if (!(stream instanceof PdfStream)) return [];
    const data = decodeStream(stream, file.resolve, room);
    room -= data.length;
    return [data, Buffer.from('\n')];
  });
  return Buffer.concat(parts);
}
