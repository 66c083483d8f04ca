import { sql } from 'kysely';
import type { Services } from '../services';
import { systemErrorCode } from './error-code';

/** The services inside a transaction: `db` is the transaction, so any use case can join it. */
export interface Tx extends Services {
  afterCommit(action: () => void): void;
}

const POSTGRES_DEADLOCK = '40P01';
const MAX_TRIES = 3;

const isTx = (services: Services): services is Tx => 'afterCommit' in services;

/**
 * Runs `work` in a transaction, or in the one already open. Inside it use only `tx`, and await
 * nothing slow: SQLite has one connection. PostgreSQL's deadlock victim is run again.
 */
export async function transact<T>(services: Services, work: (tx: Tx) => Promise<T>): Promise<T> {
  if (isTx(services)) return work(services);
  for (let tries = 1; ; tries++) {
    const actions: (() => void)[] = [];
    try {
      const result = await services.db
        .transaction()
        .execute(db => work({ ...services, db, afterCommit: action => actions.push(action) }));
      for (const action of actions) action();
      return result;
    } catch (error) {
      if (systemErrorCode(error) !== POSTGRES_DEADLOCK || tries === MAX_TRIES) throw error;
    }
  }
}

/**
 * Makes every other transaction that locks `name` wait until this one ends. Take it before reading
 * what you will change. A SQLite transaction already excludes all others.
 */
export async function lock(tx: Pick<Tx, 'db' | 'dialect'>, name: string): Promise<void> {
  if (tx.dialect === 'postgres') {
    await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(tx.db);
  }
}
