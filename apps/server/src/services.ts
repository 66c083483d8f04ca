import type { Logger } from 'pino';
import type { PasswordHasher } from './accounts/password-hasher';
import type { Clock } from './clock';
import type { PdfWorkers } from './documents/sending/pdf-workers';
import type { JobSignal } from './jobs/job-signal';
import type { Vault } from './keys/vault';
import type { Mailer } from './mail/mailer';
import type { Settings } from './settings/settings';
import type { PhotoChecker } from './signers/photo-check';
import type { PopulationRegistry } from './signers/registry';
import type { StampIssuer } from './stamps/stamp-issuer';
import type { Database, Dialect } from './storage/database';
import type { FileStore } from './storage/file-store';

/** Everything that a use case may touch outside itself. */
export interface Services {
  settings: Settings;
  db: Database;
  dialect: Dialect;
  clock: Clock;
  log: Logger;
  mailer: Mailer;
  files: FileStore;
  vault: Vault;
  passwords: PasswordHasher;
  jobSignal: JobSignal;
  pdfWorkers: PdfWorkers;
  stampIssuer: StampIssuer;
  photoChecker: PhotoChecker;
  /** Without one, an admin reviews each identity. */
  registry?: PopulationRegistry;
}
