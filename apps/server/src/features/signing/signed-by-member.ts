import type { Member } from '../../platform/http/caller';
import { fieldOf } from '../documents/document';
import { loadDocuments } from '../documents/load-documents';
import type { Services } from '../../platform/services';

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
