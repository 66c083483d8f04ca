import type { Certificate } from '@esign/domain';
import { useMutation } from '@tanstack/react-query';
import { api } from './client';
import { refreshCompanyData, useCompanyQuery } from './queries';

const WHILE_UNDER_REVIEW_MS = 10_000;

/** The user's certificate and identity in the active company. */
export function useCertificate() {
  return useCompanyQuery(
    ['certificate'],
    signal => api.get<Certificate>('/certificate', { signal }),
    {
      keepOffline: true,
      refetchInterval: query =>
        query.state.data?.signer?.verification === 'pending' && WHILE_UNDER_REVIEW_MS
    }
  );
}

/** Asks for a first certificate, or for the next one. */
export function useRequestCertificate() {
  return useMutation({
    mutationFn: () => api.post<Certificate>('/certificate/request'),
    onSuccess: () => refreshCompanyData('certificate')
  });
}
