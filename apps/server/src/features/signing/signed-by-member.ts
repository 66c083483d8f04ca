import type { Member } from '../../platform/http/caller';
import type { Services } from '../../platform/services';

/** Those of the documents that the member has signed. Unlike opening each, it records no view. */
export async function signedByMember({ db }: Services, member: Member, ids: string[]) {
  const rows = await db
    .selectFrom('signatureFields')
    .innerJoin('signers', 'signers.id', 'signatureFields.signerId')
    .select('documentId')
    .where('documentId', 'in', ids)
    .where('state', '=', 'signed')
    .where('signers.companyId', '=', member.companyId)
    .where('signers.email', '=', member.email)
    .execute();
  return ids.filter(id => rows.some(row => row.documentId === id));
}
