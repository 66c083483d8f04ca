import type { Account, Member } from '../../platform/http/caller';
import type { Services } from '../../platform/services';
import { readCursor, toPage } from '../../platform/storage/paging';
import { describeMember, selectMembers } from './memberships';

const PAGE_SIZE = 200;

/** In the order of founding, which is the order of their ids. */
export async function listCompanies(
  { db }: Services,
  { userId }: Account,
  status: 'active' | 'removed',
  cursor?: string
) {
  const [after = ''] = readCursor(cursor, 1) ?? [];
  const rows = await db
    .selectFrom('memberships')
    .innerJoin('companies', 'companies.id', 'memberships.companyId')
    .select(['companyId', 'name', 'role', 'timeZone'])
    .where('userId', '=', userId)
    .where('status', '=', status)
    .where('companyId', '>', after)
    .orderBy('companyId')
    .limit(PAGE_SIZE + 1)
    .execute();
  return toPage(
    rows,
    PAGE_SIZE,
    row => [row.companyId],
    row => row
  );
}

export async function listMembers(services: Services, { companyId }: Member, cursor?: string) {
  const [after = ''] = readCursor(cursor, 1) ?? [];
  const rows = await selectMembers(services, companyId)
    .where('memberships.email', '>', after)
    .orderBy('memberships.email')
    .limit(PAGE_SIZE + 1)
    .execute();
  return toPage(rows, PAGE_SIZE, row => [row.email], describeMember);
}
