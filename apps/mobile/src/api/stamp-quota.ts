import type { LedgerEntry, StampQuota } from '@esign/domain';
import { useMutation } from '@tanstack/react-query';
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

export function useAddStampQuota() {
  return useMutation({
    mutationFn: (add: number) => api.post<StampQuota>('/stamp-quota', { add }),
    // After a lost answer too: the quota then shows whether the stamps were added.
    onSettled: () => void refreshCompanyData('stamp-quota')
  });
}
