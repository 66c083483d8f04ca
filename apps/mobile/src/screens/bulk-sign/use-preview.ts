import { useCallback, useState } from 'react';
import type { Passage } from '@/screens/reader/DocumentPage';
import { useBookmark } from '@/screens/reader/use-bookmark';
import type { BulkDocument } from './selection';

/** How much of the page shows above the lines that were asked for. */
const LEAD_IN = 0.12;

export interface Previewed {
  document: BulkDocument;
  /** What the arrows step through. It stays as it was, whatever leaves the list meanwhile. */
  documents: readonly BulkDocument[];
  marked?: Passage;
}

export type OpenPreview = NonNullable<ReturnType<typeof usePreview>['preview']>;

/** Which document is being previewed. The zoom stays from each to the next. */
export function usePreview() {
  const bookmark = useBookmark();
  const [previewed, setPreviewed] = useState<Previewed | null>(null);

  const open = useCallback(
    (next: Previewed | null) => {
      const { page = 1, y = 0 } = next?.marked ?? {};
      const { zoom, across } = bookmark.get();
      bookmark.set({ zoom, across, page, y: Math.max(0, y - LEAD_IN / zoom) });
      setPreviewed(next);
    },
    [bookmark]
  );

  return {
    open,
    preview: previewed && {
      ...previewed,
      bookmark,
      onPreview: (document: BulkDocument | null) =>
        open(document && { document, documents: previewed.documents })
    }
  };
}
