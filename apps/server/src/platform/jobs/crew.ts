import { setImmediate as nextTurn, setTimeout as pause } from 'node:timers/promises';
import type { Services } from '../services';
import type { Job } from './job';
import type { Lane } from './lanes';
import { createPace } from './pace';
import { claimJob, runJob, type ClaimedJob } from './run-job';

/** Runs up to `size` jobs at once from its lanes, the earlier lanes first. */
export function createCrew(services: Services, jobs: Job[], lanes: readonly Lane[], size: number) {
  const pace = createPace(size);
  const running = new Map<ClaimedJob, Promise<void>>();
  let filling: Promise<void> | undefined;
  let [isWoken, isStopped, isFailing] = [false, false, false];

  /** Once per outage, not once per poll. */
  function noteOutage(err: unknown) {
    if (!isFailing) services.log.error({ err, lanes }, 'could not reach the job queue');
    isFailing = true;
  }

  async function claimNext() {
    const width = pace.width();
    if (isStopped || running.size >= width) return undefined;
    const rows = [...running.keys()].map(({ row }) => row);
    const inDoubt = rows.flatMap(({ target }) => (target && !pace.trusts(target) ? target : []));
    // The last place is kept for the first lane.
    const hasRoom = rows.filter(row => row.lane !== lanes[0]).length < Math.max(1, width - 1);
    for (const lane of hasRoom ? lanes : lanes.slice(0, 1)) {
      const claimed = await claimJob(services, jobs, lane, inDoubt);
      isFailing = false;
      if (claimed) return claimed;
    }
  }

  async function run(claimed: ClaimedJob) {
    const result = await runJob(services, claimed).catch(noteOutage);
    if (result === 'slow down') pace.slowDown();
    if (result === 'done' && claimed.row.target) pace.trust(claimed.row.target);
    running.delete(claimed);
    wake();
  }

  async function fill(delay: number) {
    await (delay > 0 ? pause(delay) : nextTurn());
    while (isWoken) {
      isWoken = false;
      const claimed = await claimNext().catch(noteOutage);
      if (claimed) running.set(claimed, run(claimed));
      // SQLite answers without yielding, so a long queue would keep requests out.
      await nextTurn();
      isWoken ||= Boolean(claimed);
    }
    filling = undefined;
  }

  function wake(delay = 0) {
    isWoken = true;
    filling ??= fill(delay);
  }

  return {
    lanes,
    wake,
    async stop() {
      isStopped = true;
      await filling;
      await Promise.all(running.values());
    }
  };
}
