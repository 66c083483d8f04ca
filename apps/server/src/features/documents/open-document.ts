import type { Member } from '../../platform/http/caller';
import type { Services } from '../../platform/services';
import { visibleTo } from './access';
import { actorOf, recordView } from './audit';
import { fieldOf, type Document } from './document';
import { loadCurrent } from './expire-documents';

/** A document for a member to read. The timeline notes that, unless they only sent it. */
export async function openDocument(
  services: Services,
  member: Member,
  id: string
): Promise<Document> {
  const document = visibleTo(member, await loadCurrent(services, id));
  if (document.senderId !== member.userId || fieldOf(document, member)) {
    await recordView(services, id, actorOf(member));
  }
  return document;
}
