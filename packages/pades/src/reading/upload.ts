import { LIMITS } from '@esign/domain';
import { displayedSize } from '../geometry';
import type { PdfInspection } from '../types';
import { openPdf } from './open';
import { readPages } from './pages';
import type { Page } from './pages';
import type { PdfFile } from './pdf-file';
import { Refused } from './refusal';
import { readSignatures } from './signatures';
import type { Signature } from './signatures';
import { checkNothingDrawnIsLost, checkSignableAsItIs } from './soundness';

export interface Upload {
  file: PdfFile;
  pages: Page[];
  /** Ordered by how much of the file they cover, most first. */
  signatures: Signature[];
  inspection: PdfInspection;
}

/** The one verdict on a file, given alike on the phone and on the server. Throws a refusal. */
export function readUpload(bytes: Uint8Array): Upload {
  const file = openPdf(bytes);
  const pages = readPages(file, LIMITS.pages);
  const { signatures, takenAreas } = readSignatures(file, pages);
  checkNothingDrawnIsLost(file, pages);
  // Its pages are a placeholder, so signers would sign something other than what Adobe Reader shows.
  if (file.resolve(file.catalog.get('NeedsRendering')) === true && hasXfa(file)) {
    throw new Refused('pdf_dynamic_form', 'The catalog has NeedsRendering');
  }

  const [latest] = signatures;
  if (latest) {
    // Bytes put before the header after signing void the signatures for as long as they are there.
    const origin = file.lastSection?.origin;
    if (origin && !latest.coverage) return readUpload(bytes.subarray(origin));
    checkSignableAsItIs(file, pages, latest.coverage?.end ?? 0);
  }
  const sizes = pages.map(({ frame }) => displayedSize(frame));
  const inspection = { pages: sizes, signed: latest !== undefined, takenAreas };
  return { file, pages, signatures, inspection };
}

const hasXfa = (file: PdfFile) => file.dict(file.catalog.get('AcroForm'))?.has('XFA');
