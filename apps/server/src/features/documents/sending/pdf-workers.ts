import { SECOND } from '../../../platform/clock';
import { ApiError } from '../../../platform/http/api-error';
import { createWorkerPool, type WorkerLimits } from '../../../platform/workers/worker-pool';
import { RefusedFile } from './refused-file';
import type { PdfSource } from './tasks/pdf-source';
import type { PdfTasks, runPdfTask } from './tasks/pdf-tasks';

type OffThread<Task> = Task extends (bytes: Uint8Array, ...rest: infer Rest) => infer Result
  ? (source: PdfSource, ...rest: Rest) => Promise<Awaited<Result>>
  : never;

/** The work that parses a whole PDF, and so must stay off the request thread. */
export type PdfWorkers = { [Name in keyof PdfTasks]: OffThread<PdfTasks[Name]> } & {
  close(): Promise<void>;
};

const SHARED = { waiting: 100, overLimit: 'pdf_too_complex' } as const;
/** A file can take both times in turn, and together they are less than the 20 s that the app waits. */
const LANES: Record<'light' | 'heavy', WorkerLimits> = {
  light: { ...SHARED, threads: 2, time: 3 * SECOND, heapMegabytes: 64 },
  heavy: {
    ...SHARED,
    threads: 1,
    time: 15 * SECOND,
    heapMegabytes: 192,
    waiting: 20,
    idleTime: 10 * SECOND
  }
};

/**
 * Heavy files take turns on one thread, which bounds their memory and keeps them out of the way of
 * the others. A file is heavy if it says so, or once it passes the light threads' limits.
 */
export function createPdfWorkers(script: URL, lanes = LANES): PdfWorkers {
  const light = createWorkerPool(script, lanes.light);
  const heavy = createWorkerPool(script, lanes.heavy);

  const run: typeof runPdfTask = async (...task) => {
    const done = await light
      .run<{ result: unknown } | undefined>('runIfLight', task)
      .catch(unlessOverLimit);
    return done ? done.result : heavy.run('run', task);
  };
  return pdfWorkersOn(
    (...task) => run(...task).catch(reviveRefusal),
    async () => void (await Promise.all([light.close(), heavy.close()]))
  );
}

function unlessOverLimit(error: unknown): undefined {
  if (!(error instanceof ApiError && error.code === SHARED.overLimit)) throw error;
}

/** An error leaves its thread with its properties, but not its class. */
function reviveRefusal(error: Partial<RefusedFile>): never {
  throw error.code && error.flaw ? new RefusedFile(error.code, error.flaw) : error;
}

export function pdfWorkersOn(run: typeof runPdfTask, close = async () => {}): PdfWorkers {
  const task = <Name extends keyof PdfTasks>(name: Name) =>
    ((source: PdfSource, ...rest: unknown[]) => run(name, source, rest)) as PdfWorkers[Name];
  return {
    readUpload: task('readUpload'),
    proposePlaces: task('proposePlaces'),
    prepareUpload: task('prepareUpload'),
    rebuildState: task('rebuildState'),
    findQr: task('findQr'),
    withoutQr: task('withoutQr'),
    close
  };
}

declare module '../../../platform/services' {
  interface Services {
    pdfWorkers: PdfWorkers;
  }
}
