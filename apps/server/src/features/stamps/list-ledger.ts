import type { LedgerEntry, ListPage } from '@esign/domain';
import type { Services } from '../../platform/services';
import { PAGE_SIZE, readCursor, toPage } from '../../platform/storage/paging';

export async function listLedger(
  { db }: Services,
  companyId: string,
  cursor: string | undefined
): Promise<ListPage<LedgerEntry>> {
  const [after] = readCursor(cursor, 1) ?? [];
  const entries = db
    .selectFrom('stampLedger')
    .leftJoin('users', 'users.id', 'stampLedger.actorId')
    .leftJoin('stampFields', 'stampFields.id', 'stampLedger.stampId')
    .leftJoin('documents', 'documents.id', 'stampFields.documentId')
    .select(['stampLedger.id', 'change', 'at', 'serial'])
    .select(['users.fullName as actorName', 'documents.title as documentTitle'])
    .where('stampLedger.companyId', '=', companyId)
    .orderBy('stampLedger.id', 'desc')
    .limit(PAGE_SIZE + 1);
  const rows = await (after ? entries.where('stampLedger.id', '<', after) : entries).execute();
  return toPage(
    rows,
    PAGE_SIZE,
    row => [row.id],
    row => row
  );
}
