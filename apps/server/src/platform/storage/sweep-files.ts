import { HOUR } from '../clock';
import type { Job } from '../jobs/job';

export const sweepFiles: Job = {
  name: 'sweep-files',
  lane: 'work',
  every: HOUR,
  run: ({ files }) => files.sweep()
};
