import type { Logger } from 'pino';
import type { Clock } from './clock';
import type { JobSignal } from './jobs/job-signal';
import type { Vault } from './keys/vault';
import type { Mailer } from './mail/mailer';
import type { Settings } from './settings/settings';
import type { Database, Dialect } from './storage/database';
import type { FileStore } from './storage/file-store';

/** Everything that a use case may touch outside itself. The features add theirs to it. */
export interface Services {
  settings: Settings;
  db: Database;
  dialect: Dialect;
  clock: Clock;
  log: Logger;
  mailer: Mailer;
  files: FileStore;
  vault: Vault;
  jobSignal: JobSignal;
}
