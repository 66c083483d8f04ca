import type { Kysely } from 'kysely';
import type { Tables } from './tables';

export type Database = Kysely<Tables>;
export type Dialect = 'sqlite' | 'postgres';

export interface Connection {
  db: Database;
  dialect: Dialect;
}
