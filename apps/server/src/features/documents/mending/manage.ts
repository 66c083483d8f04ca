import type { Member } from '../../../platform/http/caller';
import type { Services } from '../../../platform/services';
import { transact, type Tx } from '../../../platform/storage/transaction';
import { managedBy } from '../access';
import { actorOf, type Actor } from '../audit';
import type { Document } from '../document';
import { lockDocument } from '../load-documents';

/** Acts on a locked document as its sender, or as the admin who stands in. `by` is for the event. */
export function manage(
  services: Services,
  member: Member,
  id: string,
  act: (tx: Tx, document: Document, by: Actor & { at: string }) => Promise<Document>
): Promise<Document> {
  return transact(services, async tx => {
    const document = managedBy(member, await lockDocument(tx, id));
    return act(tx, document, { ...actorOf(member), at: tx.clock.now().toISOString() });
  });
}
