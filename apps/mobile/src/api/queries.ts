import { useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useCompany } from '@/contexts/CompanyContext';
import { COMPANY_DATA, keptOffline, queryClient } from './query-client';
import { sessionState } from './session';

type Key = readonly unknown[];

/** The full key of something that belongs to the active company. */
export function companyKey(...key: Key) {
  return [COMPANY_DATA, sessionState.get().company?.companyId, ...key];
}

/** After a change: refetches what is on screen, and the rest when it is next seen. */
export function refreshCompanyData(...keyPrefix: Key) {
  return queryClient.invalidateQueries({ queryKey: companyKey(...keyPrefix) });
}

type QueryOptions<T> = Omit<UseQueryOptions<T>, 'queryKey' | 'queryFn'> & {
  /** Keeps the data on the device. Only for JSON that is fit to store: never a photo or a proof. */
  keepOffline?: boolean;
};

/** A query of the active company. It rests while its screen is covered, and refetches on return. */
export function useCompanyQuery<T>(
  key: Key,
  fetch: (signal: AbortSignal) => Promise<T>,
  { keepOffline, ...options }: QueryOptions<T> = {}
) {
  return useQuery({
    queryKey: [COMPANY_DATA, useCompany().companyId, ...key],
    queryFn: ({ signal }) => fetch(signal),
    subscribed: useIsFocused(),
    ...(keepOffline && keptOffline),
    ...options
  });
}
