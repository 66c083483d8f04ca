import { validatePdfs } from '@esign/pades/testing';
import { execFile } from 'node:child_process';
import { readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect } from 'vitest';
import { enterOffice, spawnServer, tempFolder } from '../support';

const manual = readFileSync(join(import.meta.dirname, '../../../../docs/operating.md'), 'utf8');

/** Runs the first commands under that heading of the manual, as they are written. */
async function follow(heading: string, env: Record<string, string | undefined>) {
  const [, commands] = /```sh\n(.*?)```/s.exec(manual.split(`### ${heading}\n`)[1])!;
  const esign = `esign() { "${process.execPath}" "${process.env.ESIGN_TEST_CLI}" "$@"; }`;
  await promisify(execFile)('bash', ['-ec', `${esign}\n${commands}`], {
    env: { PATH: process.env.PATH, ...env }
  });
}

/** Backs a running server up with a document half signed, loses it, restores it and signs on. */
export async function rehearseRestore(kind: 'SQLite' | 'PostgreSQL', databaseUrls: string[] = []) {
  const BACKUP = join(tempFolder(), 'backup');
  const [before, after] = [0, 1].map(n => ({
    ESIGN_DATA_DIR: join(tempFolder(), 'data'),
    ESIGN_DATABASE_URL: databaseUrls[n]
  }));

  const lost = await spawnServer('demo', { dataDir: before.ESIGN_DATA_DIR, env: before });
  const root = (await lost.api.get('/ca.pem')).body.toString();
  const office = await enterOffice(lost);
  const id = await office.send({ signerIds: [office.aId, office.bId] });
  await office.sign(office.a, id);
  const halfSigned = await office.file(id);
  await follow(`Back up ${kind}`, { ...before, BACKUP });
  await lost.stop('SIGKILL');
  rmSync(lost.dataDir, { recursive: true });

  await follow(`Restore ${kind}`, { ...after, BACKUP });
  const server = await spawnServer('demo', { dataDir: after.ESIGN_DATA_DIR, env: after });
  const restored = await enterOffice(server);
  expect((await restored.sign(restored.b, id)).body.status).toBe('completed');
  expect((await restored.trySend()).status).toBe(201);

  const pdf = await restored.file(id);
  const [{ problems, signatures }] = await validatePdfs([pdf], root);
  return {
    keptItsBytes: pdf.subarray(0, halfSigned.length).equals(halfSigned),
    problems,
    trustedSigners: signatures.filter(({ trusted }) => trusted).map(({ signer }) => signer)
  };
}

export const WHOLE_AND_VALID = {
  keptItsBytes: true,
  problems: [],
  trustedSigners: ['Dewi Lestari', 'Budi Santoso']
};
