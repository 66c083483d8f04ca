import type { Member } from '../../platform/http/caller';
import { revokeLinks } from '../accounts/links/account-links';
import { revokeLeaver } from '../signers/revoke-leaver';
import { enqueue } from '../../platform/jobs/job';
import { personChanged } from '../signers/person-changed';
import type { Services } from '../../platform/services';
import { transact } from '../../platform/storage/transaction';
import { getMember, lockMembers, refuseIfLastAdmin } from './memberships';

/** Removes a member, or withdraws an invitation. */
export function removeMember(
  services: Services,
  { companyId }: Pick<Member, 'companyId'>,
  id: string
): Promise<void> {
  return transact(services, async tx => {
    await lockMembers(tx, companyId);
    const member = await getMember(tx, companyId, id);
    await refuseIfLastAdmin(tx, companyId, member.id);
    await tx.db
      .updateTable('memberships')
      .set({ status: 'removed' })
      .where('id', '=', id)
      .execute();
    await revokeLinks(tx, id);
    if (member.status !== 'active') return;
    await revokeLeaver(tx, companyId, member.email);
    await enqueue(tx, personChanged, { companyId, email: member.email });
  });
}
