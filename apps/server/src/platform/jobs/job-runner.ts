import { instant, SECOND } from '../clock';
import type { Services } from '../services';
import { createCrew } from './crew';
import type { Job } from './job';
import { LANES, MAIL_LANES, OWN_LANES, type Lane } from './lanes';
import { claimJob, runJob } from './run-job';

/** Finds retries, and jobs that other processes queued. */
const POLL_INTERVAL = SECOND / 2;

/** Milliseconds for the request that queued a job to answer, before the job takes the thread. */
const headStart = (lane: Lane) => (lane === 'urgent' ? 10 : 100);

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
    for (const lane of LANES) {
      for (let claimed; (claimed = await claimJob(services, jobs, lane)); busy = true) {
        await runJob(services, claimed);
      }
    }
  }
}

/** Runs jobs in the background. The function that it answers with finishes those begun, and stops. */
export function startJobRunner(services: Services, jobs: Job[]): () => Promise<void> {
  const crews = [
    createCrew(services, jobs, MAIL_LANES, services.settings.smtpConnections),
    ...OWN_LANES.map(lane => createCrew(services, jobs, [lane], 1))
  ];
  const wake = (lane: Lane) => crews.find(crew => crew.lanes.includes(lane))?.wake(headStart(lane));
  const wakeAll = () => crews.forEach(crew => crew.wake());
  const poll = setInterval(wakeAll, POLL_INTERVAL);
  services.jobSignal.on('queued', wake);
  wakeAll();

  return async () => {
    clearInterval(poll);
    services.jobSignal.off('queued', wake);
    await Promise.all(crews.map(crew => crew.stop()));
  };
}
