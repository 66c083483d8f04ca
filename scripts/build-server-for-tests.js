import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { buildServer } from './build-server.js';

/** Tests that spawn the server get a bundle of their own, so a running `dist` is left alone. */
export default async function buildServerForTests() {
  const folder = join(import.meta.dirname, '../.cache', `tests-${process.pid}`);
  await buildServer(join(folder, 'server'));
  process.env.ESIGN_TEST_CLI = join(folder, 'server/esign.js');
  return () => rmSync(folder, { recursive: true, force: true });
}
