import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pdfWorkersOn } from '../features/documents/sending/pdf-workers';
import { runPdfTask } from '../features/documents/sending/tasks/pdf-tasks';
import { createPageDrawing } from '../features/pages/page-drawing';
import { pageTasks } from '../features/pages/tasks';
import { createApp } from './app';
import { jobList } from './job-list';
import { runDueJobs, scheduleRecurringJobs } from '../platform/jobs/job-runner';
import { JobSignal } from '../platform/jobs/job-signal';
import { hashToken } from '../platform/keys/tokens';
import { createVault } from '../platform/keys/vault';
import { createLogger } from '../platform/log';
import type { Mail } from '../platform/mail/mailer';
import { seeding } from './seeding';
import type { Services } from '../platform/services';
import { readSettings } from '../platform/settings/settings';
import { scriptedPhotoChecker } from '../features/signers/scripted-photo-checker';
import { platformStampIssuer } from '../features/stamps/platform-stamp-issuer';
import { connect } from '../platform/storage/connect';
import { openFileStore } from '../platform/storage/file-store';
import { migrate } from '../platform/storage/migrate';
import { migrations } from './migrations';

export { SEED_PASSWORD } from './seeding';

export interface InMemoryOptions {
  /** An empty PostgreSQL database, to use instead of SQLite. */
  databaseUrl?: string;
  services?: Partial<Services>;
}

export type InMemoryServer = Awaited<ReturnType<typeof createInMemoryServer>>;

/**
 * The real app with nothing that lasts, for tests. Mail is collected, the clock can be moved, jobs
 * run only when asked, and files lie in a temporary folder.
 */
export async function createInMemoryServer(options: InMemoryOptions = {}) {
  const folder = await mkdtemp(join(tmpdir(), 'esign-'));
  const connection = await connect(options.databaseUrl, ':memory:');
  await migrate(connection, migrations);

  let ahead = 0;
  const clock = {
    now: () => new Date(Date.now() + ahead),
    advance: (milliseconds: number) => void (ahead += milliseconds)
  };
  const mails: Mail[] = [];
  const services: Services = {
    ...connection,
    settings: readSettings({ ESIGN_DATA_DIR: folder }, 'live'),
    clock,
    log: createLogger(process.env.ESIGN_LOG_LEVEL ?? 'silent'),
    mailer: { send: async mail => void mails.push(mail) },
    files: await openFileStore(folder, async () => undefined),
    vault: createVault(randomBytes(32)),
    passwords: {
      hash: async password => hashToken(password),
      verify: async (hash, password) => hash === hashToken(password)
    },
    jobSignal: new JobSignal(),
    pdfWorkers: pdfWorkersOn(runPdfTask),
    pageDrawing: createPageDrawing(pageTasks),
    stampIssuer: platformStampIssuer,
    photoChecker: scriptedPhotoChecker,
    ...options.services
  };
  await scheduleRecurringJobs(services, jobList);
  const app = createApp(services);

  return {
    fetch: async (request: Request) => app.fetch(request),
    services,
    clock,
    mails,
    runJobs: () => runDueJobs(services, jobList),
    seed: seeding(services),
    async close() {
      await connection.db.destroy();
      await rm(folder, { recursive: true, force: true });
    }
  };
}
