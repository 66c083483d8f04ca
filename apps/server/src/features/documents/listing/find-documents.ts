import { sql } from 'kysely';
import type { Services } from '../../../platform/services';
import { contains } from '../../../platform/storage/contains';
import type { Selection } from './member-shelves';

export const HIGHEST_NUMBER = 2 ** 31 - 1;

export interface Wanted {
  selection: Selection;
  /** Only documents numbered below this. */
  below: number;
  limit: number;
  /** Folded words that must all occur. To `scan` is to read all of the company's texts in order. */
  search?: { companyId: string; words: string[]; scan: boolean };
}

const isOn = (shelves: string[]) => sql`exists (select 1 from "shelfEntries" other
  where other.shelf in (${sql.join(shelves)}) and other.number = entry.number)`;

/** Indexes that hold document numbers in order, and between them all that is wanted. */
function sourcesOf({ selection: { on }, search }: Wanted) {
  const shelves = on.map(shelf => sql`"shelfEntries" entry where entry.shelf = ${shelf}`);
  if (!search) return shelves;

  const words = search.words.map(word => contains('text', word));
  const matches = sql`"companyId" = ${search.companyId} and ${sql.join(words, sql` and `)}`;
  if (search.scan) return [sql`"searchTexts" entry where ${matches} and ${isOn(on)}`];
  const match = sql`(select 1 from "searchTexts" own where own.number = entry.number and ${matches})`;
  return shelves.map(shelf => sql`${shelf} and exists ${match}`);
}

/** The newest such documents, found by walking indexes and stopping when the page is full. */
export async function findDocuments({ db }: Services, wanted: Wanted) {
  const { selection, below, limit } = wanted;
  const notExcepted = selection.except.length > 0 ? sql`and not ${isOn(selection.except)}` : sql``;
  const walks = sourcesOf(wanted).map(
    source => sql`select number from (select entry.number from ${source} ${notExcepted}
      and entry.number < ${below} order by entry.number desc limit ${limit}) walk`
  );
  const { rows } = await sql<{ number: number; id: string }>`
    select number, (select id from documents where documents.number = found.number) as id
    from (${sql.join(walks, sql` union all `)}) found order by number desc limit ${limit}`.execute(
    db
  );
  return rows;
}
