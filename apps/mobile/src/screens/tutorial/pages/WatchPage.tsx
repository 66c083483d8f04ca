import { use, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { Button, Card } from '@/components';
import { useStrings } from '@/lang';
import { BatchRow } from '@/screens/bulk-sign/BatchRow';
import { BatchSummary } from '@/screens/bulk-sign/BatchSummary';
import type { BulkDocument } from '@/screens/bulk-sign/selection';
import { useBatchItem, useBatchTally } from '@/screens/bulk-sign/use-batch';
import { Lesson, LessonContext } from '../Lesson';
import { useSlide } from '../Pager';
import { usePractice } from '../practice/PracticeContext';

export function WatchPage() {
  const t = useStrings().tutorial.watch;
  const { active } = useSlide();
  const { run, rewind } = usePractice();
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
          <FollowedRow key={document.id} document={document} />
        ))}
      </Card>
      {finished && <Button variant="plain" icon="play-outline" label={t.again} onPress={rewind} />}
    </Lesson>
  );
}

/** On a short screen, the page scrolls along with the row whose state last changed. */
function FollowedRow({ document }: { document: BulkDocument }) {
  const { run, retry } = usePractice();
  const { reveal } = use(LessonContext);
  const { step } = useBatchItem(run.batch, document.id);
  const row = useRef<View>(null);
  useEffect(() => {
    if (step !== 'queued') reveal(row.current);
  }, [reveal, step]);

  return (
    <View ref={row} collapsable={false}>
      <BatchRow batch={run.batch} document={document} onRetry={retry} />
    </View>
  );
}
