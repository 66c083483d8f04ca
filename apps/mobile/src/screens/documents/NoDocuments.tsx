import { Button, EmptyState } from '@/components';
import { useCan } from '@/contexts/CompanyContext';
import { useStrings } from '@/lang';
import type { FilterTab } from './filters';
import { NewDocumentButton } from './NewDocumentButton';

interface NoDocumentsProps {
  tab: FilterTab;
  term: string;
  hasDrafts: boolean;
  onShowAll: () => void;
}

/** Why the list is empty, and the way on from there. */
export function NoDocuments({ tab, term, hasDrafts, onShowAll }: NoDocumentsProps) {
  const t = useStrings().documents;
  const sends = useCan('sendDocuments');
  const signs = useCan('sign');
  const widen = tab.value !== 'all' && (
    <Button variant="tinted" label={term ? t.searchAll : t.showAll} onPress={onShowAll} />
  );

  if (term) {
    return (
      <EmptyState
        icon="search-outline"
        tone="neutral"
        title={hasDrafts ? t.onlyDraftsMatch : t.noMatchTitle}
        message={hasDrafts ? undefined : t.noMatch(term)}
      >
        {widen}
      </EmptyState>
    );
  }
  if (tab.value === 'to_sign' && signs) {
    return (
      <EmptyState icon="checkmark-done" tone="good" title={t.allSignedTitle} message={t.allSigned}>
        {widen}
      </EmptyState>
    );
  }
  if (widen) {
    return (
      <EmptyState
        icon="file-tray-outline"
        tone="neutral"
        title={t.noneInFilterTitle}
        message={t.noneInFilter(tab.label)}
      >
        {widen}
      </EmptyState>
    );
  }
  const message = sends ? t.noneForSender : signs ? t.noneForSigner : t.noneForViewer;
  return (
    <EmptyState icon="document-text-outline" title={t.noneTitle} message={message}>
      {sends && <NewDocumentButton />}
    </EmptyState>
  );
}
