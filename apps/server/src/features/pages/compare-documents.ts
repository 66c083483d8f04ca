import type { Comparison } from '@esign/domain';
import { SECOND } from '../../platform/clock';
import { ApiError } from '../../platform/http/api-error';
import type { Member } from '../../platform/http/caller';
import type { Services } from '../../platform/services';
import { maySee } from '../documents/access';
import type { Document } from '../documents/document';
import { loadDocuments } from '../documents/load-documents';
import { qrBoxOf } from '../documents/sending/qr-box';
import { pagedDocument, productOf } from './paged-file';
import type { Product } from './tasks';

/** No document is begun after this. With a task's own limit, it is less than the app waits. */
const TIME_TO_BEGIN = 8 * SECOND;
const QUICK_TO_DRAW = { bytes: 512 * 1024, pages: 10 };

/** Whatever cannot be compared, for any reason, is answered as one to read in full. */
export async function compareDocuments(
  services: Services,
  member: Member,
  ids: string[]
): Promise<Comparison[]> {
  const deadline = performance.now() + TIME_TO_BEGIN;
  const unique = [...new Set(ids)];
  const loaded = await loadDocuments(services, unique);
  const waiting: Awaited<ReturnType<typeof asSent>>[] = [];
  for (const document of unique.map(id => loaded.get(id))) {
    if (document && maySee(member, document)) waiting.push(await asSent(services, document));
  }

  const fingerprints = new Map<string, Product | undefined>();
  const drawInTurn = async (documents: typeof waiting) => {
    for (const { id, fingerprint } of documents) {
      if (fingerprints.has(id) || performance.now() > deadline) continue;
      fingerprints.set(id, undefined);
      fingerprints.set(id, await fingerprint().catch(ignoreRefusal));
    }
  };
  // Slow documents take one thread only, which leaves the other to people who are reading.
  await Promise.all([drawInTurn(waiting), drawInTurn(waiting.filter(each => each.isQuick))]);

  const { compare } = services.pageDrawing.tasks;
  const compared = await compare(
    unique.map(id => ({ id, fingerprint: fingerprints.get(id) }))
  ).catch(ignoreRefusal);
  return ids.map(
    id =>
      compared?.find(each => each.documentId === id) ?? {
        documentId: id,
        referenceId: null,
        readInFull: 'not_compared',
        differences: []
      }
  );
}

/** Revision 0 has none of our signatures or stamps on it. */
async function asSent(services: Services, document: Document) {
  const file = await pagedDocument(services, { id: document.id, revision: 0 });
  return {
    id: document.id,
    isQuick: file.source.size <= QUICK_TO_DRAW.bytes && file.pages.length <= QUICK_TO_DRAW.pages,
    async fingerprint() {
      const qr = await qrBoxOf(services, document);
      return productOf(services, file, ['fingerprint', qr], (tasks, source) =>
        tasks.fingerprint(source, file.pages, qr)
      );
    }
  };
}

/** A busy server is no reason to read fifty documents: the caller waits and asks again. */
function ignoreRefusal(error: unknown): undefined {
  if (!(error instanceof ApiError) || error.code === 'server_busy') throw error;
}
