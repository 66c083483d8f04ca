import { ApiError } from '../../platform/http/api-error';
import type { Services } from '../../platform/services';
import type { Document } from './document';
import { loadCurrent } from './expire-documents';
import { formerRevisionOf } from './long-term/upgrade';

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
  const former = await formerRevisionOf(services, id);
  return {
    current: hashAt(revision),
    /** The same file, but for the timestamps that an upgrade gave it. */
    former: former === revision - 1 ? hashAt(former) : undefined,
    all: rows.map(row => row.sha256)
  };
}

export function compareHash(
  { status }: Document,
  hashes: Awaited<ReturnType<typeof fileHashes>>,
  hash: string
) {
  if (hash === hashes.current) return 'same';
  if (hash === hashes.former) return status === 'completed' ? 'complete' : 'same';
  return hashes.all.includes(hash) ? 'earlier' : 'different';
}
