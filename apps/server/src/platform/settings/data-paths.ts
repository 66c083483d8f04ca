import { join } from 'node:path';

export const dataPaths = (dataDir: string) => ({
  database: join(dataDir, 'esign.db'),
  files: join(dataDir, 'files'),
  masterKey: join(dataDir, 'keys', 'master.key'),
  outbox: join(dataDir, 'outbox')
});
