import { errorMessage } from '@esign/domain';
import { useEffect } from 'react';
import { useStampQuota } from '@/api/stamp-quota';
import { useLanguage, useStrings } from '@/lang';
import { isLot, unsentOf, type Draft } from '../drafts/draft';

const WHILE_SHORT_MS = 5000;

export type Quota = ReturnType<typeof useQuotaShortfall>;

/** The company's stamps against all that a draft needs. `message` is set when they fall short. */
export function useQuotaShortfall(draft: Draft) {
  const language = useLanguage();
  const t = useStrings().wizard.lot;
  const { data, refetch } = useStampQuota();
  // One that may have been sent may hold its stamps already.
  const needed = unsentOf(draft).flatMap(each => (each.unanswered ? [] : each.stamps)).length;
  const remaining = data?.remaining;
  const isShort = remaining !== undefined && needed > remaining;

  // An admin may be adding stamps on another device.
  useEffect(() => {
    if (!isShort) return;
    const timer = setInterval(() => void refetch(), WHILE_SHORT_MS);
    return () => clearInterval(timer);
  }, [isShort, refetch]);

  return {
    remaining,
    message: !isShort
      ? undefined
      : isLot(draft)
        ? t.shortOfStamps(needed, remaining)
        : errorMessage('stamp_quota_exceeded', language, { needed, remaining }),
    /** Asks the server afresh. */
    suffices: async () => needed === 0 || needed <= ((await refetch()).data?.remaining ?? needed)
  };
}
