import { matchesSearch } from '@esign/domain';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useCompany } from '@/contexts/CompanyContext';
import { useUser } from '@/contexts/SessionContext';
import { signersOf } from '../signer-edits';
import { unsentOf, type Draft, type DraftOwner } from './draft';
import { readDrafts, watchDrafts } from './draft-store';

export function useDraftOwner(): DraftOwner {
  return { userId: useUser().id, companyId: useCompany().companyId };
}

export const belongsTo = (draft: Draft, owner: DraftOwner) =>
  draft.userId === owner.userId && draft.companyId === owner.companyId;

const matches = (draft: Draft, search: string) =>
  unsentOf(draft).some(document => {
    const names = signersOf(document, draft).map(({ fullName }) => fullName);
    return matchesSearch([document.title || document.file.name, ...names].join(' '), search);
  });

/** This user's drafts in the active company, newest first. Undefined until they are read. */
export function useDrafts(search = '') {
  const owner = useDraftOwner();
  const [stored, setStored] = useState<{ drafts?: Draft[]; error?: unknown }>({});

  // A covered list has no need to follow every key that is typed in the wizard above it.
  useFocusEffect(
    useCallback(() => {
      const read = () =>
        readDrafts().then(
          drafts => setStored({ drafts }),
          (error: unknown) => setStored({ error })
        );
      void read();
      return watchDrafts(() => void read());
    }, [])
  );

  return {
    drafts: stored.drafts?.filter(
      draft => belongsTo(draft, owner) && (search === '' || matches(draft, search))
    ),
    error: stored.error
  };
}
