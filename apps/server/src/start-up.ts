import { jobList } from './jobs/job-list';
import { scheduleRecurringJobs } from './jobs/job-runner';
import type { Services } from './services';

/** What must be in place before the first request. Several processes may run it at once. */
export async function startUp(services: Services): Promise<void> {
  await scheduleRecurringJobs(services, jobList);
}
