import type { Role } from '@esign/domain';
import type { Member } from '../../platform/http/caller';
import { createUser, findUserByEmail } from '../accounts/users';
import type { Services } from '../../platform/services';
import { transact } from '../../platform/storage/transaction';
import { activateMembership, offerMembership } from './memberships';
import { requireMember } from './require-member';

export interface SeededMember {
  email: string;
  fullName: string;
  role: Role;
  password: string;
  phone?: string;
  passwordAgeDays?: number;
}

/** An invitation offered and accepted in one step, without mail: for demo data and tests. */
export async function seedMember(
  services: Services,
  companyId: string,
  { email, fullName, role, password, phone = '+6281234567890', passwordAgeDays }: SeededMember
): Promise<Member> {
  const passwordHash = await services.passwords.hash(password);
  return transact(services, async tx => {
    const user =
      (await findUserByEmail(tx, email)) ??
      (await createUser(tx, { email, fullName, phone, passwordHash }, passwordAgeDays));
    await activateMembership(tx, await offerMembership(tx, companyId, email, role), user.id);
    return requireMember(tx, { userId: user.id, email, fullName: user.fullName }, companyId);
  });
}
