import { can, foldForSearch, ROLES, searchInput } from '@esign/domain';
import type { z } from 'zod';
import { ApiError } from '../../platform/http/api-error';
import type { Member } from '../../platform/http/caller';
import type { Services } from '../../platform/services';
import { cursorQuery, PAGE_SIZE, readCursor, toPage } from '../../platform/storage/paging';
import { transact } from '../../platform/storage/transaction';
import { createRecord, lockRecord } from './open-record';
import { nameColumns } from './personal-data';

export const membersQuery = cursorQuery.extend({ q: searchInput.optional() });

const SIGNING_ROLES = ROLES.filter(role => can(role, 'sign'));

function signingMembers({ db }: Services, companyId: string) {
  return db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['memberships.id', 'memberships.email', 'users.fullName'])
    .where('memberships.companyId', '=', companyId)
    .where('memberships.status', '=', 'active')
    .where('memberships.role', 'in', SIGNING_ROLES);
}

/** Ordered and searched like the signers. Accounts keep no folded name, so that is done here. */
export async function listUnregisteredMembers(
  services: Services,
  { companyId }: Member,
  { q = '', cursor }: z.infer<typeof membersQuery>
) {
  const [after = ''] = readCursor(cursor, 1) ?? [];
  const words = foldForSearch(q).split(' ');
  const members = await signingMembers(services, companyId)
    .where('memberships.email', 'not in', query =>
      query.selectFrom('signers').select('signers.email').where('signers.companyId', '=', companyId)
    )
    .execute();
  const found = members
    .map(member => ({ ...member, ...nameColumns(member) }))
    .filter(({ searchText }) => searchText > after && words.every(w => searchText.includes(w)))
    .sort((a, b) => (a.searchText < b.searchText ? -1 : 1));
  return toPage(
    found,
    PAGE_SIZE,
    member => [member.searchText],
    member => member
  );
}

/**
 * Gives a member the record that a document can be addressed to. It sends no mail: the document's
 * own leads them to the app, where they register.
 */
export function addMemberAsSigner(services: Services, caller: Member, email: string) {
  return transact(services, async tx => {
    const member = await signingMembers(tx, caller.companyId)
      .where('memberships.email', '=', email)
      .executeTakeFirst();
    if (!member) throw new ApiError('not_found');
    const known = await lockRecord(tx, caller.companyId, email);
    return (known ?? (await createRecord(tx, caller.companyId, member, caller.userId))).id;
  });
}
