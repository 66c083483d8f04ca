import { OTP } from '@esign/domain';
import { instant } from '../../../platform/clock';
import { ApiError } from '../../../platform/http/api-error';
import type { Services } from '../../../platform/services';
import { lock, transact, type Tx } from '../../../platform/storage/transaction';
import { blockedUntil, codeHash, type OtpPurpose } from './challenges';

export interface OtpAnswer {
  holder: string;
  purpose: OtpPurpose;
  challengeId: string;
  code: string;
}

/**
 * Spends a right code and runs `grant` in one transaction. Call it outside any other: the count
 * of a wrong guess must be committed although the call throws.
 */
export async function redeemOtp<T>(
  services: Services,
  { holder, purpose, challengeId, code }: OtpAnswer,
  grant: (tx: Tx, scope: string) => Promise<T>
): Promise<T> {
  const outcome = await transact(services, async tx => {
    await lock(tx, holder);
    const challenge = await tx.db
      .selectFrom('otpChallenges')
      .selectAll()
      .where('id', '=', challengeId)
      .where('holder', '=', holder)
      .where('purpose', '=', purpose)
      .where('state', '=', 'open')
      .where('attempts', '<', OTP.attempts)
      .where('expiresAt', '>', instant(tx.clock))
      .executeTakeFirst();
    if (!challenge || (await blockedUntil(tx, holder))) return new ApiError('otp_spent');

    const update = tx.db.updateTable('otpChallenges').where('id', '=', challengeId);
    if (challenge.codeHash !== codeHash(tx, challengeId, code)) {
      const attempts = challenge.attempts + 1;
      await update.set({ attempts }).execute();
      return new ApiError('otp_wrong', { attemptsLeft: OTP.attempts - attempts });
    }
    await update.set({ state: 'used' }).execute();
    return grant(tx, challenge.scope);
  });
  if (outcome instanceof ApiError) throw outcome;
  return outcome;
}
