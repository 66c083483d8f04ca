import { setImmediate as nextTurn, setTimeout as pause } from 'node:timers/promises';
import { instant, SECOND } from '../clock';
import type { Services } from '../services';
import type { Job } from './job';
import { LANES, type Lane } from './lanes';
import { runNextJob } from './run-next-job';

/** Finds retries, and jobs that other processes queued. */
const POLL_INTERVAL = SECOND / 2;

/** Milliseconds for the request that queued a job to answer, before the job takes the thread. */
const HEAD_START = 10;

/** Makes each recurring job due now, so that it catches up after downtime. */
export async function scheduleRecurringJobs({ db, clock }: Services, jobs: Job[]): Promise<void> {
  const runAt = instant(clock);
  for (const { name, lane } of jobs.filter(job => job.every !== undefined)) {
    await db
      .insertInto('jobs')
      .values({ id: name, name, lane, payload: 'null', runAt })
      .onConflict(conflict =>
        conflict.column('id').doUpdateSet({ runAt, lane }).where('jobs.lease', 'is', null)
      )
      .execute();
  }
}

/** Runs all that is due, and all that this queues in turn. */
export async function runDueJobs(services: Services, jobs: Job[]): Promise<void> {
  for (let busy = true; busy;) {
    busy = false;
    for (const lane of LANES) while (await runNextJob(services, jobs, lane)) busy = true;
  }
}

/** Runs jobs in the background. The function that it answers with finishes those begun, and stops. */
export function startJobRunner(services: Services, jobs: Job[]): () => Promise<void> {
  const working = new Map<Lane, Promise<void>>();
  const woken = new Set<Lane>();
  const failing = new Set<Lane>();
  let stopped = false;

  async function work(lane: Lane) {
    await pause(HEAD_START);
    try {
      do {
        woken.delete(lane);
        // SQLite answers without yielding, so a long queue would keep requests out.
        await nextTurn();
      } while (!stopped && ((await runNextJob(services, jobs, lane)) || woken.has(lane)));
      failing.delete(lane);
    } catch (err) {
      // Once per outage, not once per poll.
      if (!failing.has(lane)) services.log.error({ err, lane }, 'could not reach the job queue');
      failing.add(lane);
    }
    working.delete(lane);
  }

  function wake(lane: Lane) {
    if (working.has(lane)) woken.add(lane);
    else working.set(lane, work(lane));
  }

  const wakeAll = () => LANES.forEach(wake);
  const poll = setInterval(wakeAll, POLL_INTERVAL);
  services.jobSignal.on('queued', wake);
  wakeAll();

  return async () => {
    stopped = true;
    clearInterval(poll);
    services.jobSignal.off('queued', wake);
    await Promise.all(working.values());
  };
}
