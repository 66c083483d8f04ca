import { sql } from 'kysely';
import { statSync } from 'node:fs';
import { connect } from '../../src/platform/storage/connect';

const SPILLED_BYTES = 24e6;

/** Makes the database hang for good, inside the transaction, when this document's signature is recorded. */
export async function stallAtSignature(
  url: string | undefined,
  sqliteFile: string,
  documentId: string
) {
  const { db } = await connect(url, sqliteFile);
  const run = async (statement: string) => (await sql.raw(statement).execute(db)).rows;
  const trigger = `create trigger stall after insert on "auditEvents" for each row
    when (new.type = 'signed' and new."documentId" = '${documentId}')`;
  const sleepers =
    "from pg_stat_activity where datname = current_database() and wait_event = 'PgSleep'";

  if (url) {
    await run(
      'create function stall() returns trigger language plpgsql as $$ begin perform pg_sleep(600); return new; end $$'
    );
    await run(`${trigger} execute function stall()`);
  } else {
    // More than SQLite's cache holds, so the log on disk shows that the trigger was reached.
    await run('create table ballast (bytes blob)');
    await run(
      'create view endless as with recursive n(i) as (select 1 union all select i from n) select i from n'
    );
    await run(
      `${trigger} begin insert into ballast values (zeroblob(${2 * SPILLED_BYTES})); select count(*) from endless; end`
    );
  }

  return {
    isReached: async () =>
      url
        ? (await run(`select 1 ${sleepers}`)).length > 0
        : statSync(`${sqliteFile}-wal`).size > SPILLED_BYTES,
    async remove() {
      if (url) await run(`select pg_terminate_backend(pid) ${sleepers}`);
      await run(url ? 'drop function stall cascade' : 'drop trigger stall');
      await db.destroy();
    }
  };
}
