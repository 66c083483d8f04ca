import type { Role } from '@esign/domain';
import type { Member } from '../../platform/http/caller';
import { enqueue } from '../../platform/jobs/job';
import { personChanged } from '../signers/person-changed';
import type { Services } from '../../platform/services';
import { transact } from '../../platform/storage/transaction';
import { getMember, lockMembers, refuseIfLastAdmin } from './memberships';

export function changeRole(services: Services, { companyId }: Member, id: string, role: Role) {
  return transact(services, async tx => {
    await lockMembers(tx, companyId);
    const member = await getMember(tx, companyId, id);
    if (role !== 'admin') await refuseIfLastAdmin(tx, companyId, id);
    await tx.db.updateTable('memberships').set({ role }).where('id', '=', id).execute();
    if (member.status === 'active')
      await enqueue(tx, personChanged, { companyId, email: member.email });
    return { ...member, role };
  });
}
