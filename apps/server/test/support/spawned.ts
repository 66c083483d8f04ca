import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import PostalMime from 'postal-mime';
import { onTestFinished, vi } from 'vitest';
import { createClient, type SentMail } from './api-client';
import { tempFolder } from './scratch';

type Environment = Record<string, string | undefined>;
const PATIENTLY = { timeout: 45_000, interval: 20 };

/** Starts the built `esign` command, through `launcher` if given. It ends with the test. */
function launch(args: string[], env: Environment, launcher: string[] = []) {
  const [command, ...rest] = [...launcher, process.execPath, process.env.ESIGN_TEST_CLI!, ...args];
  const child = spawn(command, rest, { env: { PATH: process.env.PATH, PORT: '0', ...env } });
  const printed = { stdout: '', stderr: '' };
  child.stdout.on('data', chunk => (printed.stdout += chunk));
  child.stderr.on('data', chunk => (printed.stderr += chunk));
  const ended = once(child, 'close').then(([code]) => code as number | null);

  function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    return ended;
  }
  onTestFinished(async () => void (await stop('SIGKILL')));
  return { child, printed, ended, stop };
}

export async function runCli(args: string[], env: Environment = {}) {
  const { printed, ended } = launch(args, env);
  return { code: await ended, ...printed };
}

export async function parseMail(raw: Buffer): Promise<SentMail> {
  const { to, subject = '', text = '' } = await PostalMime.parse(raw);
  return { to: to![0].address!, subject, text };
}

const outboxFiles = (dataDir: string) => {
  const outbox = join(dataDir, 'outbox');
  return existsSync(outbox) ? readdirSync(outbox).map(name => join(outbox, name)) : [];
};

/** Every mail in the data folder's outbox, oldest first. */
export const readOutbox = (dataDir: string) =>
  Promise.all(outboxFiles(dataDir).map(file => parseMail(readFileSync(file))));

const handedOut = new Set<string>();

/** The real server in a process of its own, on a free port. */
export async function spawnServer(
  command: 'demo' | 'serve',
  options: { dataDir?: string; env?: Environment; launcher?: string[] } = {}
) {
  const { dataDir = tempFolder(), env, launcher } = options;
  const earlier = new Set(outboxFiles(dataDir));
  const { child, printed, stop } = launch([command], { ESIGN_DATA_DIR: dataDir, ...env }, launcher);
  const output = () => printed.stdout + printed.stderr;
  const address = () => /is ready at (https?:\/\/[^\s"]+)/.exec(output())?.[1];
  await vi.waitUntil(() => address() ?? child.exitCode !== null, PATIENTLY);
  const url = address();
  if (!url) throw new Error(`The server did not start:\n${output()}`);

  /** Waits for such a mail that is new since the start, and was not asked for before. */
  const mailTo = (to: string, subject = /./) =>
    vi.waitFor(async () => {
      for (const file of outboxFiles(dataDir).reverse()) {
        if (earlier.has(file) || handedOut.has(file)) continue;
        const mail = await parseMail(readFileSync(file));
        if (mail.to !== to || !subject.test(mail.subject)) continue;
        handedOut.add(file);
        return mail;
      }
      throw new Error(`No mail to ${to} matches ${subject}`);
    }, PATIENTLY);

  return { url, dataDir, pid: child.pid!, output, stop, ...createClient(url, fetch, mailTo) };
}

export type SpawnedServer = Awaited<ReturnType<typeof spawnServer>>;
