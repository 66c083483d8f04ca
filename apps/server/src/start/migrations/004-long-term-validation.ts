import { sql } from 'kysely';
import type { Database } from '../../platform/storage/database';
import { addIndex, belongsTo } from './columns';

/** A certificate is valid from this many milliseconds before it was issued. */
const BACKDATING = 5 * 60_000;
const AT_ONCE = new Date(0).toISOString();

export async function addLongTermValidation(db: Database): Promise<void> {
  await db.schema.alterTable('authorities').addColumn('timestampDer', 'bytea').execute();
  await db.schema.alterTable('authorities').addColumn('sealedTimestampKey', 'bytea').execute();
  await db.schema
    .alterTable('proofs')
    .addColumn('settledAttempts', 'text', column => column.notNull().defaultTo(''))
    .execute();
  await addCertificateSerials(db);
  await queueUpgrades(db);
}

/** An earlier signature gets the newest certificate that its signer had been issued by then. */
async function addCertificateSerials(db: Database) {
  await db.schema.alterTable('auditEvents').addColumn('certificateSerial', 'text').execute();
  const certificates = await db
    .selectFrom('certificates')
    .select(['serial', 'signerId', 'validFrom'])
    .where('signerId', 'is not', null)
    .orderBy('generation')
    .execute();
  await db.schema.createIndex('for_serials').on('signatureFields').column('signerId').execute();
  for (const { serial, signerId, validFrom } of certificates) {
    const issuedAt = new Date(Date.parse(validFrom) + BACKDATING).toISOString();
    await sql`
      update "auditEvents" set "certificateSerial" = ${serial}
      where type = 'signed' and ("documentId", at, "actorName") in (
        select "documentId", "signedAt", "fullName"
        from "signatureFields" join signers on signers.id = "signerId"
        where "signerId" = ${signerId} and "signedAt" >= ${issuedAt}
      )`.execute(db);
  }
  await db.schema.dropIndex('for_serials').execute();
}

/** Appending to a file takes its keys and bytes, so a job does that while the server runs. */
async function queueUpgrades(db: Database) {
  await db.schema
    .createTable('fileUpgrades')
    .addColumn('documentId', 'text', column => belongsTo('documents')(column).primaryKey())
    .addColumn('formerRevision', 'integer')
    .addColumn('dueAt', 'text')
    .execute();
  await addIndex(db, 'fileUpgrades', ['dueAt']);
  await sql`
    insert into "fileUpgrades" ("documentId", "formerRevision", "dueAt")
    select id, case when status = 'completed' then revision end, ${sql.lit(AT_ONCE)}
    from documents where status in ('completed', 'in_progress')`.execute(db);
  await sql`
    insert into jobs (id, name, lane, payload, "runAt")
    select 'upgrade-files', 'upgrade-files', 'slow', 'null', ${sql.lit(AT_ONCE)}
    where exists (select 1 from "fileUpgrades")`.execute(db);
}
