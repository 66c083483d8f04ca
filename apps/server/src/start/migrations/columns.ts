import type { ColumnDefinitionBuilder } from 'kysely';
import type { Database } from '../../platform/storage/database';

// Both databases take these types: `text` (ids and times too), `integer` (flags too), `bigint`,
// `double precision` and `bytea`.

export const primary = (column: ColumnDefinitionBuilder) => column.primaryKey().notNull();
export const required = (column: ColumnDefinitionBuilder) => column.notNull();
export const counter = (column: ColumnDefinitionBuilder) => column.notNull().defaultTo(0);
export const belongsTo = (table: string) => (column: ColumnDefinitionBuilder) =>
  column.notNull().references(`${table}.id`);

export async function addIndex(db: Database, table: string, columns: string[], unique?: 'unique') {
  const index = db.schema
    .createIndex([table, ...columns].join('_'))
    .on(table)
    .columns(columns);
  await (unique ? index.unique() : index).execute();
}
