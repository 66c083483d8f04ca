import { OTP, type OtpChallenge } from '@esign/domain';
import { addMinutes } from 'date-fns/addMinutes';
import { addSeconds } from 'date-fns/addSeconds';
import { clamp } from 'date-fns/clamp';
import { keptStore } from '@/api/kept';

/** A code that is in the user's mailbox. Its times are on this device's clock, which may be off. */
interface MailedCode {
  challengeId: string;
  /** What the code allows. It is of no use for anything else. */
  scope: string;
  expiresAt: number;
  resendAt: number;
}

// A phone may close the app while its owner reads their mail.
const mailedCode = keptStore<MailedCode | null>('mailed-code', null);

export function rememberCode(scope: string, { challengeId }: OtpChallenge): MailedCode {
  const now = new Date();
  const code = {
    challengeId,
    scope,
    expiresAt: addMinutes(now, OTP.validMinutes).getTime(),
    resendAt: addSeconds(now, OTP.resendSeconds).getTime()
  };
  mailedCode.set(code);
  return code;
}

export function forgetCode() {
  mailedCode.set(null);
}

/** The code that was mailed for this very purpose, if it can still be entered. */
export function usableCode(scope: string): MailedCode | undefined {
  const code = mailedCode.get();
  return code?.scope === scope && code.expiresAt > Date.now() ? code : undefined;
}

/** When to ask again after "too soon", kept within reason in case the two clocks disagree. */
export function nextChance(resendAt: string | undefined): Date {
  const now = new Date();
  const wait = { start: addSeconds(now, 3), end: addSeconds(now, OTP.resendSeconds) };
  return clamp(resendAt ?? wait.end, wait);
}
