import type { Database } from '../../platform/storage/database';
import { addIndex, primary, required } from './columns';

export async function addToAccounts(db: Database): Promise<void> {
  await db.schema
    .createTable('drawnSignatures')
    .addColumn('ownerId', 'text', primary)
    .addColumn('sealedStrokes', 'bytea', required)
    .execute();

  await db.schema.alterTable('accountLinks').addColumn('usedAt', 'text').execute();

  await db.schema.alterTable('stampLedger').addColumn('requestKey', 'text').execute();
  await addIndex(db, 'stampLedger', ['requestKey', 'companyId'], 'unique');
}
