import { LIMITS } from '@esign/domain';
import { randomBytes } from 'node:crypto';
import { MAX_UNPACKED_BYTES } from '../reading/cross-reference';
import { findHeader } from '../reading/open';
import type { PdfFile } from '../reading/pdf-file';
import { Refused } from '../reading/refusal';
import { latin1 } from '../syntax/bytes';
import { dictOf, PdfRef, PdfStream, PdfString } from '../syntax/objects';
import type { PdfValue } from '../syntax/objects';
import { serialize, serializeEntries } from '../syntax/serialize';
import { byteString } from '../syntax/strings';
import { PdfWriter } from '../syntax/writer';

/** Streams that overlap in a file would each be written out in full. */
const MAX_REWRITTEN_BYTES = LIMITS.pdfBytes + MAX_UNPACKED_BYTES;

/**
 * Writes out everything that the catalog leads to as one revision with one plain table, whatever
 * form the file had. Streams are copied as they are.
 */
export function rewrite(file: PdfFile): Uint8Array {
  const version = latin1(file.bytes.subarray(findHeader(file.bytes)), 5, 6) === '2' ? '2.0' : '1.7';
  const writer = new PdfWriter();
  writer.text(`%PDF-${version}\n%\xe2\xe3\xcf\xd3\n`);

  const root = file.trailer.get('Root');
  const oldRoot = root instanceof PdfRef ? root.id : undefined;
  const newIds = new Map<number, number>();
  const objects: PdfValue[] = [];
  const writeRef = (ref: PdfRef) => {
    // Validators take a form that is reached by a second path for tampered with, once it changes.
    if (ref.id === oldRoot) return 'null';
    let id = newIds.get(ref.id);
    if (id === undefined) {
      const value = file.resolve(ref);
      if (value === null) return 'null';
      newIds.set(ref.id, (id = objects.push(value)));
    }
    return `${id} 0 R`;
  };

  const trailer = serializeEntries(trailerOf(file), writeRef);
  // The list grows as objects are written, and the loop follows it.
  for (const [index, value] of objects.entries()) {
    // A null entry means the same as none, and some validators trip over it.
    if (value instanceof Map) {
      value.forEach((item, key) => file.resolve(item) === null && value.delete(key));
    }
    const data = value instanceof PdfStream ? value.data : undefined;
    writer.object(new PdfRef(index + 1), serialize(value, writeRef), data);
    if (writer.length > MAX_REWRITTEN_BYTES) {
      throw new Refused('file_too_large', 'It grows too much');
    }
  }
  return writer.close('table', trailer, objects.length + 1).bytes;
}

function trailerOf(file: PdfFile) {
  const thisVersion = byteString(randomBytes(16));
  const original = file.resolve(file.array(file.trailer.get('ID'))[0]);
  const trailer = dictOf({
    Root: file.add(file.catalog),
    ID: [original instanceof PdfString ? original : thisVersion, thisVersion]
  });
  const info = file.dict(file.trailer.get('Info'));
  return info ? trailer.set('Info', file.add(info)) : trailer;
}
