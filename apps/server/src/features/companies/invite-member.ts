import type { Role } from '@esign/domain';
import { ApiError } from '../../platform/http/api-error';
import type { Member } from '../../platform/http/caller';
import type { Services } from '../../platform/services';
import { transact } from '../../platform/storage/transaction';
import { mailInvitation } from './mail-invitation';
import { getMember, lockMembers, offerMembership, selectMembers } from './memberships';

/** Inviting again sends a new link, and ends the earlier one. It never changes the role. */
export function inviteMember(
  services: Services,
  { companyId }: Member,
  { email, role }: { email: string; role: Role }
) {
  return transact(services, async tx => {
    await lockMembers(tx, companyId);
    const earlier = await selectMembers(tx, companyId)
      .where('memberships.email', '=', email)
      .executeTakeFirst();
    if (earlier?.status === 'invited' && earlier.role !== role)
      throw new ApiError('already_invited');

    const id = await offerMembership(tx, companyId, email, role);
    await mailInvitation(tx, id);
    return getMember(tx, companyId, id);
  });
}
