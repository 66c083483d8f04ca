import { sql, type Expression, type SqlBool } from 'kysely';

/** Whether a column holds this very text: its `%` and `_` are no wildcards. Fold both sides first. */
export function contains(column: string | Expression<unknown>, text: string) {
  const pattern = `%${text.replace(/[!%_]/g, '!$&')}%`;
  return sql<SqlBool>`${typeof column === 'string' ? sql.ref(column) : column} like ${pattern} escape '!'`;
}
