import { instant, MINUTE, SECOND } from '../clock';
import type { Services } from '../services';
import { newId } from '../storage/new-id';
import { backOff, SlowDown, type Job } from './job';
import type { Lane } from './lanes';

/** Short, so that a killed process's job is soon taken up. A live one keeps renewing it. */
export const LEASE = 15 * SECOND;

const defaultRetry = backOff(5 * MINUTE);

export type ClaimedJob = NonNullable<Awaited<ReturnType<typeof claimJob>>>;

/** Takes the lease on the lane's longest-due job, passing over those for the given targets. */
export async function claimJob(
  { db, clock }: Services,
  jobs: Job[],
  lane: Lane,
  passOver: string[] = []
) {
  // During an upgrade, a newer process may queue a job that this one does not know.
  const known = new Map(jobs.map(job => [job.name, job]));
  for (;;) {
    const now = instant(clock);
    const due = await db
      .selectFrom('jobs')
      .select('id')
      .where('lane', '=', lane)
      .where('runAt', '<=', now)
      .where('name', 'in', [...known.keys()])
      .$if(passOver.length > 0, query =>
        query.where(eb => eb('target', 'is', null).or('target', 'not in', passOver))
      )
      .orderBy('runAt')
      .orderBy('id')
      .limit(1)
      .executeTakeFirst();
    if (!due) return undefined;

    // Of the processes that saw it due, only the first still finds it so.
    const lease = newId();
    const row = await db
      .updateTable('jobs')
      .set({ lease, runAt: instant(clock, LEASE) })
      .where('id', '=', due.id)
      .where('runAt', '<=', now)
      .returningAll()
      .executeTakeFirst();
    const job = row && known.get(row.name);
    if (job) return { job, row, lease };
  }
}

/** Runs a job, and then removes it or sets its next time. */
export async function runJob(services: Services, { job, row, lease }: ClaimedJob) {
  const { db, clock, log } = services;
  let result: 'done' | 'failed' | 'slow down' = 'done';
  const update = db.updateTable('jobs').where('id', '=', row.id).where('lease', '=', lease);
  const heartbeat = setInterval(() => {
    update
      .set({ runAt: instant(clock, LEASE) })
      .execute()
      .catch((err: unknown) => log.warn({ err, job: job.name }, 'could not renew a lease'));
  }, LEASE / 5);

  let next: { wait?: number; attempts: number; lastError: string | null };
  try {
    await job.run(services, JSON.parse(row.payload), row.attempts + 1);
    next = { wait: job.every, attempts: 0, lastError: null };
  } catch (err) {
    result = err instanceof SlowDown ? 'slow down' : 'failed';
    const attempts = row.attempts + 1;
    const wait = job.every ?? (job.retryAfter ?? defaultRetry)(attempts);
    log.warn({ err, job: job.name, attempts, retryInMs: wait }, 'job failed');
    next = { wait, attempts, lastError: String(err) };
  } finally {
    clearInterval(heartbeat);
  }

  const { wait, ...outcome } = next;
  if (wait === undefined) {
    await db.deleteFrom('jobs').where('id', '=', row.id).where('lease', '=', lease).execute();
  } else {
    await update.set({ ...outcome, lease: null, runAt: instant(clock, wait) }).execute();
  }
  return result;
}
