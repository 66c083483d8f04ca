import type { ErrorCode } from '@esign/domain';
import { fileURLToPath } from 'node:url';
import type { Pool } from 'workerpool';
import { MINUTE } from '../clock';
import { ApiError } from '../http/api-error';
import { systemErrorCode } from '../storage/error-code';

export interface WorkerLimits {
  threads: number;
  /** Milliseconds, counted from a task's start. */
  time: number;
  /** JavaScript's heap only: buffers and WebAssembly memory lie outside it. */
  heapMegabytes: number;
  /** Tasks that may wait for a thread. Any more are refused as `server_busy`. */
  waiting: number;
  /** The refusal for a task that passes its time or heap. */
  overLimit: ErrorCode;
  /** Milliseconds of rest after which the threads end and give their memory back. */
  idleTime?: number;
}

export interface WorkerPool {
  /** Calls a function that the script gave to `workerpool.worker`. */
  run<Result>(method: string, parameters: unknown[]): Promise<Result>;
  /** Ends the threads after their running tasks, and fails the waiting ones. The next task starts fresh ones. */
  close(): Promise<void>;
}

/** Threads start on first use and end when idle, so a resting server does not carry them. */
export function createWorkerPool(script: URL, limits: WorkerLimits): WorkerPool {
  const { idleTime = MINUTE } = limits;
  let pool: Pool | undefined;
  let idleTimer: NodeJS.Timeout | undefined;
  let unfinished = 0;

  async function close() {
    clearTimeout(idleTimer);
    const ending = pool;
    pool = undefined;
    await ending?.terminate();
  }

  async function run<Result>(method: string, parameters: unknown[]): Promise<Result> {
    const { default: workerpool } = await import('workerpool');
    if (unfinished >= limits.threads + limits.waiting) throw new ApiError('server_busy');
    pool ??= workerpool.pool(fileURLToPath(script), {
      maxWorkers: limits.threads,
      workerType: 'thread',
      // The default young generation would add about 40 MB to each busy thread.
      workerThreadOpts: {
        resourceLimits: {
          maxYoungGenerationSizeMb: 12,
          maxOldGenerationSizeMb: limits.heapMegabytes
        }
      }
    });
    clearTimeout(idleTimer);
    unfinished++;
    try {
      return (await pool.exec(method, parameters).timeout(limits.time)) as Result;
    } catch (error) {
      const isOverLimit =
        error instanceof workerpool.Promise.TimeoutError ||
        (error instanceof Error && systemErrorCode(error.cause) === 'ERR_WORKER_OUT_OF_MEMORY');
      throw isOverLimit ? new ApiError(limits.overLimit) : error;
    } finally {
      if (--unfinished === 0) idleTimer = setTimeout(() => void close(), idleTime).unref();
    }
  }

  return { run, close };
}
