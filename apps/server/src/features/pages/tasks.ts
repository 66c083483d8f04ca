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
import { createHash } from 'node:crypto';
import { open } from 'node:fs/promises';
import { deserialize, serialize } from 'node:v8';
import { ignoreMissing } from '../../platform/storage/error-code';

/** A file on the disk and the bytes that follow it, with the size and hash of both together. */
export interface PdfSource {
  path: string;
  appended: Uint8Array;
  size: number;
  sha256: string;
}

/** Always bytes, which are quick to pass between threads and easy to weigh in a cache. */
export interface Product {
  type: string;
  bytes: Uint8Array;
}

export type Outcome = Product | { failure: 'damaged' } | { failure: 'undrawable'; detail: string };

/** Whoever asks for one page soon asks for the next. */
let lastRead: { version: string; bytes: Uint8Array } | undefined;

async function readIfSound({ path, appended, size, sha256 }: PdfSource) {
  const file = await open(path).catch(ignoreMissing);
  if (!file) return undefined;
  try {
    const { size: stored, mtimeMs } = await file.stat();
    const version = `${sha256} ${mtimeMs}`;
    if (stored + appended.length !== size) return undefined;
    if (lastRead?.version === version) return lastRead.bytes;

    const bytes = new Uint8Array(size);
    await file.read(bytes, 0, stored, 0);
    bytes.set(appended, stored);
    if (createHash('sha256').update(bytes).digest('hex') !== sha256) return undefined;
    lastRead = { version, bytes };
    return bytes;
  } finally {
    await file.close();
  }
}

async function make(
  source: PdfSource,
  from: (pdf: Pdf) => Product | Promise<Product>
): Promise<Outcome> {
  const bytes = await readIfSound(source);
  if (!bytes) return { failure: 'damaged' };
  try {
    return await withPdf(bytes, from);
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
