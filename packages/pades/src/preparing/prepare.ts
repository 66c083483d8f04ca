import { pageNumbered, readFlatPage } from '../reading/pages';
import { refusalFrom } from '../reading/refusal';
import { readUpload } from '../reading/upload';
import type { Upload } from '../reading/upload';
import { walkReferences } from '../reading/walk';
import { readState } from '../signing/state';
import type { SignableFile } from '../signing/state';
import type { PdfInspection, PdfPlan, PdfRefusal, PreparedPdf } from '../types';
import { checkSignatures } from './check-signatures';
import { drawQr } from './draw-qr';
import { rewrite } from './rewrite';
import { tidyForm } from './tidy-form';
import { tidyMetadata } from './tidy-metadata';
import { tidyPages } from './tidy-pages';

/** Far more objects than all of a document's signatures add. */
const IDS_WITHIN_REACH = 100_000;

/**
 * Checks an upload and makes the file that every signature is appended to. `plan` is asked once
 * the pages are known. `store` is given the file before it is hashed, so that the two can overlap.
 * Whatever either throws passes through.
 */
export async function preparePdf(
  bytes: Uint8Array,
  plan: (inspection: PdfInspection) => PdfPlan,
  store?: (prepared: Uint8Array) => Promise<void>
): Promise<PreparedPdf | PdfRefusal> {
  try {
    const upload = readUpload(bytes);
    checkSignatures(upload.file.bytes, upload.signatures);
    const { inspection } = upload;
    const signable = (inspection.signed ? keep : writeAnew)(upload, plan(inspection));
    const [, revision] = await Promise.all([store?.(signable.file.bytes), readState(signable)]);
    return { ok: true, inspection, needsQrSeal: inspection.signed, ...revision };
  } catch (error) {
    return refusalFrom(error);
  }
}

function keep({ file, pages }: Upload, plan: PdfPlan): SignableFile {
  // A reference to a missing object must not come to mean one of ours.
  const outOfReach = file.nextId + IDS_WITHIN_REACH;
  walkReferences(file, [file.trailer], ({ id }) => {
    if (id < outOfReach) file.nextId = Math.max(file.nextId, id + 1);
  });
  const pageNumbers = [...plan.pages, plan.qr.box.page];
  return { file, pageNumbers, pageAt: number => pageNumbered(pages, number) };
}

function writeAnew({ file, pages }: Upload, plan: PdfPlan): SignableFile {
  const tidied = tidyPages(file, pages);
  tidyForm(file, tidied);
  tidyMetadata(file);
  // All it can hold by now is Adobe Reader's usage rights, which any change voids with a warning.
  file.catalog.delete('Perms');
  drawQr(file, pageNumbered(tidied, plan.qr.box.page), plan.qr);
  const written = rewrite(file);
  return {
    file: written,
    pageNumbers: plan.pages,
    pageAt: number => readFlatPage(written, number)
  };
}
