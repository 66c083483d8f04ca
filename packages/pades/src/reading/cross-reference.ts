import { isDigit, isWhiteSpace, lastIndexOfWord, latin1 } from '../syntax/bytes';
import { decodeStream } from '../syntax/filters';
import { Byte } from '../syntax/lexer';
import { Malformed } from '../syntax/malformed';
import { listOf, numberOf, PdfRef, PdfStream } from '../syntax/objects';
import type { PdfDict, Resolve, TableForm } from '../syntax/objects';
import { Parser } from '../syntax/parser';
import type { Flaw } from '../syntax/parser';
import { Refused } from './refusal';

/** Several times what a tagged document of the most pages allowed has. */
const MAX_OBJECTS = 1_000_000;
/** For any one stream, and for all object streams together. */
export const MAX_UNPACKED_BYTES = 96 * 1024 * 1024;
/** A trailer starts within this many bytes of the file's end, or of a section in stream form. */
const GLANCE = 2048;

/** Where an object is: at a position in the bytes, inside an object stream, or deleted. */
export type Location = { position: number; generation: number } | { containerId: number } | null;

export interface ObjectIndex {
  locations: Map<number, Location>;
  trailer: PdfDict;
  /** Of the cross-reference sections, by their position. */
  flaws?: Map<number, Flaw>;
}

/** What an appended revision has to chain on to. */
export interface LastSection {
  form: TableForm;
  offset: number;
  /** The position that the file's offsets count from. */
  origin: number;
}

/** Tables are read before any reference can be followed. */
export const directOnly: Resolve = value => (value instanceof PdfRef ? null : (value ?? null));

function newestSection(bytes: Uint8Array): number | undefined {
  const keyword = lastIndexOfWord(bytes, 'startxref');
  return keyword < 0 ? undefined : new Parser(bytes, keyword + 'startxref'.length).unsigned();
}

/** How many objects the file says that it has, found at a glance and without reading its tables. */
export function declaredObjects(bytes: Uint8Array): number {
  const sizes = [newestSection(bytes) ?? 0, -GLANCE].map(start => {
    const text = latin1(bytes.subarray(start).subarray(0, GLANCE));
    return Number(/\/Size\s+(\d+)/.exec(text)?.[1] ?? 0);
  });
  return Math.max(...sizes);
}

/** Follows the file's own cross-reference sections, newest first. */
export function readCrossReference(bytes: Uint8Array, origin: number) {
  const newest = newestSection(bytes);
  if (newest === undefined) throw new Malformed('There is no startxref');

  const flaws = new Map<number, Flaw>();
  const index: ObjectIndex = { locations: new Map(), trailer: new Map(), flaws };
  const seen = new Set<number>();
  for (let offset: number | undefined = newest; offset !== undefined;) {
    if (seen.has(offset)) throw new Malformed('The cross-reference sections form a loop');
    seen.add(offset);
    const parser: Parser = new Parser(bytes, origin + offset);
    const section = readSection(parser, origin);
    if (parser.flaw) flaws.set(origin + offset, parser.flaw);
    if (index.locations.size === 0) index.locations = section.locations;
    else addMissing(index.locations, section.locations);
    addMissing(index.trailer, section.trailer);
    checkObjectCount(index.locations.size);
    const previous = section.trailer.get('Prev');
    if (previous instanceof PdfRef) throw new Malformed('Prev is a reference');
    offset = numberOf(previous) || undefined;
  }
  const form = new Parser(bytes, origin + newest).sees('xref') ? 'table' : 'stream';
  const lastSection: LastSection = { form, offset: newest, origin };
  return { ...index, lastSection };
}

export function checkObjectCount(count: number): void {
  if (count > MAX_OBJECTS) throw new Refused('file_too_large', 'The file has too many objects');
}

function addMissing<Key, Value>(target: Map<Key, Value>, older: Map<Key, Value>): void {
  older.forEach((value, key) => {
    if (!target.has(key)) target.set(key, value);
  });
}

