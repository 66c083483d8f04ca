import { DAY, HOUR, instant } from '../../platform/clock';
import type { Job } from '../../platform/jobs/job';

const TABLES = [
  'sessionTokens',
  'accountLinks',
  'otpChallenges',
  'deviceChallenges',
  'proofs'
] as const;

export const forgetExpiredCredentials: Job = {
  name: 'forget-expired-credentials',
  lane: 'work',
  every: HOUR,
  async run({ db, clock }) {
    // A day late, since the hourly caps count challenges and links that have expired.
    for (const table of TABLES) {
      await db.deleteFrom(table).where('expiresAt', '<', instant(clock, -DAY)).execute();
    }
  }
};
