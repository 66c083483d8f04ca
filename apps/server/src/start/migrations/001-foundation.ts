import type { Database } from '../../platform/storage/database';
import { addIndex, belongsTo, counter, primary, required } from './columns';

export async function createFoundation(db: Database): Promise<void> {
  await createQueues(db);
  await createCompanies(db);
  await createCredentials(db);
}

async function createQueues(db: Database) {
  await db.schema
    .createTable('installation')
    .addColumn('name', 'text', primary)
    .addColumn('value', 'text', required)
    .execute();

  await db.schema
    .createTable('jobs')
    .addColumn('id', 'text', primary)
    .addColumn('name', 'text', required)
    .addColumn('lane', 'text', required)
    .addColumn('payload', 'text', required)
    .addColumn('runAt', 'text', required)
    .addColumn('attempts', 'integer', counter)
    .addColumn('lease', 'text')
    .addColumn('lastError', 'text')
    .execute();
  await addIndex(db, 'jobs', ['lane', 'runAt', 'id']);

  await db.schema
    .createTable('mails')
    .addColumn('id', 'text', primary)
    .addColumn('event', 'text', required)
    .addColumn('recipient', 'text', required)
    .addColumn('sealedContent', 'bytea')
    .addColumn('worthlessAt', 'text', required)
    .addColumn('sentAt', 'text')
    .execute();
  await addIndex(db, 'mails', ['event', 'recipient'], 'unique');
}

async function createCompanies(db: Database) {
  await db.schema
    .createTable('users')
    .addColumn('id', 'text', primary)
    .addColumn('email', 'text', column => column.notNull().unique())
    .addColumn('fullName', 'text', required)
    .addColumn('phone', 'text', required)
    .addColumn('passwordHash', 'text', required)
    .addColumn('passwordChangedAt', 'text', required)
    .addColumn('failedLogins', 'integer', counter)
    .addColumn('lockedUntil', 'text')
    .addColumn('createdAt', 'text', required)
    .execute();

  await db.schema
    .createTable('companies')
    .addColumn('id', 'text', primary)
    .addColumn('name', 'text', required)
    .addColumn('taxId', 'text', required)
    .addColumn('timeZone', 'text', required)
    .addColumn('createdAt', 'text', required)
    .execute();

  await db.schema
    .createTable('memberships')
    .addColumn('id', 'text', primary)
    .addColumn('companyId', 'text', belongsTo('companies'))
    .addColumn('email', 'text', required)
    .addColumn('userId', 'text', column => column.references('users.id'))
    .addColumn('role', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('createdAt', 'text', required)
    .execute();
  await addIndex(db, 'memberships', ['companyId', 'email'], 'unique');
  await addIndex(db, 'memberships', ['userId', 'companyId']);
}

async function createCredentials(db: Database) {
  await db.schema
    .createTable('sessionTokens')
    .addColumn('hash', 'text', primary)
    .addColumn('kind', 'text', required)
    .addColumn('sessionId', 'text', required)
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('expiresAt', 'text', required)
    .addColumn('usedAt', 'text')
    .addColumn('retryKeyHash', 'text')
    .execute();
  await addIndex(db, 'sessionTokens', ['sessionId']);
  await addIndex(db, 'sessionTokens', ['userId']);

  await db.schema
    .createTable('accountLinks')
    .addColumn('hash', 'text', primary)
    .addColumn('purpose', 'text', required)
    .addColumn('subjectId', 'text', required)
    .addColumn('createdAt', 'text', required)
    .addColumn('expiresAt', 'text', required)
    .execute();
  await addIndex(db, 'accountLinks', ['subjectId']);

  await db.schema
    .createTable('otpChallenges')
    .addColumn('id', 'text', primary)
    .addColumn('holder', 'text', required)
    .addColumn('purpose', 'text', required)
    .addColumn('scope', 'text', required)
    .addColumn('codeHash', 'text', required)
    .addColumn('state', 'text', required)
    .addColumn('attempts', 'integer', counter)
    .addColumn('createdAt', 'text', required)
    .addColumn('expiresAt', 'text', required)
    .execute();
  await addIndex(db, 'otpChallenges', ['holder', 'createdAt']);

  await db.schema
    .createTable('devices')
    .addColumn('id', 'text', primary)
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('publicKey', 'text', required)
    .addColumn('createdAt', 'text', required)
    .execute();
  await addIndex(db, 'devices', ['userId']);

  await db.schema
    .createTable('deviceChallenges')
    .addColumn('id', 'text', primary)
    .addColumn('deviceId', 'text', column => belongsTo('devices')(column).onDelete('cascade'))
    .addColumn('purpose', 'text', required)
    .addColumn('scope', 'text', required)
    .addColumn('nonce', 'text', required)
    .addColumn('expiresAt', 'text', required)
    .execute();
  await addIndex(db, 'deviceChallenges', ['deviceId']);

  await db.schema
    .createTable('proofs')
    .addColumn('hash', 'text', primary)
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('companyId', 'text', belongsTo('companies'))
    .addColumn('documentIds', 'text', required)
    .addColumn('method', 'text', required)
    .addColumn('expiresAt', 'text', required)
    .execute();
  await addIndex(db, 'proofs', ['userId']);
}
