import { ActivityIndicator } from 'react-native';
import { isOffline } from '@/api/failure';
import type { PagedQuery } from '@/api/lists';
import { useStrings } from '@/lang';
import { gap } from '@/theme';
import { CardList, type ListProps } from './CardList';
import { FailureNotice } from './Notice';
import { PendingState } from './States';
import { usePalette } from './styles';

/** A `CardList` fed by `useCompanyList`, with its paging, refresh, loading and error states. */
export function PagedList<T extends { id: string }>({
  list,
  empty,
  header,
  ...rest
}: ListProps<T> & { list: PagedQuery<T> }) {
  const t = useStrings();
  const { accent } = usePalette();
  // Rows that are showing stay, with the reason why they may be out of date.
  const staleBecause = list.items && !isOffline(list.error) ? list.error : null;
  return (
    <CardList
      {...rest}
      items={list.items ?? []}
      header={
        header || staleBecause ? (
          <>
            {header}
            <FailureNotice error={staleBecause} />
          </>
        ) : undefined
      }
      empty={list.items ? empty : <PendingState query={list} />}
      footer={
        list.isLoadingMore ? (
          <ActivityIndicator
            aria-label={t.common.loading}
            color={accent}
            style={{ padding: gap.lg }}
          />
        ) : undefined
      }
      onRefresh={rest.onRefresh ?? list.refetch}
      onEndReached={list.loadMore}
      onRowsInView={list.noteInView}
    />
  );
}
