import type { Member, Role } from '@esign/domain';
import type { InferResult } from 'kysely';
import { revokeLinks } from '../accounts/links/account-links';
import { instant } from '../../platform/clock';
import { ApiError } from '../../platform/http/api-error';
import type { Services } from '../../platform/services';
import { newId } from '../../platform/storage/new-id';
import { lock, type Tx } from '../../platform/storage/transaction';

/** Every change to a company's members takes this first. */
export const lockMembers = (tx: Tx, companyId: string) => lock(tx, `members:${companyId}`);

/** The company's members and open invitations. */
export const selectMembers = ({ db, clock }: Services, companyId: string) =>
  db
    .selectFrom('memberships')
    .leftJoin('users', 'users.id', 'memberships.userId')
    .select(['memberships.id', 'memberships.email', 'fullName', 'role', 'status'])
    .select(({ selectFrom }) =>
      selectFrom('accountLinks')
        .select('expiresAt')
        .whereRef('subjectId', '=', 'memberships.id')
        .where('usedAt', 'is', null)
        .where('expiresAt', '>', instant(clock))
        .limit(1)
        .as('linkWorksUntil')
    )
    .where('companyId', '=', companyId)
    .where('status', '!=', 'removed');

type MemberRow = InferResult<ReturnType<typeof selectMembers>>[number];

export const describeMember = ({ linkWorksUntil, ...member }: MemberRow): Member => ({
  ...member,
  invitationExpired: member.status === 'invited' && linkWorksUntil === null
});

export async function getMember(services: Services, companyId: string, id: string) {
  const member = await selectMembers(services, companyId)
    .where('memberships.id', '=', id)
    .executeTakeFirst();
  if (!member) throw new ApiError('not_found');
  return describeMember(member);
}

export async function refuseIfLastAdmin(tx: Tx, companyId: string, memberId: string) {
  const admins = await selectMembers(tx, companyId)
    .where('role', '=', 'admin')
    .where('status', '=', 'active')
    .limit(2)
    .execute();
  if (admins.length === 1 && admins[0]?.id === memberId) throw new ApiError('last_admin');
}

/** Opens an invitation, or starts one afresh, and answers with the membership's id. */
export async function offerMembership(tx: Tx, companyId: string, email: string, role: Role) {
  await lockMembers(tx, companyId);
  const offer = { role, status: 'invited', userId: null } as const;
  const offered = await tx.db
    .insertInto('memberships')
    .values({ ...offer, id: newId(), companyId, email, createdAt: instant(tx.clock) })
    .onConflict(conflict =>
      conflict
        .columns(['companyId', 'email'])
        .doUpdateSet(offer)
        .where('memberships.status', '!=', 'active')
    )
    .returning('id')
    .executeTakeFirst();
  if (!offered) throw new ApiError('already_member');
  await revokeLinks(tx, offered.id);
  return offered.id;
}

export async function activateMembership(tx: Tx, id: string, userId: string): Promise<void> {
  await tx.db
    .updateTable('memberships')
    .set({ userId, status: 'active' })
    .where('id', '=', id)
    .execute();
  await revokeLinks(tx, id);
}

export const getInvitation = ({ db }: Services, membershipId: string) =>
  db
    .selectFrom('memberships')
    .innerJoin('companies', 'companies.id', 'memberships.companyId')
    .select([
      'memberships.id',
      'companyId',
      'companies.name as companyName',
      'email',
      'role',
      'status'
    ])
    .where('memberships.id', '=', membershipId)
    .executeTakeFirstOrThrow();
