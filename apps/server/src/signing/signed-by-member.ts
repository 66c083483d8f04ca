import type { Member } from '../accounts/caller';
import { fieldOf } from '../documents/document';
import { loadDocuments } from '../documents/load-documents';
import type { Services } from '../services';

/** Those of the documents that the member has signed. Unlike opening each, it records no view. */
export async function signedByMember(services: Services, member: Member, ids: string[]) {
  const documents = await loadDocuments(services, ids);
  return ids.filter(id => {
    const document = documents.get(id);
    return (
      document?.companyId === member.companyId && fieldOf(document, member)?.state === 'signed'
    );
  });
}
