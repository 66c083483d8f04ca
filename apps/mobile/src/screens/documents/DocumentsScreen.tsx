import type { DocumentSummary } from '@esign/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useDocumentList } from '@/api/documents';
import { PagedList, PillTabs, Screen, SearchBox, useSearchTerm } from '@/components';
import { useCan } from '@/contexts/CompanyContext';
import { useStrings } from '@/lang';
import { DraftList } from '../wizard/drafts/DraftList';
import { useDrafts } from '../wizard/drafts/use-drafts';
import { DocumentRow } from './DocumentRow';
import { useFilterTabs, type Filter } from './filters';
import { NewDocumentButton } from './NewDocumentButton';
import { NoDocuments } from './NoDocuments';
import { useShortcuts } from './use-shortcuts';

const renderRow = (document: DocumentSummary) => <DocumentRow document={document} />;
const chooseFilter = (filter: Filter) =>
  router.setParams({ status: filter === 'all' ? undefined : filter });

export function DocumentsScreen() {
  const t = useStrings();
  const sends = useCan('sendDocuments');
  const { status } = useLocalSearchParams<{ status?: string }>();
  const tabs = useFilterTabs();
  const tab = tabs.find(({ value }) => value === status) ?? tabs[0];
  const filter = tab.value;
  const [typed, setTyped] = useState('');
  const term = useSearchTerm(typed);
  const list = useDocumentList(
    { status: filter === 'all' ? undefined : filter, q: term },
    { enabled: filter !== 'draft' }
  );
  const draftCount = useDrafts(term).drafts?.length ?? 0;
  const shortcuts = useShortcuts({
    filter,
    isSearch: term !== '',
    draftCount,
    onChoose: chooseFilter
  });

  // These two empty states have a New of their own.
  const isBlank =
    !term && (filter === 'draft' ? draftCount === 0 : filter === 'all' && list.items?.length === 0);

  return (
    <Screen
      title={t.menu.documents}
      leading="menu"
      scroll={false}
      actions={sends && !isBlank && <NewDocumentButton compact />}
      toolbar={
        <>
          <SearchBox label={t.documents.search} value={typed} onChange={setTyped} />
          <PillTabs
            label={t.documents.filterLabel}
            options={tabs}
            value={filter}
            onChange={chooseFilter}
          />
        </>
      }
    >
      {filter === 'draft' ? (
        <DraftList search={term} />
      ) : (
        <PagedList
          // Another filter or search starts at the top.
          key={`${filter} ${term}`}
          testID="documents"
          list={list}
          renderRow={renderRow}
          header={shortcuts}
          empty={
            <NoDocuments
              tab={tab}
              term={term}
              hasDrafts={sends && draftCount > 0}
              onShowAll={() => chooseFilter('all')}
            />
          }
        />
      )}
    </Screen>
  );
}
