import type { ListPage, Signer } from '@esign/domain';
import { useEffect } from 'react';
import { useCompanyQuery } from '@/api';
import { api } from '@/api/client';
import { unsentOf } from '../drafts/draft';
import type { DraftEditor } from '../drafts/use-draft-editor';
import { signersOf, withPeople } from '../signer-edits';

const AT_ONCE = 100;
const EVERY_MS = 15_000;

/** Follows how the draft's signers stand: any may be verified, rejected or demoted meanwhile. */
export function useFreshPeople({ draft, edit }: DraftEditor) {
  const everyone = unsentOf(draft).flatMap(each => signersOf(each, draft).map(({ id }) => id));
  const ids = [...new Set(everyone)].slice(0, AT_ONCE).sort().join();
  const { data } = useCompanyQuery(
    ['signers', 'in-draft', ids, draft.step],
    signal => api.get<ListPage<Signer>>('/signers', { params: { ids }, signal }),
    {
      enabled: ids !== '' && (draft.step === 'signers' || draft.step === 'review'),
      refetchInterval: EVERY_MS,
      gcTime: 0
    }
  );

  useEffect(() => {
    if (data) edit(current => withPeople(current, data.items));
  }, [data, edit]);
}
