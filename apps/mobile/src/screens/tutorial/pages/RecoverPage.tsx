import { useEffect, useMemo } from 'react';
import { Card } from '@/components';
import { useStrings } from '@/lang';
import { BatchRow } from '@/screens/bulk-sign/BatchRow';
import { useBatchItem } from '@/screens/bulk-sign/use-batch';
import { Lesson } from '../Lesson';
import { useCancelledMessage, useFinishedRun, usePractice } from '../practice/PracticeContext';
import { mishapsIn, PracticeRun } from '../practice/run';

export function RecoverPage() {
  const t = useStrings().tutorial.recover;
  const { rehearsal, retry } = usePractice();
  const { batch, documents } = useFinishedRun();
  const { dropped, cancelled } = mishapsIn(documents);
  const { step } = useBatchItem(batch, dropped.id);

  return (
    <Lesson
      title={t.title}
      instruction={t.instruction}
      cue={
        step === 'dropped'
          ? { on: `retry:${dropped.id}`, hint: t.hint, perform: () => retry([dropped.id]) }
          : null
      }
      narration={rehearsal.retried ? t.retrying : null}
      outcome={step === 'signed' ? t.outcome : null}
    >
      <Card heading={t.worthRetrying}>
        <BatchRow batch={batch} document={dropped} onRetry={retry} />
      </Card>
      <Card heading={cancelled ? t.final : t.finalExample} footnote={t.askSender}>
        {cancelled ? (
          <BatchRow batch={batch} document={cancelled} onRetry={retry} />
        ) : (
          <CancelledExample />
        )}
      </Card>
    </Lesson>
  );
}

/** A batch too small to hold both failures borrows its cancelled document from outside. */
function CancelledExample() {
  const { documents, run, retry } = usePractice();
  const message = useCancelledMessage();
  const example = useMemo(() => {
    const outsider = documents
      .filter(document => document.canSign && !run.documents.includes(document))
      .slice(-1);
    return new PracticeRun(outsider, message, { cancelled: outsider[0] });
  }, [documents, message, run]);
  useEffect(() => void example.catchUp(false), [example]);

  return example.documents.map(document => (
    <BatchRow key={document.id} batch={example.batch} document={document} onRetry={retry} />
  ));
}
