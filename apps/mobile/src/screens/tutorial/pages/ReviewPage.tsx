import { useState } from 'react';
import { View } from 'react-native';
import { useFormat, useStrings } from '@/lang';
import { ComparisonEntry } from '@/screens/bulk-sign/comparison/ComparisonEntry';
import { comparisonRows, differenceId } from '@/screens/bulk-sign/comparison/rows';
import { reviewOf, type BulkDocument } from '@/screens/bulk-sign/selection';
import type { Passage } from '@/screens/reader/DocumentPage';
import { useRoom } from '@/screens/reader/use-room';
import { gap } from '@/theme';
import { Lesson } from '../Lesson';
import { SampleLine } from '../pictures/SamplePage';
import { FIRST_INVOICE, WRONG_INVOICE } from '../practice/documents';
import { PracticePreview } from '../practice/PracticePreview';
import { lineAt, practiceComparisons, TOTAL_LINE } from '../practice/sample-lines';
import { usePractice } from '../practice/use-practice';
import type { Cue } from '../use-coaching';

export function ReviewPage() {
  const { tutorial, samples } = useStrings();
  const t = tutorial.review;
  const { number } = useFormat();
  const { room, onLayout } = useRoom();
  const { selection, reading, review, make, ...practice } = usePractice();
  const [remark, setRemark] = useState<string | null>(null);
  const [previewed, setPreviewed] = useState<BulkDocument | null>(null);
  const documents = practice.documents.filter(({ canSign }) => canSign);

  function onToggle({ id }: Pick<BulkDocument, 'id'>) {
    setRemark(id !== WRONG_INVOICE && selection.has(id) ? t.nothingWrong : null);
    make({ type: 'toggle', id, inReview: true });
  }
  function open(id: string | undefined, atTotal?: boolean) {
    setRemark(null);
    setPreviewed(documents.find(document => document.id === id) ?? null);
    if (id) make({ type: 'open', id, atTotal });
  }
  const onPreview = (document: BulkDocument | null, marked?: Passage) =>
    open(document?.id, marked && lineAt(marked) === TOTAL_LINE);

  function cue(): Cue | null {
    if (review.outcome) return null;
    const untick = {
      hint: t.untickHint,
      slow: true,
      perform: () => onToggle({ id: WRONG_INVOICE })
    };
    const isTicked = selection.has(WRONG_INVOICE);
    if (previewed?.id === WRONG_INVOICE && isTicked) return { on: 'include', ...untick };
    if (previewed) {
      const hint = previewed.id === FIRST_INVOICE ? t.addsUp : tutorial.backToList;
      return { on: 'closePreview', hint, slow: true, perform: () => open(undefined) };
    }
    if (!reading.opened.includes(FIRST_INVOICE) && !practice.rehearsal.sawWrongInvoice)
      return {
        on: `read:${FIRST_INVOICE}`,
        hint: t.readHint,
        slow: true,
        perform: () => open(FIRST_INVOICE)
      };
    if (isTicked) return { on: `tick:${WRONG_INVOICE}`, ...untick };
    return {
      on: `difference:${differenceId(WRONG_INVOICE, FIRST_INVOICE, TOTAL_LINE)}`,
      hint: t.pointHint,
      slow: true,
      perform: () => open(WRONG_INVOICE, true)
    };
  }

  return (
    <Lesson {...review} title={t.title} scene={previewed?.id} cue={cue()} remark={remark}>
      {previewed ? (
        <PracticePreview document={previewed} {...{ documents, onToggle, onPreview }} />
      ) : (
        <View onLayout={onLayout} style={{ marginTop: -gap.lg }}>
          {comparisonRows(documents, practiceComparisons(samples, number)).map(row => (
            <ComparisonEntry
              key={row.id}
              {...{ row, onToggle, onPreview }}
              width={room.width}
              selected={selection.has(row.document.id)}
              review={reviewOf(row.document, reading)}
              Lines={SampleLine}
            />
          ))}
        </View>
      )}
    </Lesson>
  );
}
