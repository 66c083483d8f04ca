import { use, useEffect, useRef, type ComponentProps } from 'react';
import { View } from 'react-native';
import { Button, Card } from '@/components';
import { useStrings } from '@/lang';
import { BatchRow } from '@/screens/bulk-sign/BatchRow';
import { BatchSummary } from '@/screens/bulk-sign/BatchSummary';
import { Lesson, RevealContext } from '../Lesson';
import { useSlide } from '../Pager';
import { usePractice } from '../practice/use-practice';

export function WatchPage() {
  const t = useStrings().tutorial.watch;
  const { active } = useSlide();
  const { rows, tally, watch, make } = usePractice();
  return (
    <Lesson {...watch} title={t.title}>
      <BatchSummary tally={tally} quiet={!active} />
      <Card inset="icon">
        {rows.map(row => (
          <FollowedRow
            key={row.document.id}
            {...row}
            practice
            held={tally.running}
            onRetry={() => make({ type: 'retry' })}
          />
        ))}
      </Card>
      {!tally.running && (
        <Button
          variant="plain"
          icon="play-outline"
          label={t.again}
          onPress={() => make({ type: 'replay' })}
        />
      )}
    </Lesson>
  );
}

/** On a short screen, the page scrolls along with the row whose state last changed. */
function FollowedRow(props: ComponentProps<typeof BatchRow>) {
  const reveal = use(RevealContext);
  const { step } = props.item;
  const row = useRef<View>(null);
  useEffect(() => {
    if (step !== 'queued') reveal(row.current);
  }, [reveal, step]);

  return (
    <View ref={row} collapsable={false}>
      <BatchRow {...props} />
    </View>
  );
}
