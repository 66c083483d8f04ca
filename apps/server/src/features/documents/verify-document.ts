import { ApiError } from '../../platform/http/api-error';
import type { Services } from '../../platform/services';
import type { Document } from './document';
import { loadCurrent } from './expire-documents';

export async function documentByQr(services: Services, qrToken: string): Promise<Document> {
  const found = await services.db
    .selectFrom('documents')
    .select('id')
    .where('qrToken', '=', qrToken)
    .executeTakeFirst();
  if (!found) throw new ApiError('not_found');
  return loadCurrent(services, found.id);
}

/** The SHA-256 of the whole file after each step, oldest first. The last is the file as it stands. */
export async function fileHashes({ db }: Services, { id, revision }: Document): Promise<string[]> {
  const rows = await db
    .selectFrom('revisions')
    .select('sha256')
    .where('documentId', '=', id)
    .where('revision', '<=', revision)
    .orderBy('revision')
    .execute();
  return rows.map(row => row.sha256);
}

export function compareHash(hashes: string[], hash: string): 'same' | 'earlier' | 'different' {
  if (hash === hashes.at(-1)) return 'same';
  return hashes.includes(hash) ? 'earlier' : 'different';
}
