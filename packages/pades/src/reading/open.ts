import { indexOfWord, lastIndexOfWord } from '../syntax/bytes';
import { Lexer } from '../syntax/lexer';
import { Malformed, unlessMalformed } from '../syntax/malformed';
import { readCrossReference } from './cross-reference';
import type { ObjectIndex } from './cross-reference';
import { PdfFile } from './pdf-file';
import { Refused } from './refusal';
import { findObjectHeader, scanObjects } from './scan';

const HEADER_SEARCH_LENGTH = 4096;

export function findHeader(bytes: Uint8Array): number {
  return indexOfWord(bytes.subarray(0, HEADER_SEARCH_LENGTH), '%PDF-');
}

/** Opens a file through its own tables or, where those are wrong, by finding its objects anew. */
export function openPdf(bytes: Uint8Array): PdfFile {
  const header = findHeader(bytes);
  if (header < 0 || (header > 0 && findObjectHeader(bytes, header) < 0)) {
    throw new Refused('not_a_pdf', 'There is no PDF header followed by objects');
  }
  const file = openByTables(bytes, header) ?? new PdfFile(bytes, scanObjects(bytes));
  if (file.trailer.get('Encrypt')) throw new Refused('pdf_encrypted', 'The trailer has Encrypt');
  if (isCutShort(bytes)) throw new Malformed('The file is cut short');
  return file;
}

function openByTables(bytes: Uint8Array, header: number): PdfFile | undefined {
  // The last revision has lost its startxref, and the one before it would open without it.
  if (hasObjectsAfter(bytes, 'startxref')) return undefined;
  // With bytes before the header, offsets count from the header in some files and from 0 in others.
  const tables =
    unlessMalformed(() => readCrossReference(bytes, header)) ??
    (header > 0 ? unlessMalformed(() => readCrossReference(bytes, 0)) : undefined);
  if (!tables) return undefined;

  const misplaced = misplacedIds(bytes, tables);
  const found = misplaced.length > 0 ? scanObjects(bytes).locations : undefined;
  // An entry for an object that is nowhere in the file is untidy, but misleads no reader.
  if (found && misplaced.some(id => found.has(id))) {
    for (const id of misplaced) tables.locations.delete(id);
    tables.locations.forEach((location, id) => location && found.set(id, location));
    return new PdfFile(bytes, { locations: found, trailer: tables.trailer });
  }
  const file = new PdfFile(bytes, tables, tables.lastSection);
  return file.trailer.get('Encrypt') || file.catalog.has('Pages') ? file : undefined;
}

function misplacedIds(bytes: Uint8Array, { locations }: ObjectIndex): number[] {
  const ids: number[] = [];
  const lexer = new Lexer(bytes);
  locations.forEach((location, id) => {
    if (!location || !('position' in location)) return;
    lexer.position = location.position;
    if (lexer.objectHeader()?.id !== id) ids.push(id);
  });
  return ids;
}

/** Objects after the last trailer are the start of a revision whose end never arrived. */
function isCutShort(bytes: Uint8Array): boolean {
  return ['%%EOF', 'startxref', 'trailer'].every(ending => hasObjectsAfter(bytes, ending));
}

/** True too of a file that does not have the word at all. */
function hasObjectsAfter(bytes: Uint8Array, word: string): boolean {
  const position = lastIndexOfWord(bytes, word);
  return position < 0 || findObjectHeader(bytes, position) >= 0;
}
