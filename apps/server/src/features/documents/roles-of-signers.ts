import type { Services } from '../../platform/services';
import type { Document } from './document';

/** By email, the role of each signer who is an active member. The others sign on the portal. */
export async function rolesOfSigners({ db }: Services, { companyId, fields }: Document) {
  const members = await db
    .selectFrom('memberships')
    .select(['email', 'role'])
    .where('companyId', '=', companyId)
    .where(
      'email',
      'in',
      fields.map(field => field.email)
    )
    .where('status', '=', 'active')
    .execute();
  return new Map(members.map(({ email, role }) => [email, role]));
}
