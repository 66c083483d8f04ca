import type { ListPage } from '@esign/domain';
import {
  useInfiniteQuery,
  useQuery,
  type RefetchOptions,
  type UseQueryOptions
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';
import { useCompany } from '@/contexts/CompanyContext';
import { api } from './client';
import { COMPANY_DATA, keptOffline, queryClient } from './query-client';
import { online } from './reachability';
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

export type PagedQuery<T> = ReturnType<typeof useCompanyList<T>>;

/** A paged `{items, nextCursor}` list of the active company, kept offline unless it is a search. */
export function useCompanyList<T>(
  key: Key,
  path: string,
  filters: Record<string, string | number | undefined> = {},
  { enabled = true } = {}
) {
  const params = Object.fromEntries(Object.entries(filters).filter(([, value]) => value));
  const queryKey = [COMPANY_DATA, useCompany().companyId, ...key, params];
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) =>
      api.get<ListPage<T>>(path, { params: { ...params, cursor: pageParam }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    subscribed: useIsFocused(),
    enabled,
    ...(!params.q && keptOffline)
  });
  const { data, error, isPaused, refetch, hasNextPage, fetchNextPage } = query;
  return {
    /** Undefined until the first page has come. */
    items: useMemo(() => data?.pages.flatMap(page => page.items), [data]),
    error,
    isPaused,
    /** Starts again from the first page, rather than fetching in turn every page that was loaded. */
    refetch: (options?: RefetchOptions) => {
      if (data && data.pages.length > 1 && online.get()) {
        const top = { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
        queryClient.setQueryData(queryKey, top);
      }
      return refetch(options);
    },
    hasMore: hasNextPage,
    isLoadingMore: query.isFetchingNextPage,
    /** Waits for a refresh that is under way, then asks for the next page. */
    loadMore: async () => {
      if (!hasNextPage || query.isFetchingNextPage) return;
      if (query.isRefetching) await refetch({ cancelRefetch: false });
      await fetchNextPage({ cancelRefetch: false });
    }
  };
}
