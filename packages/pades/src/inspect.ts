// This entry also runs on the phone and in the browser, so it may import nothing of Node's.
import { LIMITS } from '@esign/domain';
import { refusalFrom } from './reading/refusal';
import { readUpload } from './reading/upload';
import type { PdfInspection, PdfRefusal } from './types';

export type { PdfInspection, PdfRefusal } from './types';

/** Says whether a file can be sent for signing and, if so, what its pages are like. */
export function inspectPdf(bytes: Uint8Array): ({ ok: true } & PdfInspection) | PdfRefusal {
  if (bytes.length > LIMITS.pdfBytes)
    return { ok: false, code: 'file_too_large', detail: `${bytes.length} bytes` };
  try {
    return { ok: true, ...readUpload(bytes).inspection };
  } catch (error) {
    return refusalFrom(error);
  }
}
