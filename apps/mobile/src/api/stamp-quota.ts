import type { LedgerEntry, StampQuota } from '@esign/domain';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { randomUUID } from '@/device/random';
import { api } from './client';
import { useCompanyList } from './lists';
import { refreshCompanyData, useCompanyQuery } from './queries';

export function useStampQuota() {
  return useCompanyQuery(
    ['stamp-quota'],
    signal => api.get<StampQuota>('/stamp-quota', { signal }),
    {
      keepOffline: true
    }
  );
}

export function useStampLedger() {
  return useCompanyList<LedgerEntry>(['stamp-quota', 'ledger'], '/stamp-quota/ledger');
}

export type QuotaChange = 'add' | 'takeBack';

/** However often it is tried while its component is mounted, the quota changes once. */
export function useQuotaChange(change: QuotaChange) {
  const [key] = useState(randomUUID);
  const options = { headers: { 'Idempotency-Key': key } };
  return useMutation({
    mutationFn: (count: number) =>
      change === 'add'
        ? api.post<StampQuota>('/stamp-quota', { add: count }, options)
        : api.post<StampQuota>('/stamp-quota/take-back', { count }, options),
    // After a lost answer too: the quota then shows whether it changed.
    onSettled: () => void refreshCompanyData('stamp-quota')
  });
}
