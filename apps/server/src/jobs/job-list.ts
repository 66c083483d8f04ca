import { forgetExpiredCredentials } from '../accounts/forget-expired-credentials';
import { destroyExpiredKeys } from '../certificates/revocation';
import { expireDocumentsJob } from '../documents/expire-documents';
import { mailNoticesJob } from '../documents/notices/notices';
import { sendMailJob, sendUrgentMailJob } from '../mail/send-mail-job';
import { askRegistry } from '../signers/ask-registry';
import { affixStampsJob } from '../stamps/affix-stamps';
import { removeFileJob } from '../storage/new-file';
import { sweepFiles } from '../storage/sweep-files';
import type { Job } from './job';

export const jobList: Job[] = [
  // Accounts, mail and files
  sendMailJob,
  sendUrgentMailJob,
  forgetExpiredCredentials,
  removeFileJob,
  sweepFiles,
  // Signers and certificates
  askRegistry,
  destroyExpiredKeys,
  // Documents
  mailNoticesJob,
  affixStampsJob,
  expireDocumentsJob
];
