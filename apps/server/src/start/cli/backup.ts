import { sql } from 'kysely';
import { existsSync } from 'node:fs';
import { copyFile, mkdir, readdir, rename, rm } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { unlockVault } from '../../platform/keys/master-key';
import { explainAs, OperatorError } from '../../platform/operator-error';
import { dataPaths } from '../../platform/settings/data-paths';
import { readSettings, type Settings } from '../../platform/settings/settings';
import { systemErrorCode } from '../../platform/storage/error-code';
import { flushToDisk, keyPrefixesIn, openFileStore } from '../../platform/storage/file-store';
import { requireExistingData } from '../../platform/storage/open-data';
import { openSqlite } from '../../platform/storage/sqlite';
import { findDamagedFiles } from './damaged-files';

async function copyDurably(source: string, target: string) {
  await mkdir(dirname(target), { recursive: true });
  await copyFile(source, target);
  await flushToDisk(target, 'file');
}

/** The database goes first: a file is stored before its row, so every row then finds its file. */
async function copyData(dataDir: string, folder: string, withKey: boolean) {
  const [from, to] = [dataPaths(dataDir), dataPaths(folder)];
  await mkdir(folder, { recursive: true });
  const db = openSqlite(from.database);
  await sql`vacuum into ${to.database}`.execute(db).finally(() => db.destroy());
  await flushToDisk(to.database, 'file');

  for (const prefix of await keyPrefixesIn(from.files)) {
    for (const name of await readdir(join(from.files, prefix))) {
      await copyDurably(join(from.files, prefix, name), join(to.files, prefix, name)).catch(
        (error: unknown) => {
          // The running server has just removed it.
          if (systemErrorCode(error) !== 'ENOENT') throw error;
        }
      );
    }
  }
  if (withKey) await copyDurably(from.masterKey, to.masterKey);
}

async function findDamageIn(settings: Settings) {
  const paths = dataPaths(settings.dataDir);
  const [db, files] = [openSqlite(paths.database), await openFileStore(paths.files)];
  const vault = await unlockVault(db, settings);
  return findDamagedFiles({ db, files, vault }).finally(() => db.destroy());
}

export async function backup(given: string): Promise<void> {
  const settings = readSettings(process.env, 'live');
  const { dataDir, databaseUrl, masterKeyFile } = settings;
  const folder = resolve(given);
  if (databaseUrl) {
    throw new OperatorError(
      'With PostgreSQL, run pg_dump first, and then copy files/ and keys/ from the data folder.'
    );
  }
  requireExistingData(settings);
  if (existsSync(folder)) throw new OperatorError(`${folder} already exists. Name a new folder.`);

  // A backup that is cut short never bears the name of a whole one.
  const partial = `${folder}.partial-${process.pid}`;
  await copyData(dataDir, partial, !masterKeyFile)
    .then(() => rename(partial, folder))
    .finally(() => rm(partial, { recursive: true, force: true }))
    .catch(explainAs(`The backup to ${folder} failed`));
  const aboutKey = masterKeyFile
    ? `It is useless without ${masterKeyFile}, which was not copied.`
    : 'It holds the master key, so guard it as you do the server.';
  console.log(`Backed up ${dataDir} to ${folder}. ${aboutKey}`);

  const damage = await findDamageIn({ ...settings, dataDir: folder });
  if (damage.length > 0) {
    throw new OperatorError(
      [
        'These files are not whole in this backup. Keep an older one, and mend them from it.',
        ...damage
      ].join('\n')
    );
  }
}
