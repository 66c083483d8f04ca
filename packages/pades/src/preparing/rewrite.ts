import { LIMITS } from '@esign/domain';
import { randomBytes } from 'node:crypto';
import { MAX_UNPACKED_BYTES } from '../reading/cross-reference';
import { Descent } from '../reading/descent';
import { findHeader } from '../reading/open';
import { PdfFile } from '../reading/pdf-file';
import { Refused } from '../reading/refusal';
import { latin1 } from '../syntax/bytes';
import { dictOf, PdfRef, PdfStream, PdfString } from '../syntax/objects';
import type { PdfDict, PdfValue } from '../syntax/objects';
import { Parser } from '../syntax/parser';
import { serialize, serializeEntries } from '../syntax/serialize';
import { byteString } from '../syntax/strings';
import { PdfWriter } from '../syntax/writer';

/** Streams that overlap in a file would each be written out in full. */
const MAX_REWRITTEN_BYTES = LIMITS.pdfBytes + MAX_UNPACKED_BYTES;

/**
 * Writes out everything that the catalog leads to as one revision with one plain table, whatever
 * form the file had. Streams are copied as they are.
 */
export function rewrite(file: PdfFile, catalog = file.catalog): PdfFile {
  const version = latin1(file.bytes.subarray(findHeader(file.bytes)), 5, 6) === '2' ? '2.0' : '1.7';
  const writer = new PdfWriter();
  writer.text(`%PDF-${version}\n%\xe2\xe3\xcf\xd3\n`);

  const root = file.trailer.get('Root');
  const oldRoot = root instanceof PdfRef ? root.id : undefined;
  const newIds = new Map<number, number>();
  const descent = new Descent();

  function writeRef(ref: PdfRef): string {
    // Validators take a form that is reached by a second path for tampered with, once it changes.
    if (ref.id === oldRoot) return 'null';
    if (!newIds.has(ref.id)) {
      const value = file.readInPassing(ref);
      if (value === null) return 'null';
      const id = newIds.size + 1;
      newIds.set(ref.id, id);
      descent.into(() => writeObject(id, value));
    }
    return `${newIds.get(ref.id)} 0 R`;
  }

  function writeObject(id: number, value: PdfValue): void {
    // A null entry means the same as none, and some validators trip over it.
    const isNull = (item: PdfValue) =>
      item === null || (item instanceof PdfRef && writeRef(item) === 'null');
    if (value instanceof Map) value.forEach((item, key) => isNull(item) && value.delete(key));
    const data = value instanceof PdfStream ? value.data : undefined;
    writer.object(new PdfRef(id), serialize(value, writeRef), data);
    if (writer.length > MAX_REWRITTEN_BYTES)
      throw new Refused('file_too_large', 'It grows too much');
  }

  const trailer = serializeEntries(trailerOf(file, catalog), writeRef);
  descent.finish();
  const { bytes, tableOffset } = writer.close('table', trailer, newIds.size + 1);
  const entries = new Parser(Buffer.from(`<<${trailer}>>`, 'latin1')).value() as PdfDict;
  const index = { locations: writer.written, trailer: entries };
  return new PdfFile(bytes, index, { form: 'table', offset: tableOffset, origin: 0 });
}

function trailerOf(file: PdfFile, catalog: PdfDict) {
  const thisVersion = byteString(randomBytes(16));
  const original = file.resolve(file.array(file.trailer.get('ID'))[0]);
  const trailer = dictOf({
    Root: file.add(catalog),
    ID: [original instanceof PdfString ? original : thisVersion, thisVersion]
  });
  const info = file.dict(file.trailer.get('Info'));
  return info ? trailer.set('Info', file.add(info)) : trailer;
}
