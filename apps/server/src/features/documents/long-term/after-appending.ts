import type { PdfAuthority, Revision } from '@esign/pades';
import { advance, type Document } from '../document';

/**
 * The document and its new revision, once a signature or stamp is in. The one that completes it
 * brings the archive timestamp along, so that no document is ever completed without.
 */
export async function afterAppending(
  document: Document,
  revision: Revision,
  at: string,
  authority: PdfAuthority
): Promise<{ after: Document; appended: Revision }> {
  const after = advance({ ...document, revision: document.revision + 1 }, at);
  if (after.status !== 'completed') return { after, appended: revision };
  const { appendArchiveTimestamp, joinRevisions } = await import('@esign/pades');
  const archived = await appendArchiveTimestamp(revision.state, authority);
  return { after, appended: joinRevisions(revision, archived) };
}
