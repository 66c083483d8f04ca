import { can, type Permission } from '@esign/domain';
import type { Account, Member } from '../../platform/http/caller';
import { ApiError } from '../../platform/http/api-error';
import type { Services } from '../../platform/services';

/** Read on every call, so that a removal or a new role takes effect at once. */
export async function requireMember(
  { db }: Services,
  account: Account,
  companyId: string,
  permission?: Permission
): Promise<Member> {
  const membership = await db
    .selectFrom('memberships')
    .innerJoin('companies', 'companies.id', 'memberships.companyId')
    .select(['companyId', 'companies.name as companyName', 'timeZone', 'role'])
    .where('userId', '=', account.userId)
    .where('companyId', '=', companyId)
    .where('status', '=', 'active')
    .executeTakeFirst();
  if (!membership) throw new ApiError('not_found');
  if (permission && !can(membership.role, permission)) throw new ApiError('role_forbidden');
  return { ...account, ...membership };
}
