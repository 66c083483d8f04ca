import { keptStore } from '@/api/kept';
import { useStore } from '@/api/store';
import type { BulkDocument, Reading } from './selection';

/** Several batches' worth. */
const REMEMBERED = 300;

const reading = keptStore<Reading>('bulk-reading', { opened: [], compared: [] });

export const useReading = () => useStore(reading);

export function noteOpened(documentId: string) {
  const { opened, compared } = reading.get();
  if (!opened.includes(documentId))
    reading.set({ opened: [...opened, documentId].slice(-REMEMBERED), compared });
}

export function noteCompared({ id }: BulkDocument, reference: BulkDocument) {
  if (reference.opened) noteOpened(reference.id);
  const { opened, compared } = reading.get();
  if (!compared.some(pair => pair[0] === id && pair[1] === reference.id))
    reading.set({
      opened,
      compared: [...compared, [id, reference.id] as const].slice(-REMEMBERED)
    });
}
