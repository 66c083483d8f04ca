import { fileURLToPath } from 'node:url';
import type { Pool } from 'workerpool';
import { SECOND } from '../../../platform/clock';
import { ApiError } from '../../../platform/http/api-error';
import { systemErrorCode } from '../../../platform/storage/error-code';
import type { UploadResult, UploadTask } from './prepare-upload';

/** The work that parses a whole PDF, and so must stay off the request thread. */
export interface PdfWorkers {
  prepareUpload(task: UploadTask): Promise<UploadResult>;
  rebuildState(wholeFile: Uint8Array, pages: number[]): Promise<string>;
  close(): Promise<void>;
}

/** Two threads bound the memory that uploads take, and one hard file does not hold up the rest. */
const THREADS = 2;
const IDLE_TIME = 60 * SECOND;
/** The time is counted from a task's start, and is less than the 20 s that the app waits. */
const LIMITS = { time: 15 * SECOND, heapMegabytes: 512 };

/** Threads start on first use and end when idle, so a resting server does not carry them. */
export function createPdfWorkers(script: URL, limits = LIMITS): PdfWorkers {
  let pool: Pool | undefined;
  let idleTimer: NodeJS.Timeout | undefined;
  let running = 0;

  async function close() {
    clearTimeout(idleTimer);
    const ending = pool;
    pool = undefined;
    await ending?.terminate();
  }

  async function run<Result>(method: string, parameters: unknown[]): Promise<Result> {
    const { default: workerpool } = await import('workerpool');
    pool ??= workerpool.pool(fileURLToPath(script), {
      maxWorkers: THREADS,
      workerType: 'thread',
      workerThreadOpts: { resourceLimits: { maxOldGenerationSizeMb: limits.heapMegabytes } }
    });
    clearTimeout(idleTimer);
    running++;
    try {
      return (await pool.exec(method, parameters).timeout(limits.time)) as Result;
    } catch (error) {
      const isOverLimit =
        error instanceof workerpool.Promise.TimeoutError ||
        (error instanceof Error && systemErrorCode(error.cause) === 'ERR_WORKER_OUT_OF_MEMORY');
      throw isOverLimit ? new ApiError('pdf_too_complex') : error;
    } finally {
      if (--running === 0) idleTimer = setTimeout(() => void close(), IDLE_TIME).unref();
    }
  }

  return {
    prepareUpload: task => run('prepareUpload', [task]),
    rebuildState: (wholeFile, pages) => run('rebuildState', [wholeFile, pages]),
    close
  };
}

declare module '../../../platform/services' {
  interface Services {
    pdfWorkers: PdfWorkers;
  }
}
