import { sql } from 'kysely';
import type { Database } from '../../platform/storage/database';

export async function addMailFailures(db: Database): Promise<void> {
  await db.schema.alterTable('jobs').addColumn('target', 'text').execute();
  await db.schema.alterTable('mails').addColumn('failingSince', 'text').execute();
  await db.schema.alterTable('mails').addColumn('failedAt', 'text').execute();
  // A mail that was given up has lost its content without being sent.
  await sql`update mails set "failedAt" = ${new Date().toISOString()}
    where "sealedContent" is null and "sentAt" is null`.execute(db);
}
