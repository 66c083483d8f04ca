import { ERRORS, type BulkResult, type SignedByMe } from '@esign/domain';
import { api } from './client';
import { ApiFailure } from './failure';

/**
 * Those of these documents that bear the user's signature, or `null` when the server does not say.
 * Not from their details, since fetching one tells its timeline that the user has read it.
 */
export function askWhichSigned(documentIds: string[]): Promise<string[] | null> {
  return api
    .get<SignedByMe>('/documents/signed-by-me', { params: { ids: documentIds.join() } })
    .then(
      answer => answer.documentIds,
      () => null
    );
}

/** One result per document, also when the whole call is refused, or `null` when no answer came. */
export async function signInBulk(
  documentIds: string[],
  proof: string
): Promise<BulkResult[] | null> {
  try {
    const path = '/documents/bulk-sign';
    return (await api.post<{ results: BulkResult[] }>(path, { documentIds, proof })).results;
  } catch (error) {
    if (!(error instanceof ApiFailure)) throw error;
    const { code, message, status = 0 } = error;
    if (!code) return null;
    // A server that broke down may have signed some of them first.
    const brokeDown = status >= 500;
    const retryable = brokeDown || (code in ERRORS && ERRORS[code].retryable === true);
    const signed = brokeDown ? await askWhichSigned(documentIds) : null;
    return documentIds.map(documentId => ({
      documentId,
      ok: signed?.includes(documentId) ?? false,
      code,
      message,
      retryable
    }));
  }
}
