import { errorMessage } from '@esign/domain';
import { useStampQuota } from '@/api/stamp-quota';
import { useLanguage } from '@/lang';

/** The company's stamps against those that a draft needs. `message` is set when they fall short. */
export function useQuotaShortfall(needed: number) {
  const language = useLanguage();
  const { data, refetch } = useStampQuota();
  const remaining = data?.remaining;
  const isShort = remaining !== undefined && needed > remaining;
  const message = isShort
    ? errorMessage('stamp_quota_exceeded', language, { needed, remaining })
    : undefined;
  return { remaining, message, recheck: () => void refetch() };
}
