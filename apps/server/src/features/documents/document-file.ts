import { foldForSearch, pdfFileName } from '@esign/domain';
import contentDisposition from 'content-disposition';
import { Readable } from 'node:stream';
import { ApiError } from '../../platform/http/api-error';
import type { Services } from '../../platform/services';
import type { Document } from './document';
import { streamPdf } from './stored-pdf';

export function pdfHeaders(title: string, size: number, type: string, suffix?: string) {
  const name = pdfFileName(title, suffix);
  const fallback = /^[ -~]+$/.test(name) ? name : foldForSearch(name).replace(/[^\w .-]/g, '_');
  return {
    'Content-Type': 'application/pdf',
    'Content-Length': String(size),
    'Content-Disposition': contentDisposition(name, { type, fallback }),
    'Cache-Control': 'no-store'
  };
}

async function pdfResponse(services: Services, document: Document, type: string, suffix?: string) {
  const { stream, size } = await streamPdf(services, document);
  // The default mark counts thousands of chunks, and so a slow download would buffer the whole file.
  const body = Readable.toWeb(stream, { strategy: { highWaterMark: 2 } });
  return new Response(body as ReadableStream, {
    headers: pdfHeaders(document.title, size, type, suffix)
  });
}

export const currentFileResponse = (services: Services, document: Document) =>
  pdfResponse(services, document, 'inline');

export function signedCopyResponse(services: Services, document: Document) {
  if (document.status !== 'completed') throw new ApiError('document_not_completed');
  return pdfResponse(services, document, 'attachment', ' (signed)');
}
