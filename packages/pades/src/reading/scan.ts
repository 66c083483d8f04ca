import { indexOfWord, isDigit, isWhiteSpace } from '../syntax/bytes';
import { Malformed, unlessMalformed } from '../syntax/malformed';
import { PdfRef, PdfStream } from '../syntax/objects';
import type { PdfDict, PdfValue } from '../syntax/objects';
import { Parser } from '../syntax/parser';
import { checkObjectCount, directOnly } from './cross-reference';
import type { ObjectIndex } from './cross-reference';
import { unpackObjects } from './object-stream';

/** Each unreadable object may cost a pass over the rest of the file. */
const MAX_UNREADABLE = 20;

/** The position of the next `12 0 obj`, or -1. */
export function findObjectHeader(bytes: Uint8Array, from: number): number {
  for (let at = indexOfWord(bytes, 'obj', from); at >= 0; at = indexOfWord(bytes, 'obj', at + 1)) {
    let start = at;
    for (const belongs of [isWhiteSpace, isDigit, isWhiteSpace, isDigit]) {
      while (start > from && belongs(bytes[start - 1])) start--;
    }
    if (new Parser(bytes, start).objectHeader() !== undefined) return start;
  }
  return -1;
}

/**
 * Finds the objects of a file whose tables are wrong by reading it from end to end. Streams are
 * stepped over, so a PDF attached inside this one is not mistaken for part of it.
 */
export function scanObjects(bytes: Uint8Array): ObjectIndex {
  const index: ObjectIndex = { locations: new Map(), trailer: new Map() };
  const implied: PdfDict = new Map();
  const parser = new Parser(bytes);
  let unreadable = 0;

  const addTrailer = (trailer: PdfValue | undefined) => {
    if (trailer instanceof Map) trailer.forEach((value, key) => index.trailer.set(key, value));
  };

  for (;;) {
    const position = findObjectHeader(bytes, parser.position);
    const gap = bytes.subarray(parser.position, position < 0 ? bytes.length : position);
    for (let at = indexOfWord(gap, 'trailer'); at >= 0;) {
      const trailer = new Parser(gap, at + 'trailer'.length);
      addTrailer(unlessMalformed(() => trailer.value()));
      at = indexOfWord(gap, 'trailer', trailer.position);
    }
    if (position < 0) break;

    parser.position = position;
    const { id = 0, generation = 0 } = parser.objectHeader() ?? {};
    const body = parser.position;
    const value = unlessMalformed(() => parser.objectBody(directOnly));
    index.locations.set(id, { position, generation });
    if (value === undefined) {
      if (++unreadable > MAX_UNREADABLE) throw new Malformed('Many objects are unreadable');
      parser.position = body;
    } else if (value instanceof PdfStream) {
      if (value.dict.get('Type') === 'XRef') addTrailer(value.dict);
      if (value.dict.get('Type') === 'ObjStm') {
        const packed = unlessMalformed(() => unpackObjects(value, directOnly));
        packed?.positions.forEach((_, member) => index.locations.set(member, { containerId: id }));
      }
    } else if (value instanceof Map) {
      if (value.get('Type') === 'Catalog') implied.set('Root', new PdfRef(id));
      if (isEncryptionDict(value)) implied.set('Encrypt', new PdfRef(id));
    }
    checkObjectCount(index.locations.size);
  }
  if (!index.trailer.has('Root')) addTrailer(implied);
  return index;
}

const isEncryptionDict = (dict: PdfDict) =>
  dict.has('Filter') && ((dict.has('O') && dict.has('U')) || dict.has('Recipients'));
