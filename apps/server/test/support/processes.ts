import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import PostalMime from 'postal-mime';
import { createClient, type SentMail } from './api-client';

type Environment = Record<string, string | undefined>;

/** What differs between the unit tests, the browser tests and the benchmarks. */
export interface Host {
  /** The path of the built `esign.js`. */
  cli: string;
  atEnd(cleanUp: () => unknown): void;
}

async function eventually<Found>(
  look: () => Found | undefined | Promise<Found | undefined>,
  failure: string
) {
  for (const deadline = Date.now() + 45_000; Date.now() < deadline; await pause(20)) {
    const found = await look();
    if (found) return found;
  }
  throw new Error(failure);
}

export function scratchFolder({ atEnd }: Pick<Host, 'atEnd'>): string {
  const folder = mkdtempSync(join(tmpdir(), 'esign-test-'));
  atEnd(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** Starts the built `esign` command, through `launcher` if given. It ends with the test. */
function launch(host: Host, args: string[], env: Environment, launcher: string[] = []) {
  const [command = '', ...rest] = [...launcher, process.execPath, host.cli, ...args];
  const child = spawn(command, rest, { env: { PATH: process.env.PATH, PORT: '0', ...env } });
  const printed = { stdout: '', stderr: '' };
  child.stdout.on('data', chunk => (printed.stdout += chunk));
  child.stderr.on('data', chunk => (printed.stderr += chunk));
  const ended = once(child, 'close').then(([code]) => code as number | null);

  function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    return ended;
  }
  host.atEnd(async () => void (await stop('SIGKILL')));
  return { child, printed, ended, stop };
}

export async function runCliOn(host: Host, args: string[], env: Environment = {}) {
  const { printed, ended } = launch(host, args, env);
  return { code: await ended, ...printed };
}

export async function parseMail(raw: Buffer): Promise<SentMail> {
  const { to, subject = '', text = '' } = await PostalMime.parse(raw);
  return { to: to![0]!.address!, subject, text };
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
export async function spawnServerOn(
  host: Host,
  command: 'demo' | 'serve',
  options: { dataDir?: string; env?: Environment; launcher?: string[] } = {}
) {
  const { dataDir = scratchFolder(host), env, launcher } = options;
  const earlier = new Set(outboxFiles(dataDir));
  const { child, printed, stop } = launch(
    host,
    [command],
    { ESIGN_DATA_DIR: dataDir, ...env },
    launcher
  );
  const output = () => printed.stdout + printed.stderr;
  const address = () => /is ready at (https?:\/\/[^\s"]+)/.exec(output())?.[1];
  await eventually(() => address() ?? child.exitCode !== null, 'The server never became ready');
  const url = address();
  if (!url) throw new Error(`The server did not start:\n${output()}`);

  /** Waits for such a mail that is new since the start, and was not asked for before. */
  const mailTo = (to: string, subject = /./) =>
    eventually(async () => {
      for (const file of outboxFiles(dataDir).reverse()) {
        if (earlier.has(file) || handedOut.has(file)) continue;
        const mail = await parseMail(readFileSync(file));
        if (mail.to !== to || !subject.test(mail.subject)) continue;
        handedOut.add(file);
        return mail;
      }
    }, `No mail to ${to} matches ${subject}`);

  return { url, dataDir, pid: child.pid!, output, stop, ...createClient(url, fetch, mailTo) };
}

export type SpawnedServer = Awaited<ReturnType<typeof spawnServerOn>>;
