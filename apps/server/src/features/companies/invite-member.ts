import type { Role } from '@esign/domain';
import type { Member } from '../../platform/http/caller';
import type { Services } from '../../platform/services';
import { transact } from '../../platform/storage/transaction';
import { mailInvitation } from './mail-invitation';
import { getMember, offerMembership } from './memberships';

/** Inviting again sends a new link, and ends the earlier one. */
export function inviteMember(
  services: Services,
  { companyId }: Member,
  { email, role }: { email: string; role: Role }
) {
  return transact(services, async tx => {
    const id = await offerMembership(tx, companyId, email, role);
    await mailInvitation(tx, id);
    return getMember(tx, companyId, id);
  });
}
