import { OTP, type OtpChallenge, type Wording } from '@esign/domain';
import { randomInt, randomUUID } from 'node:crypto';
import { instant, MINUTE, SECOND } from '../../../platform/clock';
import { ApiError } from '../../../platform/http/api-error';
import { queueMail, type MailText } from '../../../platform/mail/queue-mail';
import type { Services } from '../../../platform/services';
import { lock, transact, type Tx } from '../../../platform/storage/transaction';
import { blockedUntil, codeHash, withdrawOtps, type OtpPurpose } from './challenges';

export interface OtpRequest {
  /** Whose code it is, such as `signer:<id>`. The waiting time and the hourly cap are per holder. */
  holder: string;
  purpose: OtpPurpose;
  /** What the code confirms. Verifying the code gives it back. */
  scope: string;
  email: string;
  /** One sentence on what the code is for. */
  reason: Wording;
}

const RESEND_WAIT = OTP.resendSeconds * SECOND;

const otpMail = (code: string, reason: Wording): MailText => ({
  id: {
    subject: `${code} - kode eSign Anda`,
    paragraphs: [
      `Kode Anda: ${code}`,
      reason.id,
      `Berlaku ${OTP.validMinutes} menit. Jangan berikan kepada siapa pun.`
    ]
  },
  en: {
    subject: 'your eSign code',
    paragraphs: [
      `Your code: ${code}`,
      reason.en,
      `It is valid for ${OTP.validMinutes} minutes. Give it to no one.`
    ]
  }
});

async function refuseIfTooSoon(tx: Tx, { holder, purpose }: OtpRequest) {
  const blocked = await blockedUntil(tx, holder);
  if (blocked) {
    const minutes = Math.ceil((blocked.getTime() - tx.clock.now().getTime()) / MINUTE);
    throw new ApiError('otp_blocked', { resendAt: blocked.toISOString(), minutes });
  }
  const unused = await tx.db
    .selectFrom('otpChallenges')
    .select('createdAt')
    .where('holder', '=', holder)
    .where('createdAt', '>', instant(tx.clock, -RESEND_WAIT))
    .where('purpose', '=', purpose)
    .where('state', '=', 'open')
    .executeTakeFirst();
  if (unused) throw new ApiError('otp_too_soon', { resendAt: resendTime(unused.createdAt) });
}

const resendTime = (createdAt: string) =>
  new Date(Date.parse(createdAt) + RESEND_WAIT).toISOString();

/** Mails a code, which replaces any that the holder has not used. */
export function sendOtp(services: Services, request: OtpRequest): Promise<OtpChallenge> {
  const { holder, purpose, scope, email, reason } = request;
  return transact(services, async tx => {
    await lock(tx, holder);
    await refuseIfTooSoon(tx, request);
    await withdrawOtps(tx, holder, purpose);

    const id = randomUUID();
    const code = String(randomInt(10 ** OTP.digits)).padStart(OTP.digits, '0');
    const createdAt = instant(tx.clock);
    const expiresAt = new Date(Date.parse(createdAt) + OTP.validMinutes * MINUTE).toISOString();
    const challenge = { id, holder, purpose, scope, createdAt, expiresAt };
    await tx.db
      .insertInto('otpChallenges')
      .values({ ...challenge, codeHash: codeHash(tx, id, code), state: 'open' })
      .execute();
    const text = otpMail(code, reason);
    await queueMail(tx, { to: email, text, priority: 'urgent', worthlessAt: expiresAt });
    return { challengeId: id, expiresAt, resendAt: resendTime(createdAt) };
  });
}