function readSection(parser: Parser, origin: number): ObjectIndex {
  if (!parser.takes('xref')) return readStream(parser, origin);

  const table = readTable(parser, origin);
  // Office's hybrid form lists as deleted the objects that only its stream can locate.
  const hybrid = numberOf(table.trailer.get('XRefStm'));
  if (hybrid !== undefined) {
    parser.position = origin + hybrid;
    readStream(parser, origin).locations.forEach((location, id) => {
      if (!table.locations.get(id)) table.locations.set(id, location);
    });
  }
  return table;
}

/** macOS lists unused objects as in use at offset 0. */
const locate = (origin: number, offset: number, generation: number): Location =>
  offset === 0 ? null : { position: origin + offset, generation };

function readTable(parser: Parser, origin: number): ObjectIndex {
  const locations = new Map<number, Location>();
  while (!parser.takes('trailer')) {
    const first = parser.unsigned();
    const count = parser.unsigned();
    if (first === undefined || count === undefined) throw new Malformed('A table has no heading');
    for (let id = first; id < first + count; id++) {
      parser.peek();
      const start = parser.position;
      const offset = parser.unsigned();
      const generation = parser.unsigned() ?? 0;
      const inUse = parser.takes('n');
      if (offset === undefined || !(inUse || parser.takes('f'))) {
        throw new Malformed('A cross-reference entry is unreadable');
      }
      if (!isWholeRow(parser, start)) parser.forgive('a misshapen entry');
      locations.set(id, inUse ? locate(origin, offset, generation) : null);
    }
  }
  const trailer = parser.value();
  if (!(trailer instanceof Map)) throw new Malformed('A trailer is unreadable');
  checkSize(parser, trailer);
  return { locations, trailer };
}

/** `0000000123 00000 n` and the end of the line, for readers that take rows by their length. */
const isWholeRow = ({ bytes, position }: Parser, start: number) =>
  position - start === 18 &&
  bytes[start + 10] === Byte.space &&
  bytes[start + 16] === Byte.space &&
  isDigit(bytes[start + 11]) &&
  isDigit(bytes[start + 15]) &&
  isWhiteSpace(bytes[position]);

function checkSize(parser: Parser, trailer: PdfDict): void {
  if (typeof trailer.get('Size') !== 'number') parser.forgive('no Size');
}

function readStream(parser: Parser, origin: number): ObjectIndex {
  const stream = parser.objectHeader() !== undefined && parser.objectBody(directOnly);
  if (!(stream instanceof PdfStream) || !stream.dict.has('W')) {
    throw new Malformed('There is no cross-reference section where the file says');
  }
  checkSize(parser, stream.dict);
  if (stream.dict.get('Type') !== 'XRef') parser.forgive('no Type');
  const numbers = (key: string) =>
    listOf(stream.dict.get(key) ?? null).map(value => numberOf(value) ?? 0);
  const [kindWidth = 0, placeWidth = 0, lastWidth = 0] = numbers('W');
  const rowLength = kindWidth + placeWidth + lastWidth;
  const ranges = stream.dict.has('Index') ? numbers('Index') : [0, ...numbers('Size')];
  const rows = decodeStream(stream, directOnly, MAX_UNPACKED_BYTES);
  const field = (start: number, width: number) => {
    let value = 0;
    for (let at = start; at < start + width; at++) value = value * 256 + (rows[at] ?? 0);
    return value;
  };

  const locations = new Map<number, Location>();
  for (let range = 0, at = 0; range < ranges.length; range += 2) {
    const [first = 0, count = 0] = ranges.slice(range, range + 2);
    if (placeWidth < 1 || kindWidth < 0 || lastWidth < 0 || at + count * rowLength > rows.length) {
      throw new Malformed('A cross-reference stream is shorter than it says');
    }
    checkObjectCount(locations.size + count);
    for (let id = first; id < first + count; id++, at += rowLength) {
      const kind = kindWidth === 0 ? 1 : field(at, kindWidth);
      const place = field(at + kindWidth, placeWidth);
      const generation = field(at + kindWidth + placeWidth, lastWidth);
      if (kind === 2) locations.set(id, { containerId: place });
      else locations.set(id, kind === 1 ? locate(origin, place, generation) : null);
    }
  }
  return { locations, trailer: stream.dict };
}
