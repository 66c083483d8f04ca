import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { onTestFinished } from 'vitest';

async function administer(statement: string) {
  const client = new pg.Client(process.env.ESIGN_TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty PostgreSQL database, or nothing when the tests run on SQLite. */
export async function createDatabase(options = '') {
  if (!process.env.ESIGN_TEST_DATABASE_URL) return undefined;
  const name = `esign_test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name} ${options}`);
  const url = new URL(process.env.ESIGN_TEST_DATABASE_URL);
  url.pathname = name;
  return { url: url.href, drop: () => administer(`drop database ${name} with (force)`) };
}

/** The same, dropped when the test ends. */
export async function freshDatabaseUrl(options?: string): Promise<string | undefined> {
  const database = await createDatabase(options);
  if (database) onTestFinished(database.drop);
  return database?.url;
}
