import type { ListPage } from '@esign/domain';
import {
  replaceEqualDeep,
  useInfiniteQuery,
  type InfiniteData,
  type RefetchOptions
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { useCompany } from '@/contexts/CompanyContext';
import { api } from './client';
import { pagesHolding, refetchPage, rowsOf, type Identified, type KeptPage } from './list-pages';
import { COMPANY_DATA, keptOffline, queryClient } from './query-client';
import { online } from './reachability';

export type PagedQuery<T extends Identified> = ReturnType<typeof useCompanyList<T>>;

/**
 * A paged `{items, nextCursor}` list of the active company, kept offline unless it is a search.
 * A refresh fetches its top and the pages in view. The others wait until they are scrolled to.
 */
export function useCompanyList<T extends Identified>(
  key: readonly unknown[],
  path: string,
  filters: Record<string, string | number | undefined> = {},
  { enabled = true } = {}
) {
  const params = Object.fromEntries(Object.entries(filters).filter(([, value]) => value));
  const queryKey = [COMPANY_DATA, useCompany().companyId, ...key, params];
  const isFocused = useIsFocused();
  const [inView, setInView] = useState([0]);

  async function loadPage(cursor: string | null, signal: AbortSignal): Promise<KeptPage<T>> {
    const fetchPage = (from: string | null) =>
      api.get<ListPage<T>>(path, { params: { ...params, cursor: from }, signal });
    const kept = queryClient.getQueryData<InfiniteData<KeptPage<T>>>(queryKey);
    const position = kept?.pageParams.indexOf(cursor) ?? -1;
    const page = kept?.pages[position];
    if (!page) return fetchPage(cursor);
    if (position > 0 && !inView.includes(position)) return { ...page, skipped: true };
    return refetchPage(fetchPage, cursor, page, kept.pages.slice(position + 1));
  }

  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) => loadPage(pageParam, signal),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    subscribed: isFocused,
    enabled,
    ...(!params.q && keptOffline)
  });
  const { data, error, isPaused, isFetching, refetch, hasNextPage, fetchNextPage } = query;

  const owesRefresh =
    isFocused && !isFetching && !error && inView.some(position => data?.pages[position]?.skipped);
  useEffect(() => {
    if (owesRefresh) void refetch({ cancelRefetch: false });
  }, [owesRefresh, inView, refetch]);

  return {
    /** Undefined until the first page has come. */
    items: useMemo(() => data && rowsOf(data.pages), [data]),
    error,
    isPaused,
    noteInView: (rows: readonly Identified[]) => {
      // A browser reports a covered list as showing nothing.
      if (rows.length > 0)
        setInView(now => replaceEqualDeep(now, pagesHolding(data?.pages ?? [], rows)));
    },
    /** Starts again from the first page. */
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
