import { LIMITS } from '@esign/domain';
import { useState } from 'react';
import { Card } from '@/components';
import { useStrings } from '@/lang';
import { reviewOf, type BulkDocument } from '@/screens/bulk-sign/selection';
import { SelectionBar } from '@/screens/bulk-sign/SelectionBar';
import { SelectionRow } from '@/screens/bulk-sign/SelectionRow';
import { Lesson } from '../Lesson';
import { PracticePreview } from '../practice/PracticePreview';
import type { Move } from '../practice/rehearsal';
import { usePractice } from '../practice/use-practice';
import type { Cue } from '../use-coaching';

export function SelectPage() {
  const { select: t, backToList } = useStrings().tutorial;
  const { documents, selection, reading, select, make } = usePractice();
  const [remark, setRemark] = useState<string | null>(null);
  const [previewed, setPreviewed] = useState<BulkDocument | null>(null);

  function act(move: Move, waitingFor?: string | null) {
    setRemark(waitingFor ? t.notYourTurn(waitingFor) : null);
    make(move);
  }
  const selectAll = () => act({ type: 'selectAll' });
  const onToggle = ({ id, nextSigner }: BulkDocument) => act({ type: 'toggle', id }, nextSigner);
  function onPreview(document: BulkDocument | null) {
    setPreviewed(document);
    if (document) act({ type: 'open', id: document.id });
  }

  function cue(): Cue | null {
    if (select.outcome) return null;
    if (previewed) return { on: 'closePreview', hint: backToList, perform: () => onPreview(null) };
    return { on: 'selectAll', hint: selection.size > 0 ? t.more : t.hint, perform: selectAll };
  }

  return (
    <Lesson
      {...select}
      title={t.title}
      instruction={t.instruction}
      scene={previewed?.id}
      cue={cue()}
      remark={remark}
    >
      {previewed ? (
        <PracticePreview document={previewed} {...{ documents, onToggle, onPreview }} />
      ) : (
        <>
          <SelectionBar
            {...{ selection, documents }}
            onSelectAll={selectAll}
            onClear={() => act({ type: 'clear' })}
          />
          <Card inset="icon" footnote={t.limit(LIMITS.bulkDocuments)}>
            {documents.map(document => (
              <SelectionRow
                key={document.id}
                {...{ document, onToggle, onPreview }}
                selected={selection.has(document.id)}
                review={reviewOf(document, reading)}
              />
            ))}
          </Card>
        </>
      )}
    </Lesson>
  );
}
