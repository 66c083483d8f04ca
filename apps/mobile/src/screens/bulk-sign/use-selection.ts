import { useCallback, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useDocumentList } from '@/api/documents';
import type { PagedQuery } from '@/api/lists';
import { haptics } from '@/device/haptics';
import {
  filledFrom,
  NOTHING_SELECTED,
  toggled,
  withSelected,
  type BulkDocument
} from './selection';

/** The company's open documents, the user's turn first, and which of them are ticked. */
export function useSelection() {
  const [selection, setSelection] = useState(NOTHING_SELECTED);
  // A page of this list is a full batch, so Select all never waits for more.
  const toSign = useDocumentList({ status: 'to_sign' });
  const waiting = useDocumentList({ status: 'waiting' });

  // A cached list may hold what was signed a moment ago, so it is shown only when offline.
  const [fetched, setFetched] = useState(false);
  const refetch = useEffectEvent(() => toSign.refetch({ cancelRefetch: false }));
  useEffect(() => {
    void refetch().then(() => setFetched(true));
  }, []);
  if (toSign.isPaused && !fetched) setFetched(true);

  const signable = useMemo(
    () => withSelected(toSign.items ?? [], selection),
    [toSign.items, selection]
  );
  const rows = useMemo(() => {
    if (toSign.hasMore || signable.length === 0) return signable;
    const listed = new Set(signable.map(({ id }) => id));
    return [...signable, ...(waiting.items ?? []).filter(({ id }) => !listed.has(id))];
  }, [signable, toSign.hasMore, waiting.items]);

  const list: PagedQuery<BulkDocument> = {
    ...(toSign.hasMore || !toSign.items || !fetched ? toSign : { ...waiting, error: toSign.error }),
    items: fetched ? toSign.items && rows : undefined,
    noteInView: inView => [toSign, waiting].forEach(each => each.noteInView(inView)),
    refetch: () => {
      void waiting.refetch();
      return toSign.refetch();
    }
  };
  const filled = filledFrom(selection, signable);

  return {
    list,
    selection,
    /** The ticked documents, in the order of the list. */
    chosen: signable.filter(({ id }) => selection.has(id)),
    complete: filled.size === selection.size,
    /** There is more to sign than is ticked. */
    leavesSome: toSign.hasMore || signable.length > selection.size,
    toggle: useCallback((document: BulkDocument) => {
      haptics.select();
      setSelection(current => toggled(current, document));
    }, []),
    selectAll: () => {
      haptics.select();
      setSelection(filled);
    },
    clear: () => setSelection(NOTHING_SELECTED)
  };
}
