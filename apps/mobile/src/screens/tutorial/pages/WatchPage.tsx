import { useEffect } from 'react';
import { Button, Card } from '@/components';
import { useStrings } from '@/lang';
import { BatchRow } from '@/screens/bulk-sign/BatchRow';
import { BatchSummary } from '@/screens/bulk-sign/BatchSummary';
import { useBatchTally } from '@/screens/bulk-sign/use-batch';
import { Lesson } from '../Lesson';
import { useSlide } from '../Pager';
import { usePractice } from '../practice/PracticeContext';

export function WatchPage() {
  const t = useStrings().tutorial.watch;
  const { active } = useSlide();
  const { run, rewind, retry } = usePractice();
  const { total, signed, failed, running } = useBatchTally(run.batch);
  const finished = !running && signed + failed === total;

  useEffect(() => {
    if (active) void run.play();
  }, [active, run]);

  return (
    <Lesson
      title={t.title}
      instruction={t.instruction}
      narration={failed > 0 ? t.carryingOn : t.running}
      outcome={finished ? t.outcome : null}
    >
      <BatchSummary batch={run.batch} quiet={!active} />
      <Card inset="icon">
        {run.documents.map(document => (
          <BatchRow key={document.id} batch={run.batch} document={document} onRetry={retry} />
        ))}
      </Card>
      {finished && <Button variant="plain" icon="play-outline" label={t.again} onPress={rewind} />}
    </Lesson>
  );
}
