import { forgetExpiredCredentials } from '../accounts/forget-expired-credentials';
import { destroyExpiredKeys } from '../certificates/revocation';
import { sendMailJob, sendUrgentMailJob } from '../mail/send-mail-job';
import { sweepFiles } from '../storage/sweep-files';
import type { Job } from './job';

export const jobList: Job[] = [
  // Accounts, mail and files
  sendMailJob,
  sendUrgentMailJob,
  forgetExpiredCredentials,
  sweepFiles
];
