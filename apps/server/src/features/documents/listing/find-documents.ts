import { sql, type RawBuilder } from 'kysely';
import type { Services } from '../../../platform/services';
import { contains } from '../../../platform/storage/contains';
import type { Selection } from './member-shelves';
import { fragmentsOfQuery } from './title-fragments';

export interface Search {
  companyId: string;
  selection: Selection;
  /** Folded for search. Empty for no search. */
  text: string;
  /** Only documents numbered below this. */
  below: number;
  limit: number;
}

/** Document numbers that an index holds in order: a shelf's, or a title fragment's. */
type Source = RawBuilder<unknown>;

const onShelf = (shelf: string): Source => sql`"shelfEntries" entry where entry.shelf = ${shelf}`;
const withFragment = (fragment: number): Source =>
  sql`"titleFragments" entry where entry.fragment = ${fragment}`;

/** The source whose next page reaches furthest back has the fewest entries to walk through. */
async function sparsest({ db }: Services, sources: Source[], { below, limit }: Search) {
  const reaches = sources.map(
    (source, position) => sql`select ${sql.lit(position)} as position, coalesce((
      select entry.number from ${source} and entry.number < ${below}
      order by entry.number desc limit 1 offset ${limit}), 0) as reach`
  );
  const { rows } = await sql<{ position: number }>`
    ${sql.join(reaches, sql` union all `)} order by reach, position limit 1`.execute(db);
  return sources[rows[0]?.position ?? 0];
}

/** The newest matching documents, found by walking one index and stopping when the page is full. */
export async function findDocuments(services: Services, search: Search) {
  const { companyId, selection, text, below, limit } = search;
  const shelf = onShelf(selection.on);
  const source = text
    ? await sparsest(
        services,
        [...fragmentsOfQuery(companyId, text).map(withFragment), shelf],
        search
      )
    : shelf;

  // Scalar subqueries, unlike joins, leave neither planner a choice of which table to walk.
  const entryOn = (name: string) =>
    sql`(select 1 from "shelfEntries" other where other.shelf = ${name} and other.number = entry.number)`;
  const column = (name: 'id' | 'searchTitle') =>
    sql<string>`(select ${sql.ref(name)} from documents where documents.number = entry.number)`;
  const conditions = [
    sql`entry.number < ${below}`,
    ...(text ? [contains(column('searchTitle'), text)] : []),
    ...(source === shelf ? [] : [sql`${entryOn(selection.on)} is not null`]),
    ...(selection.except ? [sql`${entryOn(selection.except)} is null`] : [])
  ];

  const { rows } = await sql<{ number: number; id: string }>`
    select entry.number, ${column('id')} as id from ${source} and ${sql.join(conditions, sql` and `)}
    order by entry.number desc limit ${limit}`.execute(services.db);
  return rows;
}
