import type { Job } from '../../platform/jobs/job';
import { expireDocumentsJob } from './expire-documents';
import { announceEndingsJob, announceTurnsJob } from './notices/announce';
import { deliveryJobs } from './notices/deliver';
import { mailFailedJob, personChangedJob } from './notices/follow-changes';
import { remindSignersJob } from './notices/reminders';

export const documentJobs: Job[] = [
  expireDocumentsJob,
  announceTurnsJob,
  announceEndingsJob,
  ...deliveryJobs,
  remindSignersJob,
  personChangedJob,
  mailFailedJob
];
