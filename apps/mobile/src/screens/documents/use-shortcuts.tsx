import { router } from 'expo-router';
import { useDocumentCounts } from '@/api/documents';
import { Card, IconBadge, Row } from '@/components';
import { useCan } from '@/contexts/CompanyContext';
import { useStrings } from '@/lang';
import type { Filter } from './filters';

interface ShortcutOptions {
  filter: Filter;
  isSearch: boolean;
  /** In a search, of the drafts that match. */
  draftCount: number;
  onChoose: (filter: Filter) => void;
}

/** The card above the list that leads to Bulk sign and to unsent drafts, if either has anything. */
export function useShortcuts({ filter, isSearch, draftCount, onChoose }: ShortcutOptions) {
  const t = useStrings().documents;
  const toSign = useDocumentCounts().data?.toSign ?? 0;
  const offersBulk =
    useCan('sign') && !isSearch && toSign > 0 && (filter === 'all' || filter === 'to_sign');
  const offersDrafts = useCan('sendDocuments') && draftCount > 0 && (isSearch || filter === 'all');
  if (!offersBulk && !offersDrafts) return undefined;

  return (
    <Card inset="badge">
      {offersBulk && (
        <Row
          strong
          tone="accent"
          leading={<IconBadge icon="checkmark-done" />}
          title={t.bulkSign}
          subtitle={t.waitingForYou(toSign)}
          onPress={() => router.push('/bulk-sign')}
        />
      )}
      {offersDrafts && (
        <Row
          strong
          leading={<IconBadge icon="pencil" tone="neutral" />}
          title={t.drafts}
          subtitle={isSearch ? t.draftsMatching(draftCount) : t.draftsHere(draftCount)}
          onPress={() => onChoose('draft')}
        />
      )}
    </Card>
  );
}
