import { sql, type Selectable } from 'kysely';
import type { Tx } from '../../platform/storage/transaction';
import type { Change } from './change';
import type { DocumentTables } from './tables';

type Row<Table extends keyof DocumentTables> = Selectable<DocumentTables[Table]>;

/** Gives each row its own values, all in one statement. */
async function updateEach<
  Table extends keyof DocumentTables,
  Column extends keyof Row<Table> & string
>(
  { db }: Tx,
  table: Table,
  { by, set }: { by: Column[]; set: Column[] },
  rows: Pick<Row<Table>, NoInfer<Column>>[]
) {
  const [first] = rows;
  if (!first) return;
  const columns = [...by, ...set];
  const values = rows.map(row => sql`(${sql.join(columns.map(column => row[column]))})`);
  // Both databases number the columns of a `values` list, and PostgreSQL takes them all for text.
  const given = (column: Column) => {
    const value = sql.ref(`given.column${columns.indexOf(column) + 1}`);
    return typeof first[column] === 'number' ? sql`cast(${value} as integer)` : value;
  };
  const updates = set.map(column => sql`${sql.id(column)} = ${given(column)}`);
  const matches = by.map(column => sql`${sql.id(table, column)} = ${given(column)}`);
  await sql`update ${sql.id(table)} set ${sql.join(updates)}
    from (values ${sql.join(values)}) as given where ${sql.join(matches, sql` and `)}`.execute(db);
}

/** Writes what changed in documents that are already stored: three statements for a whole batch. */
export async function updateRows(tx: Tx, changes: Change[]): Promise<void> {
  const stored = changes.flatMap(({ before, after }) => (before ? { before, after } : []));
  await updateEach(
    tx,
    'documents',
    {
      by: ['id'],
      set: ['status', 'revision', 'rejectReason', 'completedAt', 'expiresAt', 'dueAt']
    },
    stored.map(({ after }) => after)
  );
  await updateEach(
    tx,
    'signatureFields',
    { by: ['documentId', 'sequence'], set: ['state', 'signedAt', 'signerId', 'replacedAt'] },
    stored.flatMap(({ before, after }) =>
      after.fields
        .filter(field => !before.fields.includes(field))
        .map(field => ({
          ...field,
          documentId: after.id,
          replacedAt: field.addressedAt === after.createdAt ? null : field.addressedAt
        }))
    )
  );
  await updateEach(
    tx,
    'stampFields',
    { by: ['id'], set: ['state', 'serial', 'failures', 'failure', 'retryAt'] },
    stored.flatMap(({ before, after }) =>
      after.stamps.filter(each => !before.stamps.includes(each))
    )
  );
}
