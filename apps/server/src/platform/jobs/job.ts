import { instant, SECOND } from '../clock';
import type { Services } from '../services';
import { newId } from '../storage/new-id';
import type { Tx } from '../storage/transaction';
import type { Lane } from './lanes';

/** All that it takes to queue a job, so a feature can queue one that a later feature runs. */
export interface JobKind<Payload> {
  name: string;
  lane: Lane;
  /** Never set: it ties the payload's type to the name. */
  payload?: Payload;
}

export interface Job<Payload = unknown> extends JobKind<Payload> {
  /** Makes the job recurring: it runs at start, and this many milliseconds after each run. */
  every?: number;
  /** Milliseconds to wait after the given number of failures, or undefined to give up. */
  retryAfter?(failures: number): number | undefined;
  /** A crash can repeat a run, so it must look at what is already done. `attempt` counts from 1. */
  run(services: Services, payload: Payload, attempt: number): Promise<void>;
}

/** A failure by which the other side asks for less. The job's whole crew then eases off. */
export class SlowDown extends Error {}

/** One second, doubling up to `longest`, without end. */
export const backOff = (longest: number) => (failures: number) =>
  Math.min(SECOND * 2 ** (failures - 1), longest);

/** Queues a job in the transaction of its cause. The payload is stored as plain JSON. */
export async function enqueue<Payload>(
  tx: Tx,
  job: JobKind<Payload>,
  payload: NoInfer<Payload>,
  { id = newId(), delay = 0, target }: { id?: string; delay?: number; target?: string } = {}
): Promise<void> {
  await tx.db
    .insertInto('jobs')
    .values({
      id,
      name: job.name,
      lane: job.lane,
      target,
      payload: JSON.stringify(payload ?? null),
      runAt: instant(tx.clock, delay)
    })
    .execute();
  if (delay === 0) tx.afterCommit(() => tx.jobSignal.emit('queued', job.lane));
}
