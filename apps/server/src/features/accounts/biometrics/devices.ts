import type { EnrolledDevice, OtpChallenge } from '@esign/domain';
import { randomUUID } from 'node:crypto';
import { instant } from '../../../platform/clock';
import { invalidInput } from '../../../platform/http/api-error';
import { queueMail, type MailText } from '../../../platform/mail/queue-mail';
import type { Services } from '../../../platform/services';
import type { Account } from '../../../platform/http/caller';
import { withPassword } from '../check-password';
import { FORGOT_PATH } from '../links/account-links';
import { sendOtp } from '../otp/send-otp';
import { redeemOtp } from '../otp/verify-otp';
import { getUser, userKey } from '../users';

/** A wiped or sold phone never says goodbye, so past this many the oldest key is dropped. */
const MAX_DEVICES = 10;

const enrolledMail = (resetUrl: string): MailText => ({
  id: {
    subject: 'Biometrik diaktifkan',
    paragraphs: [
      'Sebuah perangkat kini dapat masuk dan menandatangani sebagai Anda dengan biometrik.',
      'Jika itu bukan Anda, segera ganti kata sandi. Semua perangkat akan dicabut:',
      resetUrl
    ]
  },
  en: {
    subject: 'Biometrics turned on',
    paragraphs: [
      'A device can now sign in and sign documents as you, with biometrics.',
      'If that was not you, change your password now. That removes every device:',
      resetUrl
    ]
  }
});

/** A device key can sign, so it takes both the password and a mailed code. */
export async function startEnrolment(
  services: Services,
  { userId, email }: Account,
  password: string
): Promise<OtpChallenge> {
  const challenge = await withPassword(services, await getUser(services, userId), password, tx =>
    sendOtp(tx, {
      holder: userKey(userId),
      purpose: 'enrol',
      scope: '',
      email,
      reason: {
        id: 'Kode ini untuk mengaktifkan biometrik di sebuah perangkat.',
        en: 'It turns on biometrics on a device.'
      }
    })
  );
  if (!challenge) throw invalidInput({ password: 'password_wrong' });
  return challenge;
}

export function enrolDevice(
  services: Services,
  { userId, email }: Account,
  { publicKey, ...answer }: { challengeId: string; code: string; publicKey: string }
): Promise<EnrolledDevice> {
  return redeemOtp(services, { ...answer, holder: userKey(userId), purpose: 'enrol' }, async tx => {
    const newest = tx.db
      .selectFrom('devices')
      .select('id')
      .where('userId', '=', userId)
      .orderBy('createdAt', 'desc')
      .limit(MAX_DEVICES - 1);
    await tx.db
      .deleteFrom('devices')
      .where('userId', '=', userId)
      .where('id', 'not in', newest)
      .execute();

    const id = randomUUID();
    await tx.db
      .insertInto('devices')
      .values({ id, userId, publicKey, createdAt: instant(tx.clock) })
      .execute();
    await queueMail(tx, { to: email, text: enrolledMail(tx.settings.publicUrl + FORGOT_PATH) });
    return { deviceId: id };
  });
}

export async function removeDevice({ db }: Services, { userId }: Account, deviceId: string) {
  await db.deleteFrom('devices').where('id', '=', deviceId).where('userId', '=', userId).execute();
}
