import { EventEmitter } from 'node:events';
import type { Lane } from './lanes';

/** Tells this process's runner about a new job, so that it need not wait for its next poll. */
export class JobSignal extends EventEmitter<{ queued: [Lane] }> {}
