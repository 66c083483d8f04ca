import type { Database } from '../../platform/storage/database';
import { addIndex, belongsTo, primary, required } from './columns';

export async function addSending(db: Database): Promise<void> {
  for (const boxes of ['moreBoxes', 'initials']) {
    await db.schema
      .alterTable('signatureFields')
      .addColumn(boxes, 'text', column => column.notNull().defaultTo('[]'))
      .execute();
  }
  await db.schema.alterTable('documentFiles').addColumn('qr', 'text').execute();
  await db.schema.alterTable('documentFiles').addColumn('addedPage', 'integer').execute();

  await db.schema
    .createTable('heldUploads')
    .addColumn('id', 'text', primary)
    .addColumn('companyId', 'text', belongsTo('companies'))
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('uploadHash', 'text', required)
    .addColumn('fileKey', 'text')
    .addColumn('sha256', 'text', required)
    .addColumn('size', 'integer', required)
    .addColumn('reading', 'text', required)
    .addColumn('expiresAt', 'text', required)
    .execute();
  await addIndex(db, 'heldUploads', ['userId', 'companyId']);

  await db.schema
    .createTable('withdrawnKeys')
    .addColumn('key', 'text', primary)
    .addColumn('withdrawnAt', 'text', required)
    .execute();
}
