import { ApiError } from '../../platform/http/api-error';
import type { Services } from '../../platform/services';
import { sealPdf } from '../certificates/seal-pdf';
import type { Document } from '../documents/document';
import { pdfHeaders } from '../documents/document-file';
import { upgradedDocument } from '../documents/long-term/upgrade';
import { composeSheet } from './compose-sheet';
import { drawSheet } from './draw-sheet';
import { gatherEvidence } from './gather-evidence';

/** The sheet is made when asked for, so that its timeline is whole. The caller has checked who asks. */
export async function evidenceResponse(services: Services, document: Document): Promise<Response> {
  if (document.status !== 'completed') throw new ApiError('document_not_completed');
  const evidence = await gatherEvidence(services, await upgradedDocument(services, document));
  const sheet = await sealPdf(services, await drawSheet(composeSheet(evidence)));
  return new Response(new Uint8Array(sheet), {
    headers: pdfHeaders(document.title, sheet.length, 'attachment', ' (evidence)')
  });
}
