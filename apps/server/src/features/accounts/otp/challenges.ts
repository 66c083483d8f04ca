import { HOUR, instant } from '../../../platform/clock';
import type { Tx } from '../../../platform/storage/transaction';
import type { AccountTables } from '../tables';

export type OtpPurpose = AccountTables['otpChallenges']['purpose'];

/** Without it, a new challenge each minute would give 180 guesses an hour. */
export const WRONG_CODES_PER_HOUR = 15;

export const codeHash = ({ vault }: Tx, challengeId: string, code: string) =>
  vault.fingerprint(`otp:${challengeId}`, code);

/** When the holder may guess again, if they have used up the hour's wrong codes. */
export async function blockedUntil(tx: Tx, holder: string): Promise<Date | undefined> {
  const recent = await tx.db
    .selectFrom('otpChallenges')
    .select(['attempts', 'createdAt'])
    .where('holder', '=', holder)
    .where('createdAt', '>', instant(tx.clock, -HOUR))
    .where('attempts', '>', 0)
    .orderBy('createdAt', 'desc')
    .execute();
  let wrong = 0;
  const last = recent.find(({ attempts }) => (wrong += attempts) >= WRONG_CODES_PER_HOUR);
  return last && new Date(Date.parse(last.createdAt) + HOUR);
}

export async function withdrawOtps(tx: Tx, holder: string, purpose?: OtpPurpose): Promise<void> {
  const open = tx.db
    .updateTable('otpChallenges')
    .set({ state: 'replaced' })
    .where('holder', '=', holder)
    .where('state', '=', 'open');
  await (purpose ? open.where('purpose', '=', purpose) : open).execute();
}
