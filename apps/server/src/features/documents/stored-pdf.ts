import { createHash } from 'node:crypto';
import { Readable } from 'node:stream';
import { ApiError } from '../../platform/http/api-error';
import type { Services } from '../../platform/services';
import { ignoreMissing } from '../../platform/storage/error-code';

/** A document's file at one revision. */
export interface PdfVersion {
  id: string;
  revision: number;
}

type Storage = Pick<Services, 'db' | 'files'>;
type StoredPdf = Awaited<ReturnType<typeof locatePdf>>;

/** Where the prepared upload lies, what each signature appended, and what the whole must be. */
export async function locatePdf({ db }: Storage, { id, revision }: PdfVersion) {
  const rows = await db
    .selectFrom('revisions')
    .innerJoin('documentFiles', 'documentFiles.documentId', 'revisions.documentId')
    .select(['fileKey', 'bytes', 'size', 'sha256'])
    .where('revisions.documentId', '=', id)
    .where('revision', '<=', revision)
    .orderBy('revision')
    .execute();
  const last = rows.at(-1);
  if (!last) throw new ApiError('not_found');
  const { fileKey, size, sha256 } = last;
  return { fileKey, size, sha256, appended: Buffer.concat(rows.map(row => row.bytes)) };
}

async function* chunksOf({ files }: Storage, pdf: StoredPdf): AsyncGenerator<Buffer> {
  yield* await files.stream(pdf.fileKey);
  yield pdf.appended;
}

export async function matchesItsHash(
  storage: Storage,
  pdf: StoredPdf,
  onChunk?: (chunk: Buffer) => void
): Promise<boolean> {
  async function digest() {
    const hash = createHash('sha256');
    for await (const chunk of chunksOf(storage, pdf)) {
      hash.update(chunk);
      onChunk?.(chunk);
    }
    return hash.digest('hex');
  }
  return (await digest().catch(ignoreMissing)) === pdf.sha256;
}

export function damaged({ log }: Services, documentId: string, fileKey: string): ApiError {
  log.error({ documentId, fileKey }, 'a stored file is damaged or missing; run "esign check"');
  return new ApiError('stored_file_damaged');
}

async function soundPdf(
  services: Services,
  version: PdfVersion,
  onChunk?: (chunk: Buffer) => void
) {
  const pdf = await locatePdf(services, version);
  if (await matchesItsHash(services, pdf, onChunk)) return pdf;
  throw damaged(services, version.id, pdf.fileKey);
}

/** The whole file, once it has matched its hash. */
export async function readPdf(services: Services, version: PdfVersion): Promise<Buffer> {
  const chunks: Buffer[] = [];
  await soundPdf(services, version, chunk => chunks.push(chunk));
  return Buffer.concat(chunks);
}

/** Reads the file twice, so that damage is known before the first byte and no download holds it all. */
export async function streamPdf(services: Services, version: PdfVersion) {
  const pdf = await soundPdf(services, version);
  return { stream: Readable.from(chunksOf(services, pdf), { objectMode: false }), size: pdf.size };
}

/**
 * By document, the refusal for each whose file is missing or has the wrong size. No file is read: a
 * signature is made over the hash that was kept at send, so it holds once a file is put back.
 */
export async function findLostFiles(services: Services, ids: string[]) {
  const refusals = new Map<string, ApiError>();
  if (ids.length === 0) return refusals;
  const rows = await services.db
    .selectFrom('revisions')
    .innerJoin('documentFiles', 'documentFiles.documentId', 'revisions.documentId')
    .select(['revisions.documentId', 'fileKey', 'size'])
    .where('revisions.documentId', 'in', ids)
    .where('revision', '=', 0)
    .execute();
  await Promise.all(
    rows.map(async ({ documentId, fileKey, size }) => {
      if ((await services.files.size(fileKey)) === size) return;
      refusals.set(documentId, damaged(services, documentId, fileKey));
    })
  );
  return refusals;
}
