import { openPdf } from '../reading/open';
import { refusalFrom } from '../reading/refusal';
import { readUpload } from '../reading/upload';
import type { Upload } from '../reading/upload';
import { pageNumbered, readState } from '../signing/state';
import type { PdfInspection, PdfPlan, PdfRefusal, PreparedPdf } from '../types';
import { drawQr } from './draw-qr';
import { rewrite } from './rewrite';
import { tidyForm } from './tidy-form';
import { tidyMetadata } from './tidy-metadata';
import { tidyPages } from './tidy-pages';

/**
 * Checks an upload and makes the file that every signature is appended to. `plan` is asked once
 * the pages are known, and whatever it throws passes through.
 */
export async function preparePdf(
  bytes: Uint8Array,
  plan: (inspection: PdfInspection) => PdfPlan
): Promise<PreparedPdf | PdfRefusal> {
  try {
    const upload = readUpload(bytes);
    const { inspection } = upload;
    const { qr, pages } = plan(inspection);
    const revision = inspection.signed
      ? await readState(upload.file, [...pages, qr.box.page])
      : await readState(openPdf(rewriteWithQr(upload, qr)), pages);
    return { ok: true, inspection, needsQrSeal: inspection.signed, ...revision };
  } catch (error) {
    return refusalFrom(error);
  }
}

function rewriteWithQr({ file, pages }: Upload, qr: PdfPlan['qr']): Uint8Array {
  const tidied = tidyPages(file, pages);
  tidyForm(file, tidied);
  tidyMetadata(file);
  // All it can hold by now is Adobe Reader's usage rights, which any change voids with a warning.
  file.catalog.delete('Perms');
  drawQr(file, pageNumbered(tidied, qr.box.page), qr);
  return rewrite(file);
}
