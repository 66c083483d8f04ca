import { acceptPdf } from '@esign/pades';
import { signatureBlockNames, withPdf } from '@esign/pages';
import { freeNow } from './free-now';
import { sha256Of } from './pdf-source';
import type { PageFacts } from './place';
import { writeThrough } from './write-through';

export interface UploadReading extends PageFacts {
  /** The `nameKey` of each name in the signature block. */
  blockNames: string[];
}

/** Checks an upload as Send will, reads it, and writes it to `target` as signers will see it. */
export async function readUpload(upload: Uint8Array, target: string) {
  const accepted = await acceptPdf(upload);
  const { pages, signed, takenAreas, emptyFields } = accepted;
  const shown = accepted.shownBytes();
  const blockNames = await withPdf(shown, pdf => signatureBlockNames(pdf, pages));
  const reading: UploadReading = { pages, signed, takenAreas, emptyFields, blockNames };

  const written = writeThrough(target, shown);
  const file = { sha256: sha256Of(shown), size: shown.length };
  await written;
  freeNow(upload, shown);
  return { ...file, reading };
}
