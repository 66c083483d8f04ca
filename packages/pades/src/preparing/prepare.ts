import type { Box } from '@esign/domain';
import { boxesOf, inherited, shownRects } from '../reading/annotations';
import { pageNumbered, readFlatPage } from '../reading/pages';
import { refusalFrom } from '../reading/refusal';
import { readUpload } from '../reading/upload';
import type { Upload } from '../reading/upload';
import { walkReferences } from '../reading/walk';
import { readState } from '../signing/state';
import type { SignableFile } from '../signing/state';
import type { PdfInspection, PdfPlan, PdfRefusal, PreparedPdf } from '../types';
import { addBlankPage } from './added-page';
import { checkSecurityStore } from './check-security-store';
import { checkSignatures } from './check-signatures';
import { drawQr } from './draw-qr';
import { flattenForm } from './form/flatten';
import { rewrite } from './rewrite';
import { tidyMetadata } from './tidy-metadata';
import { tidyPages } from './tidy-pages';

/** Far more objects than all of a document's signatures add. */
const IDS_WITHIN_REACH = 100_000;
const DRAWN_FROM = ['Type', 'Pages', 'OCProperties'];

/** An upload that has passed every check. */
export interface AcceptedPdf extends PdfInspection {
  /** Where it came with signature fields that nobody has signed. */
  emptyFields: Box[];
  /** Writes out the file as signers will see it, but for the QR: whole, or only what draws its pages. */
  shownBytes(part?: 'pages'): Uint8Array;
  /**
   * Makes the file that every signature is appended to, once. The plan of an unsigned upload may use
   * the page after the last, which is then added. `store` is given the file before it is hashed, so
   * that the two can overlap.
   */
  prepare(plan: PdfPlan, store?: (prepared: Uint8Array) => Promise<void>): Promise<PreparedPdf>;
}

/** Accepts and prepares in one step. `plan` is asked once the pages are known. */
export function preparePdf(
  bytes: Uint8Array,
  plan: (inspection: PdfInspection) => PdfPlan
): Promise<PreparedPdf | PdfRefusal> {
  return acceptPdf(bytes)
    .then(accepted => accepted.prepare(plan(accepted)))
    .catch(refusalFrom);
}

/** It and its methods throw what is wrong with a file, for `refusalFrom` to read. */
export async function acceptPdf(bytes: Uint8Array): Promise<AcceptedPdf> {
  const upload = readUpload(bytes);
  const { file, inspection } = upload;
  const { signed } = inspection;
  checkSignatures(file.bytes, upload.signatures);
  const emptyFields = findEmptyFields(upload);
  if (signed) checkSecurityStore(file);
  else {
    upload.pages = tidyPages(file, upload.pages);
    await flattenForm(file, upload.pages);
    tidyMetadata(file);
    // All it can hold by now is Adobe Reader's usage rights, which any change voids with a warning.
    file.catalog.delete('Perms');
    // Validation data for signatures that are gone.
    file.catalog.delete('DSS');
  }
  return {
    ...inspection,
    emptyFields,
    shownBytes(part) {
      const entries = [...file.catalog].filter(([key]) => !part || DRAWN_FROM.includes(key));
      return signed ? file.bytes : rewrite(file, new Map(entries)).bytes;
    },
    async prepare(plan, store) {
      const signable = (signed ? keep : writeAnew)(upload, plan);
      const [, revision] = await Promise.all([store?.(signable.file.bytes), readState(signable)]);
      return { ok: true, inspection, needsQrSeal: signed, ...revision };
    }
  };
}

/** In an unsigned file, a signature field's value is only a blank that was set aside. */
const findEmptyFields = ({ file, pages, inspection }: Upload) =>
  boxesOf(file, pages, page =>
    shownRects(
      file,
      page,
      field =>
        inherited(file, field, 'FT') === 'Sig' &&
        !(inspection.signed && inherited(file, field, 'V'))
    )
  );

function keep({ file, pages }: Upload, plan: PdfPlan): SignableFile {
  // A reference to a missing object must not come to mean one of ours.
  const outOfReach = file.nextId + IDS_WITHIN_REACH;
  walkReferences(file, [file.trailer], ({ id }) => {
    if (id < outOfReach) file.nextId = Math.max(file.nextId, id + 1);
  });
  const pageNumbers = [...plan.pages, plan.qr.box.page];
  return { file, pageNumbers, pageAt: number => pageNumbered(pages, number) };
}

function writeAnew({ file, pages, inspection }: Upload, plan: PdfPlan): SignableFile {
  const { box, url } = plan.qr;
  if (Math.max(box.page, ...plan.pages) > pages.length) {
    pages.push(addBlankPage(file, pageNumbered(inspection.pages, pages.length)));
  }
  drawQr(file, pageNumbered(pages, box.page), box, url);
  const written = rewrite(file);
  return {
    file: written,
    pageNumbers: plan.pages,
    pageAt: number => readFlatPage(written, number)
  };
}
