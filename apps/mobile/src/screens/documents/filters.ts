import { can, STATUS_NAMES, type DocumentFilter } from '@esign/domain';
import { useCompany } from '@/contexts/CompanyContext';
import { useLanguage, useStrings } from '@/lang';

export type Filter = DocumentFilter | 'all';

export interface FilterTab {
  value: Filter;
  label: string;
}

/** Those that people reach for most come first. */
const ORDER: DocumentFilter[] = [
  'to_sign',
  'waiting',
  'completed',
  'draft',
  'expired',
  'sent',
  'in_progress',
  'rejected',
  'cancelled'
];

/** The filters for the user's role, starting with All. */
export function useFilterTabs(): [FilterTab, ...FilterTab[]] {
  const { filters } = useStrings().documents;
  const { role } = useCompany();
  const labels = { ...STATUS_NAMES[useLanguage()], ...filters };
  const offered = ORDER.filter(filter => filter !== 'draft' || can(role, 'sendDocuments'));
  return [
    { value: 'all', label: labels.all },
    ...offered.map(value => ({ value, label: labels[value] }))
  ];
}
