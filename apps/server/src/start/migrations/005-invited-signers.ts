import { sql } from 'kysely';
import type { Database } from '../../platform/storage/database';
import { addIndex, belongsTo, counter, primary, required } from './columns';

export async function addInvitedSigners(db: Database): Promise<void> {
  const signers = db.schema.alterTable('signers');

  // An invited person has none of these yet. SQLite cannot drop NOT NULL, so each is copied.
  const nowOptional = { phone: 'text', sealedNationalId: 'bytea', consentAt: 'text' } as const;
  for (const [name, type] of Object.entries(nowOptional)) {
    await signers.renameColumn(name, 'former').execute();
    await signers.addColumn(name, type).execute();
    await sql`update signers set ${sql.ref(name)} = former`.execute(db);
    await signers.dropColumn('former').execute();
  }

  for (const name of [
    'nationalIdPrint',
    'submissionKey',
    'invitedAs',
    'mailId',
    'addressShownAt',
    'deletedAt'
  ]) {
    await signers.addColumn(name, 'text').execute();
  }
  for (const name of ['keepsPhotos', 'wrongIdTries', 'linkChecks']) {
    await signers.addColumn(name, 'integer', counter).execute();
  }
  await signers.addColumn('askedBy', 'text', column => column.references('users.id')).execute();
  await sql`update signers set "askedBy" = "submittedBy"`.execute(db);
  await addIndex(db, 'signers', ['companyId', 'nationalIdPrint']);
  await addIndex(db, 'signatureFields', ['signerId']);

  await db.schema
    .createTable('registrationLinks')
    .addColumn('hash', 'text', primary)
    .addColumn('signerId', 'text', belongsTo('signers'))
    .addColumn('createdAt', 'text', required)
    .addColumn('expiresAt', 'text', required)
    .execute();
  await addIndex(db, 'registrationLinks', ['signerId']);
}
