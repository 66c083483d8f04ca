import { startServer } from './in-process';
import type { InMemoryOptions } from '../../src/start/in-memory';

/** A server with one company and its admin, `admin@a.test`, signed in. */
export async function startWithCompany(options?: InMemoryOptions) {
  const server = await startServer(options);
  const company = await server.seed.company();
  await server.seed.member(company.id, { email: 'admin@a.test', role: 'admin' });
  return { server, company, admin: await server.signIn('admin@a.test') };
}

/** How many answers had each status. */
export function tally(answers: { status: number }[]): Record<number, number> {
  const counts: Record<number, number> = {};
  for (const { status } of answers) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

export const atOnce = <T>(count: number, call: (index: number) => Promise<T>) =>
  Promise.all(Array.from({ length: count }, (_, index) => call(index)));
