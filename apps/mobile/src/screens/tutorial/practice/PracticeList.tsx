import { Card } from '@/components';
import { haptics } from '@/device/haptics';
import { PreviewPanel } from '@/screens/bulk-sign/PreviewPanel';
import {
  filledFrom,
  toggled,
  type BulkDocument,
  type Selection
} from '@/screens/bulk-sign/selection';
import { SelectionBar } from '@/screens/bulk-sign/SelectionBar';
import { SelectionRow } from '@/screens/bulk-sign/SelectionRow';
import { SamplePage } from '../pictures/SamplePage';
import { usePractice } from './PracticeContext';
import { withTicks } from './rehearsal';

/** The real selection rules over the practice documents, recording each change. */
export function usePracticeTicks(
  ticked: readonly string[],
  inReview: boolean,
  /** Hears of each attempt, with its row if it was on one. */
  onMove: (document?: BulkDocument) => void
) {
  const { documents, record } = usePractice();
  const selection: Selection = new Map(
    documents.filter(({ id }) => ticked.includes(id)).map(document => [document.id, document])
  );
  const filled = filledFrom(selection, documents);
  const choose = (next: Selection, document?: BulkDocument) => {
    onMove(document);
    if (next === selection) return;
    haptics.select();
    record(withTicks([...next.keys()], inReview));
  };
  return {
    selection,
    complete: filled.size === selection.size,
    toggle: (document: BulkDocument) => choose(toggled(selection, document), document),
    selectAll: () => choose(filled),
    clear: () => choose(new Map())
  };
}

type PracticeListProps = ReturnType<typeof usePracticeTicks> & {
  documents: readonly BulkDocument[];
  footnote?: string;
  /** Shows in the list's place. */
  previewed: BulkDocument | null;
  /** Whether the wrong total has been found, on the page that asks for it. */
  found?: boolean;
  onPreview: (document: BulkDocument | null) => void;
};

export function PracticeList(props: PracticeListProps) {
  const { documents, selection, complete, footnote, toggle, selectAll, clear, onPreview } = props;
  const { previewed, found } = props;
  if (previewed) {
    return (
      <PreviewPanel
        document={previewed}
        documents={documents}
        selected={selection.has(previewed.id)}
        onToggle={toggle}
        onPreview={onPreview}
      >
        <SamplePage id={previewed.id} found={found} />
      </PreviewPanel>
    );
  }
  return (
    <>
      <SelectionBar
        count={selection.size}
        complete={complete}
        onSelectAll={selectAll}
        onClear={clear}
      />
      <Card inset="icon" footnote={footnote}>
        {documents.map(document => (
          <SelectionRow
            key={document.id}
            document={document}
            selected={selection.has(document.id)}
            onToggle={toggle}
            onPreview={onPreview}
          />
        ))}
      </Card>
    </>
  );
}
