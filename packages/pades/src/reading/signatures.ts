import { Byte } from '../syntax/lexer';
import { Malformed } from '../syntax/malformed';
import { PdfString } from '../syntax/objects';
import type { PdfDict, PdfValue } from '../syntax/objects';
import { boxesOf, dictsIn, inherited, shownRects } from './annotations';
import type { Page } from './pages';
import type { PdfFile } from './pdf-file';
import { Refused } from './refusal';

/** A page's list of the places where we drew a QR, so that a second sending keeps clear of them. */
export const QR_RECTS_KEY = 'XXeSignQrRects';

/** A signature covers the file from its start to `end`, but for the gap that holds its value. */
export interface Coverage {
  gapStart: number;
  gapEnd: number;
  end: number;
}

export interface Signature {
  /** The name of its format. */
  subFilter: PdfValue;
  value: PdfString;
  /** Absent when the file was saved anew after signing, which leaves the signature void. */
  coverage: Coverage | undefined;
}

/** Finds the signatures a file has, and refuses it if one of them forbids adding another. */
export function readSignatures(file: PdfFile, pages: Page[]) {
  if (file.dict(file.dict(file.catalog.get('Perms'))?.get('DocMDP'))) {
    throw new Refused('pdf_certified', 'The catalog has DocMDP');
  }
  const found = new Map<PdfDict, Signature | undefined>();
  const isSigned = (field: PdfDict) => {
    const signature = file.dict(inherited(file, field, 'V'));
    if (!signature || !looksLikeSignature(signature)) return false;
    if (!found.has(signature)) found.set(signature, readSignature(file, signature));
    if (found.get(signature)) refuseIfLocking(file, field, signature);
    return found.get(signature) !== undefined;
  };

  const fields = new Set(dictsIn(file, file.dict(file.catalog.get('AcroForm'))?.get('Fields')));
  for (const field of fields) {
    isSigned(field);
    for (const kid of dictsIn(file, field.get('Kids'))) fields.add(kid);
  }

  const takenAreas = boxesOf(file, pages, page => [
    ...shownRects(file, page, isSigned),
    ...file.array(page.get(QR_RECTS_KEY))
  ]);
  const signatures = [...found.values()].filter(signature => signature !== undefined);
  signatures.sort((one, other) => (other.coverage?.end ?? 0) - (one.coverage?.end ?? 0));
  return { signatures, takenAreas };
}

const looksLikeSignature = (dict: PdfDict) =>
  dict.has('ByteRange') || (dict.has('SubFilter') && dict.has('Contents'));

/** Gives nothing for a blank, which a program set aside for a signature that never came. */
function readSignature(file: PdfFile, dict: PdfDict): Signature | undefined {
  const value = file.resolve(dict.get('Contents'));
  if (value instanceof PdfString && /^[<(][0\0]*[>)]$/.test(value.spelling)) return undefined;
  const range = file.array(dict.get('ByteRange'));
  if (!(value instanceof PdfString) || range.length === 0) {
    throw new Malformed('A signature has no Contents or no ByteRange');
  }
  const [start, gapStart = 0, gapEnd = 0, rest = 0] = range.map(item => file.number(item));
  const isInPlace =
    range.length === 4 &&
    start === 0 &&
    file.bytes[gapStart] === Byte.less &&
    file.bytes.indexOf(Byte.greater, gapStart) === gapEnd - 1;
  const coverage = isInPlace ? { gapStart, gapEnd, end: gapEnd + rest } : undefined;
  return { subFilter: file.resolve(dict.get('SubFilter')), value, coverage };
}

function refuseIfLocking(file: PdfFile, field: PdfDict, signature: PdfDict): void {
  const locks = [file.dict(field.get('Lock'))];
  for (const reference of dictsIn(file, signature.get('Reference'))) {
    const method = file.resolve(reference.get('TransformMethod'));
    if (method === 'DocMDP') throw new Refused('pdf_certified', 'A signature has DocMDP');
    if (method === 'FieldMDP') locks.push(file.dict(reference.get('TransformParams')));
  }
  // A lock on named fields leaves room for new ones. Any other covers those too.
  for (const lock of locks) {
    const action = file.resolve(lock?.get('Action'));
    if (lock?.has('P') || action === 'All' || action === 'Exclude') {
      throw new Refused('pdf_certified', 'A signature locks the document');
    }
  }
}
