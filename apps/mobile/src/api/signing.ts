import type { BulkResult, DocumentDetail, SettleSigningRequest, SignedByMe } from '@esign/domain';
import { randomUUID } from '@/device/random';
import { api } from './client';
import { adoptDocument, refreshDocuments } from './documents';
import { isUnsettled } from './failure';
import { companyKey } from './queries';
import { queryClient } from './query-client';

const SETTLE_AGAIN_MS = 1000;

/** One request to sign, under a name by which the server can be told to end it. */
export type Attempt = SettleSigningRequest;

export const attemptOn = (documentIds: string[]): Attempt => ({
  attemptId: randomUUID(),
  documentIds
});

export function signDocument(id: string, { attemptId }: Attempt, proof: string) {
  return (
    api
      .post<DocumentDetail>(
        `/documents/${encodeURIComponent(id)}/sign`,
        { attemptId, proof },
        { idempotent: true }
      )
      .then(adoptDocument)
      // A refusal too, since it means that the document is not as the screen shows it.
      .finally(() => void refreshDocuments())
  );
}

export async function signInBulk(attempt: Attempt, proof: string, signal: AbortSignal) {
  const { results } = await api
    .post<{ results: BulkResult[] }>(
      '/documents/bulk-sign',
      { ...attempt, proof },
      { signal, idempotent: true }
    )
    .finally(() => void refreshDocuments());
  return results;
}

/** Those that are signed so far. It says nothing about the others. */
export async function signedSoFar({ documentIds }: Attempt) {
  const params = { ids: documentIds.join() };
  return (await api.get<SignedByMe>('/documents/signed-by-me', { params })).documentIds;
}

/**
 * Ends an attempt, so that it can sign nothing more, and answers with what is signed. It asks until
 * the server can be reached, whether or not the screen is still there, and calls `onDelay` meanwhile.
 */
export async function settle(attempt: Attempt, onDelay?: () => void) {
  const { documentIds } = await queryClient.fetchQuery({
    queryKey: companyKey('settlement', attempt.attemptId),
    queryFn: () => api.post<SignedByMe>('/documents/settle-signing', attempt),
    networkMode: 'offlineFirst',
    retry(_, error) {
      onDelay?.();
      return isUnsettled(error);
    },
    retryDelay: failures => SETTLE_AGAIN_MS * Math.min(failures, 10),
    gcTime: 0
  });
  void refreshDocuments();
  return documentIds;
}
