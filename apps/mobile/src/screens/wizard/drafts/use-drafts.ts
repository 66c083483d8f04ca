import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useCompany } from '@/contexts/CompanyContext';
import { useUser } from '@/contexts/SessionContext';
import type { Draft, DraftOwner } from './draft';
import { readDrafts, watchDrafts } from './draft-store';

export function useDraftOwner(): DraftOwner {
  return { userId: useUser().id, companyId: useCompany().companyId };
}

export const belongsTo = (draft: Draft, owner: DraftOwner) =>
  draft.userId === owner.userId && draft.companyId === owner.companyId;

/** This user's drafts in the active company, newest first. Undefined until they are read. */
export function useDrafts() {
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

  return { drafts: stored.drafts?.filter(draft => belongsTo(draft, owner)), error: stored.error };
}
