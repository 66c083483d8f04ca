import type { Box, PageSize } from '@esign/domain';
import {
  compareDocuments,
  fingerprintOf,
  pagePicture,
  pageText,
  Undrawable,
  withPdf,
  type Fingerprint,
  type Pdf,
  type PictureRequest
} from '@esign/pages';
import { deserialize, serialize } from 'node:v8';
import { withSoundFile, type PdfSource } from './pdf-source';

/** Always bytes, which are quick to pass between threads and easy to weigh in a cache. */
export interface Product {
  type: string;
  bytes: Uint8Array;
}

export type Outcome = Product | { failure: 'damaged' } | { failure: 'undrawable'; detail: string };

async function make(
  source: PdfSource,
  from: (pdf: Pdf) => Product | Promise<Product>
): Promise<Outcome> {
  try {
    return (await withSoundFile(source, file => withPdf(file, from))) ?? { failure: 'damaged' };
  } catch (error) {
    if (error instanceof Undrawable) return { failure: 'undrawable', detail: error.message };
    throw error;
  }
}

/** What runs off the request thread, reading and hashing the file included. */
export const pageTasks = {
  picture: (source: PdfSource, page: number, request: PictureRequest) =>
    make(source, pdf => pagePicture(pdf, page, request)),

  text: (source: PdfSource, page: number) =>
    make(source, pdf => ({
      type: 'text/plain',
      bytes: new TextEncoder().encode(pageText(pdf, page))
    })),

  fingerprint: (source: PdfSource, pages: PageSize[], qr: Box | null) =>
    make(source, pdf => ({
      type: 'application/octet-stream',
      bytes: serialize(fingerprintOf(pdf, pages, qr))
    })),

  compare: async (documents: { id: string; fingerprint?: Product }[]) =>
    compareDocuments(
      documents.map(({ id, fingerprint }) => ({
        id,
        fingerprint: fingerprint && (deserialize(fingerprint.bytes) as Fingerprint | undefined)
      }))
    )
};
export type PageTasks = typeof pageTasks;
