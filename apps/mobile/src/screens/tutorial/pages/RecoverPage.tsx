import { Card } from '@/components';
import { useLanguage, useStrings } from '@/lang';
import { BatchRow } from '@/screens/bulk-sign/BatchRow';
import { Lesson } from '../Lesson';
import { cancellation } from '../practice/story';
import { usePractice } from '../practice/use-practice';

export function RecoverPage() {
  const t = useStrings().tutorial.recover;
  const { recover, tally, make } = usePractice();
  const { dropped, cancelled, ...words } = recover;
  const retry = () => make({ type: 'retry' });
  const controls = { practice: true, held: tally.running, onRetry: retry };
  // A batch too small to hold both failures shows a document from outside the practice.
  const example = {
    document: { id: 'example', title: t.example, senderName: '' },
    item: cancellation(useLanguage())
  };

  return (
    <Lesson
      {...words}
      title={t.title}
      cue={
        dropped?.item.step === 'dropped'
          ? { on: `retry:${dropped.document.id}`, hint: t.hint, perform: retry }
          : null
      }
    >
      {dropped && (
        <Card heading={t.worthRetrying}>
          <BatchRow {...dropped} {...controls} />
        </Card>
      )}
      <Card heading={cancelled ? t.final : t.finalExample} footnote={t.askSender}>
        <BatchRow {...(cancelled ?? example)} {...controls} />
      </Card>
    </Lesson>
  );
}
