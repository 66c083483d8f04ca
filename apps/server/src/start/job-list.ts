import { forgetUploads } from '../features/documents/sending/forget-uploads';
import { upgradeFilesJob } from '../features/documents/long-term/upgrade';
import { documentJobs } from '../features/documents/jobs';
import { forgetExpiredCredentials } from '../features/accounts/forget-expired-credentials';
import { destroyExpiredKeys } from '../features/certificates/revocation';
import { sendMailJobs } from '../platform/mail/send-mail-job';
import { askRegistry } from '../features/signers/ask-registry';
import { affixStampsJob } from '../features/stamps/affix-stamps';
import { removeFileJob } from '../platform/storage/new-file';
import { sweepFiles } from '../platform/storage/sweep-files';
import type { Job } from '../platform/jobs/job';

export const jobList: Job[] = [
  // Accounts, mail and files
  ...Object.values(sendMailJobs),
  forgetExpiredCredentials,
  removeFileJob,
  sweepFiles,
  // Signers and certificates
  askRegistry,
  destroyExpiredKeys,
  // Documents
  affixStampsJob,
  ...documentJobs,
  upgradeFilesJob,
  forgetUploads
];
