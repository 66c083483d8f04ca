import { onTestFinished } from 'vitest';
import { createInMemoryServer, type InMemoryOptions } from '../../src/start/in-memory';
import { createClient } from './api-client';
import { createDatabase } from './scratch';
import { filesUnder } from './stored-files';

/** The in-memory server with a client for it. The caller closes it. */
export async function openServer(options: InMemoryOptions = {}) {
  const database = await createDatabase();
  const server = await createInMemoryServer({ databaseUrl: database?.url, ...options });

  /** Runs the due jobs, and answers with the newest such mail. */
  async function mailTo(address: string, subject = /./) {
    await server.runJobs();
    const mail = server.mails.findLast(mail => mail.to === address && subject.test(mail.subject));
    if (!mail) throw new Error(`No mail to ${address} matches ${subject}`);
    return mail;
  }

  return {
    ...server,
    ...createClient(server.services.settings.publicUrl, server.fetch, mailTo),
    storedFiles: () => filesUnder(server.services.settings.dataDir),
    async close() {
      await server.close();
      await database?.drop();
    }
  };
}

export type TestServer = Awaited<ReturnType<typeof openServer>>;

/** The same, closed when the test ends. */
export async function startServer(options?: InMemoryOptions): Promise<TestServer> {
  const server = await openServer(options);
  onTestFinished(server.close);
  return server;
}
