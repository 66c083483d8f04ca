import { LRUCache } from 'lru-cache';
import { SECOND } from '../../platform/clock';
import { createWorkerPool, type WorkerLimits } from '../../platform/workers/worker-pool';
import type { PageTasks, Product } from './tasks';

const CACHE_BYTES = 32 * 1024 * 1024;
/** What an entry's key and wrapping weigh. */
const ENTRY_BYTES = 1024;

/** A pool of its own, so that a send never waits behind pictures. */
const LIMITS: WorkerLimits = {
  threads: 2,
  time: 10 * SECOND,
  heapMegabytes: 128,
  waiting: 200,
  overLimit: 'page_not_drawn'
};

export interface PageDrawing {
  tasks: PageTasks;
  /** Makes a thing once, however many ask for it at a time, and keeps it while there is room. */
  cached(key: string, make: () => Promise<Product>): Promise<Product>;
  close(): Promise<void>;
}

export function createPageDrawing(tasks: PageTasks, close = async () => {}): PageDrawing {
  const cache = new LRUCache<string, Product, () => Promise<Product>>({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ bytes }) => bytes.buffer.byteLength + ENTRY_BYTES,
    fetchMethod: (_key, _stale, { context }) => context(),
    // Otherwise a task fails when its entry is pushed out while it waits.
    ignoreFetchAbort: true
  });
  return { tasks, close, cached: (key, make) => cache.forceFetch(key, { context: make }) };
}

export function createPageWorkers(script: URL, limits?: Partial<WorkerLimits>): PageDrawing {
  const { run, close } = createWorkerPool(script, { ...LIMITS, ...limits });
  const tasks: PageTasks = {
    picture: (...parameters) => run('picture', parameters),
    text: (...parameters) => run('text', parameters),
    fingerprint: (...parameters) => run('fingerprint', parameters),
    compare: (...parameters) => run('compare', parameters)
  };
  return createPageDrawing(tasks, close);
}

declare module '../../platform/services' {
  interface Services {
    pageDrawing: PageDrawing;
  }
}
