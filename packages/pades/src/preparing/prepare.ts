import { openPdf } from '../reading/open';
import { refusalFrom } from '../reading/refusal';
import { readUpload } from '../reading/upload';
import type { Upload } from '../reading/upload';
import { pageNumbered, readState } from '../signing/state';
import type { PdfInspection, PdfPlan, PdfRefusal, PreparedPdf } from '../types';
import { drawQr } from './draw-qr';
import { rewrite } from './rewrite';
import { tidyForm } from './tidy-form';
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
    const { file, needsQrSeal } = inspection.signed
      ? { file: upload.file, needsQrSeal: true }
      : rewriteWithQr(upload, qr);
    const revision = await readState(file, needsQrSeal ? [...pages, qr.box.page] : pages);
    return { ok: true, inspection, needsQrSeal, ...revision };
  } catch (error) {
    return refusalFrom(error);
  }
}

function rewriteWithQr({ file, pages }: Upload, qr: PdfPlan['qr']) {
  const tidied = tidyPages(file, pages);
  tidyForm(file, tidied);
  // All it can hold by now is Adobe Reader's usage rights, which any change voids with a warning.
  file.catalog.delete('Perms');
  const drawn = drawQr(file, pageNumbered(tidied, qr.box.page), qr);
  return { file: openPdf(rewrite(file)), needsQrSeal: !drawn };
}
