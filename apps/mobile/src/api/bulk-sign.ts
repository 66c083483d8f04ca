import { ERRORS, type BulkResult } from '@esign/domain';
import { api } from './client';
import { fetchDocument, isSignedByMe } from './documents';
import { ApiFailure } from './failure';

/** Whether the user's signature is on the document, or `null` when the server does not say. */
export function askIfSigned(documentId: string): Promise<boolean | null> {
  return fetchDocument(documentId).then(isSignedByMe, () => null);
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
    return Promise.all(
      documentIds.map(async documentId => {
        const ok = brokeDown && (await askIfSigned(documentId)) === true;
        return { documentId, ok, code, message, retryable };
      })
    );
  }
}
