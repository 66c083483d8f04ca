import type { PdfErrorCode } from '@esign/domain';
import { Malformed } from '../syntax/malformed';
import type { PdfRefusal } from '../types';

export class Refused extends Error {
  constructor(
    readonly code: PdfErrorCode,
    detail: string
  ) {
    super(detail);
  }
}

/** Turns what is wrong with a file into a value. Any other error is a fault, and is thrown on. */
export function refusalFrom(error: unknown): PdfRefusal {
  if (error instanceof Refused) return { ok: false, code: error.code, detail: error.message };
  if (error instanceof Malformed) return { ok: false, code: 'pdf_damaged', detail: error.message };
  throw error;
}
