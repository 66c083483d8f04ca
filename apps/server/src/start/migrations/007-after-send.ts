import { foldForSearch } from '@esign/domain';
import { sql } from 'kysely';
import type { Database, Dialect } from '../../platform/storage/database';
import { addIndex, belongsTo, counter, primary, required } from './columns';

export async function addAfterSend(db: Database, dialect: Dialect): Promise<void> {
  await addColumns(db);
  await createNotices(db);
  await shelveByPerson(db);
  await replaceSearchIndex(db, dialect);
}

async function addColumns(db: Database) {
  const texts = {
    documents: ['note', 'completedAt'],
    signatureFields: ['replacedAt'],
    auditEvents: ['from', 'to'],
    documentLinks: ['email']
  };
  for (const [table, columns] of Object.entries(texts)) {
    for (const column of columns)
      await db.schema.alterTable(table).addColumn(column, 'text').execute();
  }
  await db.schema.alterTable('documents').addColumn('confidential', 'integer', counter).execute();
  await db.schema.alterTable('auditEvents').addColumn('inBatch', 'integer').execute();
  await addIndex(db, 'documentLinks', ['documentId']);

  await sql`update documents set "completedAt" = (
      select max(at) from "auditEvents"
      where "documentId" = documents.id and type in ('signed', 'stamped'))
    where status = 'completed'`.execute(db);
}

async function createNotices(db: Database) {
  await db.schema
    .createTable('notices')
    .addColumn('id', 'text', primary)
    .addColumn('documentId', 'text', belongsTo('documents'))
    .addColumn('email', 'text', required)
    .addColumn('signerId', 'text')
    .addColumn('kind', 'text', required)
    .addColumn('cause', 'text', required)
    .addColumn('createdAt', 'text', required)
    .addColumn('bundle', 'text')
    .addColumn('mailId', 'text')
    .addColumn('remindAt', 'text')
    .execute();
  await addIndex(db, 'notices', ['documentId', 'email', 'kind', 'cause'], 'unique');
  for (const column of ['bundle', 'mailId', 'remindAt']) await addIndex(db, 'notices', [column]);

  await sql`insert into notices
      (id, "documentId", email, "signerId", kind, cause, "createdAt", "mailId", "remindAt")
    select documents.id || ':' || sequence, documents.id, email, "signerId", 'turn', '',
      coalesce(
        (select max("signedAt") from "signatureFields" earlier
          where earlier."documentId" = documents.id and "order" = 'serial'),
        documents."createdAt"),
      mails.id, documents."createdAt"
    from "signatureFields"
    join documents on documents.id = "documentId"
    join signers on signers.id = "signerId"
    left join mails on event = 'turn:' || documents.id and recipient = email
    where state = 'ready'`.execute(db);
  await sql`insert into notices (id, "documentId", email, kind, cause, "createdAt", "mailId")
    select mails.id, documents.id, email, 'copy', '', "completedAt", mails.id
    from "copyRecipients"
    join documents on documents.id = "documentId"
    join mails on event = 'completed:' || documents.id and recipient = email`.execute(db);
  await sql`update jobs set lane = 'outcomes' where name = 'mail-notices'`.execute(db);
}

/** Signers' shelves become people's, which also hold what they sent. Companies' stay. */
async function shelveByPerson(db: Database) {
  await sql`delete from "shelfEntries" where substr(shelf, 1, 36) in (select id from signers)`.execute(
    db
  );
  await sql`with parties as (
      select documents.id, email, 0 as ready from documents join users on users.id = "senderId"
      union all
      select "documentId", email, case when state = 'ready' then 1 else 0 end
      from "signatureFields" join signers on signers.id = "signerId"
    ), owners as (
      select "companyId" || '/' || email || ':' as prefix, number, status, max(ready) as ready
      from parties join documents on documents.id = parties.id
      group by "companyId", email, number, status
    )
    insert into "shelfEntries" (shelf, number)
    select prefix || 'all', number from owners
    union all select prefix || status, number from owners
    union all select prefix || case when ready = 1 then 'to_sign' else 'waiting' end, number
      from owners where status in ('sent', 'in_progress')`.execute(db);
  await sql`delete from "shelfCounts"`.execute(db);
  await sql`insert into "shelfCounts" select shelf, count(*) from "shelfEntries" group by shelf`.execute(
    db
  );
}

async function replaceSearchIndex(db: Database, dialect: Dialect) {
  await db.schema.dropTable('titleFragments').execute();
  await db.schema.alterTable('documents').dropColumn('searchTitle').execute();
  await db.schema
    .createTable('searchTexts')
    .addColumn('companyId', 'text', required)
    .addColumn('number', 'integer', required)
    .addColumn('text', 'text', required)
    .addPrimaryKeyConstraint('searchTexts_key', ['companyId', 'number'])
    .modifyEnd(dialect === 'sqlite' ? sql`without rowid` : sql``)
    .execute();

  for (let after: number | undefined = 0; after !== undefined;) {
    const rows = await wordsOfDocuments(db, after);
    const texts = rows.map(row => ({ ...row, text: foldForSearch(row.text) }));
    if (texts.length > 0) await db.insertInto('searchTexts').values(texts).execute();
    after = rows.at(-1)?.number;
  }

  // Dashes are now folded too.
  for (const signer of await db.selectFrom('signers').select(['id', 'searchText']).execute()) {
    const searchText = foldForSearch(signer.searchText);
    if (searchText === signer.searchText) continue;
    await db.updateTable('signers').set({ searchText }).where('id', '=', signer.id).execute();
  }
}

async function wordsOfDocuments(db: Database, after: number) {
  const { rows } = await sql<{ companyId: string; number: number; text: string }>`
    select "companyId", number, title || ' ' || (
      select string_agg("fullName", ' ' order by sequence)
      from "signatureFields" join signers on signers.id = "signerId"
      where "documentId" = documents.id) as text
    from documents where number > ${after} order by number limit 1000`.execute(db);
  return rows;
}
