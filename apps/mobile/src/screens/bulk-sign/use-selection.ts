import type { ListPage } from '@esign/domain';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useDocumentList } from '@/api/documents';
import { keptStore } from '@/api/kept';
import type { PagedQuery } from '@/api/lists';
import { useStore } from '@/api/store';
import { haptics } from '@/device/haptics';
import {
  filledFrom,
  selectionOf,
  toggled,
  withSelected,
  type BulkDocument,
  type Selection
} from './selection';

const ticked = keptStore<readonly BulkDocument[]>('bulk-selection', []);

function change(next: (selection: Selection) => Selection) {
  haptics.select();
  ticked.set([...next(selectionOf(ticked.get())).values()]);
}

export const ticks = {
  toggle: (document: BulkDocument) => change(selection => toggled(selection, document)),
  fillFrom: (documents: readonly BulkDocument[]) =>
    change(selection => filledFrom(selection, documents)),
  keepOnly: (test: (documentId: string) => boolean) =>
    ticked.set(ticked.get().filter(({ id }) => test(id))),
  clear: () => ticked.set([])
};

/** The open documents that a search finds, the user's turn first, and everything that is ticked. */
export function useSelection(q: string) {
  const kept = useStore(ticked);
  const selection = useMemo(() => selectionOf(kept), [kept]);
  // A page of this list is a full batch, so Select all never waits for more.
  const toSign = useDocumentList({ status: 'to_sign', q });
  const waiting = useDocumentList({ status: 'waiting', q });

  // A cached list may hold what was signed a moment ago, so it is shown only when offline.
  const [fetched, setFetched] = useState(false);
  const refetch = useEffectEvent(() => toSign.refetch({ cancelRefetch: false }));
  // Ticks from an earlier visit may be on documents that have since been signed, or have ended.
  const [unticked, setUnticked] = useState<string[]>([]);
  const dropStaleTicks = useEffectEvent((page?: ListPage<BulkDocument>) => {
    if (!page || page.nextCursor || q) return;
    const stillWaits = (tickedId: string) => page.items.some(({ id }) => id === tickedId);
    setUnticked(kept.filter(({ id }) => !stillWaits(id)).map(({ title }) => title));
    ticks.keepOnly(stillWaits);
  });
  useEffect(() => {
    void refetch().then(({ data, isSuccess }) => {
      if (isSuccess) dropStaleTicks(data.pages[0]);
      setFetched(true);
    });
  }, []);
  if (toSign.isPaused && !fetched) setFetched(true);

  const found = toSign.items;
  const all = useMemo(() => withSelected(found ?? [], selection), [found, selection]);
  const rows = useMemo(() => {
    const signable = q ? (found ?? []) : all;
    if (toSign.hasMore || signable.length === 0) return signable;
    const listed = new Set(signable.map(({ id }) => id));
    return [...signable, ...(waiting.items ?? []).filter(({ id }) => !listed.has(id))];
  }, [all, found, q, toSign.hasMore, waiting.items]);

  const list: PagedQuery<BulkDocument> = {
    ...(toSign.hasMore || !found || !fetched ? toSign : { ...waiting, error: toSign.error }),
    items: fetched ? found && rows : undefined,
    noteInView: inView => [toSign, waiting].forEach(each => each.noteInView(inView)),
    refetch: () => {
      void waiting.refetch();
      return toSign.refetch();
    }
  };

  return {
    list,
    selection,
    /** The titles of those that lost their ticks since the last visit. */
    unticked,
    /** The ticked documents, in the order of the list. */
    chosen: fetched ? all.filter(({ id }) => selection.has(id)) : [],
    /** There is more to sign than is ticked. */
    leavesSome: toSign.hasMore || all.length > selection.size
  };
}
