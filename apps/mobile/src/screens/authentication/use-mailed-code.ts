import type { OtpChallenge } from '@esign/domain';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { refusalOf } from '@/api';
import { haptics } from '@/device/haptics';
import { forgetCode, nextChance, rememberCode, usableCode } from './mailed-codes';
import { useSecondsUntil } from './use-seconds-until';

export interface CodeErrand {
  /** Names what the code allows, so that reopening the same errand finds the code already sent. */
  scope: string;
  send: () => Promise<OtpChallenge>;
  verify: (challengeId: string, code: string) => Promise<void>;
}

/** Sends a code unless a usable one is on its way, and checks what the user enters. */
export function useMailedCode({ scope, send, verify }: CodeErrand) {
  const [code, setCode] = useState(() => usableCode(scope));

  const checking = useMutation({
    mutationFn: (entered: { challengeId: string; digits: string }) =>
      verify(entered.challengeId, entered.digits),
    onSuccess: forgetCode,
    onError: error => {
      haptics.fail();
      if (endsCode(error)) forgetCode();
    }
  });
  const sending = useMutation({
    mutationFn: send,
    onSuccess: challenge => {
      checking.reset();
      setCode(rememberCode(scope, challenge));
    },
    // A send from just before the sheet was reopened may have got through meanwhile.
    onError: () => setCode(usableCode(scope))
  });

  const { mutate: sendCode, error: sendError } = sending;
  const waitUntil = useMemo(() => {
    const tooSoon = code ? undefined : refusalOf(sendError, 'otp_too_soon');
    return tooSoon && nextChance(tooSoon.resendAt);
  }, [code, sendError]);

  const secondsToWait = useSecondsUntil(waitUntil);
  const isDue = waitUntil ? secondsToWait === 0 : !code && sending.isIdle;
  useEffect(() => {
    if (!isDue) return;
    // Through a timer, so that an effect that React runs twice sends one code.
    const soon = setTimeout(() => sendCode());
    return () => clearTimeout(soon);
  }, [isDue, sendCode]);

  return {
    code,
    /** Set while the server will not send another code. One is asked for when it reaches 0. */
    secondsToWait: waitUntil && secondsToWait,
    isSending: sending.isPending,
    isChecking: checking.isPending,
    isSpent: endsCode(checking.error),
    sendError: waitUntil ? null : sendError,
    checkError: checking.error,
    resend: () => sendCode(),
    /** Never rejects: a failure shows as `checkError`. */
    check: async (digits: string) => {
      if (!code) return;
      sending.reset();
      await checking.mutateAsync({ challengeId: code.challengeId, digits }).catch(() => undefined);
    }
  };
}

function endsCode(error: unknown) {
  return (
    Boolean(refusalOf(error, 'otp_spent')) || refusalOf(error, 'otp_wrong')?.attemptsLeft === 0
  );
}
