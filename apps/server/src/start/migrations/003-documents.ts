import { sql } from 'kysely';
import type { Database, Dialect } from '../../platform/storage/database';
import { addIndex, belongsTo, counter, primary, required } from './columns';

export async function createDocuments(db: Database, dialect: Dialect): Promise<void> {
  await createRecords(db, dialect);
  await createContent(db);
  await createStamps(db);
  await createListings(db, dialect);
}

async function createRecords(db: Database, dialect: Dialect) {
  await db.schema
    .createTable('documents')
    .addColumn('number', dialect === 'postgres' ? 'serial' : 'integer', primary)
    .addColumn('id', 'text', column => column.notNull().unique())
    .addColumn('companyId', 'text', belongsTo('companies'))
    .addColumn('senderId', 'text', belongsTo('users'))
    .addColumn('title', 'text', required)
    .addColumn('searchTitle', 'text', required)
    .addColumn('order', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('pageCount', 'integer', required)
    .addColumn('revision', 'integer', counter)
    .addColumn('qrToken', 'text', column => column.notNull().unique())
    .addColumn('rejectReason', 'text')
    .addColumn('createdAt', 'text', required)
    .addColumn('expiresAt', 'text', required)
    .addColumn('dueAt', 'text')
    .execute();
  await addIndex(db, 'documents', ['dueAt']);

  await db.schema
    .createTable('signatureFields')
    .addColumn('documentId', 'text', belongsTo('documents'))
    .addColumn('sequence', 'integer', required)
    .addColumn('signerId', 'text', belongsTo('signers'))
    .addColumn('box', 'text')
    .addColumn('state', 'text', required)
    .addColumn('signedAt', 'text')
    .addPrimaryKeyConstraint('signatureFields_key', ['documentId', 'sequence'])
    .execute();

  await db.schema
    .createTable('copyRecipients')
    .addColumn('documentId', 'text', belongsTo('documents'))
    .addColumn('position', 'integer', required)
    .addColumn('email', 'text', required)
    .addPrimaryKeyConstraint('copyRecipients_key', ['documentId', 'position'])
    .execute();

  await db.schema
    .createTable('auditEvents')
    .addColumn('id', 'text', primary)
    .addColumn('documentId', 'text', belongsTo('documents'))
    .addColumn('type', 'text', required)
    .addColumn('actorId', 'text')
    .addColumn('actorName', 'text')
    .addColumn('method', 'text')
    .addColumn('at', 'text', required)
    .execute();
  await addIndex(db, 'auditEvents', ['documentId']);
  await db.schema
    .createIndex('auditEvents_oneViewEach')
    .on('auditEvents')
    .columns(['documentId', 'actorId'])
    .where(sql.ref('type'), '=', 'viewed')
    .unique()
    .execute();

  await db.schema
    .createTable('documentLinks')
    .addColumn('hash', 'text', primary)
    .addColumn('documentId', 'text', belongsTo('documents'))
    .addColumn('signerId', 'text', column => column.references('signers.id'))
    .addColumn('expiresAt', 'text', required)
    .execute();

  await db.schema
    .createTable('sendKeys')
    .addColumn('key', 'text', primary)
    .addColumn('documentId', 'text', belongsTo('documents'))
    .addColumn('requestHash', 'text', required)
    .execute();
}

async function createContent(db: Database) {
  await db.schema
    .createTable('documentFiles')
    .addColumn('documentId', 'text', column => belongsTo('documents')(column).primaryKey())
    .addColumn('fileKey', 'text', required)
    .addColumn('pages', 'text', required)
    .execute();

  await db.schema
    .createTable('revisions')
    .addColumn('documentId', 'text', belongsTo('documents'))
    .addColumn('revision', 'integer', required)
    .addColumn('sha256', 'text', required)
    .addColumn('size', 'integer', required)
    .addColumn('bytes', 'bytea', required)
    .addPrimaryKeyConstraint('revisions_key', ['documentId', 'revision'])
    .execute();

  await db.schema
    .createTable('pdfStates')
    .addColumn('documentId', 'text', column => belongsTo('documents')(column).primaryKey())
    .addColumn('state', 'text', required)
    .execute();
}

async function createStamps(db: Database) {
  await db.schema
    .createTable('stampFields')
    .addColumn('id', 'text', primary)
    .addColumn('documentId', 'text', belongsTo('documents'))
    .addColumn('position', 'integer', required)
    .addColumn('box', 'text', required)
    .addColumn('state', 'text', required)
    .addColumn('serial', 'text', column => column.unique())
    .addColumn('failures', 'integer', counter)
    .addColumn('failure', 'text')
    .addColumn('retryAt', 'text')
    .execute();
  await addIndex(db, 'stampFields', ['documentId', 'position'], 'unique');

  await db.schema
    .createTable('stampQuotas')
    .addColumn('companyId', 'text', column => belongsTo('companies')(column).primaryKey())
    .addColumn('remaining', 'bigint', counter)
    .addColumn('reserved', 'bigint', counter)
    .addCheckConstraint('stampQuotas_neverOwed', sql`remaining >= 0 and reserved >= 0`)
    .execute();

  await db.schema
    .createTable('stampLedger')
    .addColumn('id', 'text', primary)
    .addColumn('companyId', 'text', belongsTo('companies'))
    .addColumn('change', 'integer', required)
    .addColumn('actorId', 'text', column => column.references('users.id'))
    .addColumn('stampId', 'text', column => column.references('stampFields.id').unique())
    .addColumn('at', 'text', required)
    .execute();
  await addIndex(db, 'stampLedger', ['companyId', 'id']);
}

async function createListings(db: Database, dialect: Dialect) {
  // These tables are nothing but their key, so SQLite need not store each row twice.
  const keyOnly = dialect === 'sqlite' ? sql`without rowid` : sql``;

  await db.schema
    .createTable('shelfEntries')
    .addColumn('shelf', 'text', required)
    .addColumn('number', 'integer', required)
    .addPrimaryKeyConstraint('shelfEntries_key', ['shelf', 'number'])
    .modifyEnd(keyOnly)
    .execute();

  await db.schema
    .createTable('shelfCounts')
    .addColumn('shelf', 'text', primary)
    .addColumn('count', 'integer', counter)
    .execute();

  await db.schema
    .createTable('titleFragments')
    .addColumn('fragment', 'integer', required)
    .addColumn('number', 'integer', required)
    .addPrimaryKeyConstraint('titleFragments_key', ['fragment', 'number'])
    .modifyEnd(keyOnly)
    .execute();
}
