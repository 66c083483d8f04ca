import { randomBytes, randomUUID } from 'node:crypto';
import { link, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { explainAs, OperatorError } from '../operator-error';
import { dataPaths } from '../settings/data-paths';
import type { Settings } from '../settings/settings';
import type { Database } from '../storage/database';
import { systemErrorCode } from '../storage/error-code';
import { flushToDisk, keyPrefixesIn } from '../storage/file-store';
import { readFact, settleFact } from '../storage/installation';
import { createVault, type Vault } from './vault';

/** Opens the vault with the key that this data was written under. Only new data gets a new key. */
export async function unlockVault(db: Database, settings: Settings): Promise<Vault> {
  const paths = dataPaths(settings.dataDir);
  const keyFile = settings.masterKeyFile ?? paths.masterKey;

  // Another process may be starting too. It writes key, check, files; so read files, check, key.
  const hasFiles = (await keyPrefixesIn(paths.files)).length > 0;
  const isNew = (await readFact(db, 'keyCheck')) === undefined;
  if (isNew && hasFiles) {
    throw new OperatorError(
      `${paths.files} holds files, but the database is empty. Restore the database that belongs ` +
        'to them, or check ESIGN_DATABASE_URL.'
    );
  }
  const unusable = explainAs(
    `The master key ${keyFile} cannot be used (see ESIGN_MASTER_KEY_FILE)`
  );
  if (isNew) await createKeyUnlessPresent(keyFile).catch(unusable);

  const vault = createVault(await readKey(keyFile).catch(unusable));
  const check = vault.fingerprint('key-check', '');
  if ((await settleFact(db, 'keyCheck', check)) !== check) {
    throw new OperatorError(
      `The master key in ${keyFile} is not the one that this database was written with. ` +
        'Restore the right key from your backup.'
    );
  }
  return vault;
}

async function readKey(keyFile: string): Promise<Buffer> {
  const text = await readFile(keyFile, 'utf8').catch((error: unknown) => {
    if (systemErrorCode(error) !== 'ENOENT') throw error;
    throw new OperatorError(
      `The master key ${keyFile} is missing, and this database was written with it. Restore it ` +
        'from your backup: a new key could not open the signing keys or the photos.'
    );
  });
  if (!/^[0-9a-f]{64}$/i.test(text.trim())) {
    throw new OperatorError(
      `The master key ${keyFile} is damaged: it should hold 64 hexadecimal digits. ` +
        'Restore it from your backup.'
    );
  }
  return Buffer.from(text.trim(), 'hex');
}

/** A hard link appears whole or not at all, and never replaces a key that is there. */
async function createKeyUnlessPresent(keyFile: string) {
  if (await readFile(keyFile).catch(() => undefined)) return;
  await mkdir(dirname(keyFile), { recursive: true, mode: 0o700 });
  const draft = `${keyFile}.${randomUUID()}`;
  try {
    await writeFile(draft, `${randomBytes(32).toString('hex')}\n`, { mode: 0o600, flush: true });
    await link(draft, keyFile);
    await flushToDisk(dirname(keyFile), 'folder');
  } catch (error) {
    if (systemErrorCode(error) !== 'EEXIST') throw error;
  } finally {
    await rm(draft, { force: true });
  }
}
