import { onTestFinished } from 'vitest';
import { runCliOn, scratchFolder, spawnServerOn, type Host } from './processes';

export { parseMail, readOutbox, type SpawnedServer } from './processes';

// Folders and processes go when the test that made them ends.
const host: Host = {
  cli: process.env.ESIGN_TEST_CLI!,
  atEnd: cleanUp => onTestFinished(async () => void (await cleanUp()))
};

export const tempFolder = scratchFolder.bind(null, host);
export const runCli = runCliOn.bind(null, host);
export const spawnServer = spawnServerOn.bind(null, host);
