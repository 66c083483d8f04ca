import { ApiError } from '../../platform/http/api-error';
import type { Services } from '../../platform/services';
import type { Document } from './document';
import { loadCurrent } from './expire-documents';
import { formerlyCompleteRevision } from './long-term/upgrade';

export async function documentByQr(services: Services, qrToken: string): Promise<Document> {
  const found = await services.db
    .selectFrom('documents')
    .select('id')
    .where('qrToken', '=', qrToken)
    .executeTakeFirst();
  if (!found) throw new ApiError('not_found');
  return loadCurrent(services, found.id);
}

/** The SHA-256 of each file that has ever been this document. */
export async function fileHashes(services: Services, { id, revision }: Document) {
  const rows = await services.db
    .selectFrom('revisions')
    .select(['revision', 'sha256'])
    .where('documentId', '=', id)
    .where('revision', '<=', revision)
    .execute();
  const hashAt = (wanted?: number) => rows.find(row => row.revision === wanted)?.sha256;
  return {
    current: hashAt(revision),
    formerlyComplete: hashAt(await formerlyCompleteRevision(services, id)),
    all: rows.map(row => row.sha256)
  };
}

export function compareHash(hashes: Awaited<ReturnType<typeof fileHashes>>, hash: string) {
  if (hash === hashes.current) return 'same';
  if (hash === hashes.formerlyComplete) return 'complete';
  return hashes.all.includes(hash) ? 'earlier' : 'different';
}
