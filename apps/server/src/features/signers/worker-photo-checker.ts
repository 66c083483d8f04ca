import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { MINUTE, SECOND } from '../../platform/clock';
import { ApiError } from '../../platform/http/api-error';
import type { PhotoChecker, PhotoVerdict } from './photo-check';

interface Limits {
  timeout: number;
  idle: number;
  waiting: number;
}

const LIMITS: Limits = { timeout: 30 * SECOND, idle: MINUTE, waiting: 12 };

/**
 * Checks one pair at a time in a process of its own, started on first use and ended when idle. A
 * thread would keep the decoders' memory afterwards, and take the server down if one crashed.
 */
export function createWorkerPhotoChecker(script: URL, limits = LIMITS): PhotoChecker {
  let worker: ChildProcess | undefined;
  let idleTimer: NodeJS.Timeout | undefined;
  let queue: Promise<unknown> = Promise.resolve();
  let waiting = 0;

  function stop() {
    clearTimeout(idleTimer);
    worker?.kill('SIGKILL');
    worker = undefined;
  }

  async function ask(paths: object): Promise<PhotoVerdict> {
    clearTimeout(idleTimer);
    if (!worker?.connected) worker = fork(script, { serialization: 'advanced', execArgv: [] });
    const settled = new AbortController();
    const deadline = setTimeout(stop, limits.timeout);
    try {
      const answer = once(worker, 'message', settled);
      const death = once(worker, 'exit', settled).then(([code, signal]) => {
        throw new Error(`The photo check ended with ${signal ?? code}.`);
      });
      worker.send(paths);
      const [verdict] = await Promise.race([answer, death]);
      return verdict;
    } finally {
      settled.abort();
      clearTimeout(deadline);
      idleTimer = setTimeout(stop, limits.idle).unref();
    }
  }

  return {
    async check(paths) {
      if (waiting >= limits.waiting) throw new ApiError('identity_check_busy');
      waiting++;
      const verdict = queue.then(() => ask(paths)).finally(() => waiting--);
      queue = verdict.catch(() => undefined);
      return verdict;
    },
    close: () => queue.then(stop)
  };
}
