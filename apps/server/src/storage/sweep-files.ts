import { HOUR } from '../clock';
import type { Job } from '../jobs/job';

export const sweepFiles: Job = {
  name: 'sweep-files',
  lane: 'work',
  every: 6 * HOUR,
  run: ({ files }) => files.sweep()
};
