import { useSyncExternalStore } from 'react';
import type { Batch } from './batch';

/** Renders again only when this one item changes. */
export function useBatchItem(batch: Batch, documentId: string) {
  return useSyncExternalStore(batch.subscribe, () => batch.item(documentId));
}

export function useBatchTally(batch: Batch) {
  return useSyncExternalStore(batch.subscribe, batch.tally);
}

export function useBatchRunning(batch: Batch) {
  return useSyncExternalStore(batch.subscribe, () => batch.tally().running);
}
