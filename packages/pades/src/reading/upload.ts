import { LIMITS } from '@esign/domain';
import { displayedSize } from '../geometry';
import { Malformed } from '../syntax/malformed';
import { PdfRef, PdfStream } from '../syntax/objects';
import type { PdfValue } from '../syntax/objects';
import type { PdfInspection } from '../types';
import { openPdf } from './open';
import { readPages } from './pages';
import type { Page } from './pages';
import type { PdfFile } from './pdf-file';
import { Refused } from './refusal';
import { readSignatures } from './signatures';

/** Acrobat's limit is 8,388,607. This leaves room for the signatures to come. */
const HIGHEST_ID = 8_000_000;

export interface Upload {
  file: PdfFile;
  pages: Page[];
  inspection: PdfInspection;
}

/** The one verdict on a file, given alike on the phone and on the server. Throws a refusal. */
export function readUpload(bytes: Uint8Array): Upload {
  if (bytes.length > LIMITS.pdfBytes) throw new Refused('file_too_large', `${bytes.length} bytes`);
  const file = openPdf(bytes);
  const pages = readPages(file, LIMITS.pages);
  const { signed, takenAreas } = readSignatures(file, pages);
  checkNothingDrawnIsLost(file, pages);
  // Its pages are a placeholder, so signers would sign something other than what Adobe Reader shows.
  if (file.resolve(file.catalog.get('NeedsRendering')) === true && hasXfa(file)) {
    throw new Refused('pdf_dynamic_form', 'The catalog has NeedsRendering');
  }

  const canAppend =
    file.lastSection &&
    file.nextId < HIGHEST_ID &&
    file.trailer.get('Root') instanceof PdfRef &&
    pages.every(({ ref }) => ref);
  if (signed && !canAppend) throw new Malformed('Repairing the file would break its signatures');

  const sizes = pages.map(({ frame }) => displayedSize(frame));
  return { file, pages, inspection: { pages: sizes, signed, takenAreas } };
}

const hasXfa = (file: PdfFile) => file.dict(file.catalog.get('AcroForm'))?.has('XFA');

/** A viewer would show such a page with a part missing, and say nothing. */
function checkNothingDrawnIsLost(file: PdfFile, pages: Page[]): void {
  const seen = new Set<number>();
  const waiting: (PdfValue | undefined)[] = [];
  const wait = (value: PdfValue | undefined) => typeof value === 'object' && waiting.push(value);
  for (const { dict, attributes } of pages) {
    wait(dict.get('Contents'));
    wait(attributes.get('Resources'));
  }
  for (const value of waiting) {
    if (value instanceof PdfRef && !seen.has(value.id)) {
      seen.add(value.id);
      if (file.isLost(value)) throw new Malformed(`Object ${value.id} of a page is unreadable`);
      wait(file.resolve(value));
    } else if (value instanceof PdfStream) {
      value.dict.forEach((item, key) => key !== 'Length' && wait(item));
    } else if (value instanceof Map || Array.isArray(value)) {
      value.forEach(wait);
    }
  }
}
