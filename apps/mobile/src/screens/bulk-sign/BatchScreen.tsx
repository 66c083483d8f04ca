import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useDocumentCounts } from '@/api/documents';
import { useStore } from '@/api/store';
import { Button, CardList, FailureNotice, goBack, LeaveGuard, Screen, Sheet } from '@/components';
import { haptics } from '@/device/haptics';
import { useStrings } from '@/lang';
import { useProofPrompt } from '@/screens/authentication/use-proof-prompt';
import type { Batch } from './batch';
import { BatchRow } from './BatchRow';
import { BatchSummary } from './BatchSummary';
import { HelpButton } from './HelpButton';
import { canRetry, remedyFor, tallyOf, type BatchTally, type ItemState } from './item-state';
import type { BulkDocument } from './selection';

interface BatchScreenProps {
  batch: Batch;
  documents: readonly BulkDocument[];
  onSignMore: () => void;
}

/** A real batch, from its first signature to its last retry. */
export function BatchScreen({ batch, documents, onSignMore }: BatchScreenProps) {
  const t = useStrings();
  const items = useStore(batch.items);
  const tally = tallyOf([...items.values()]);
  const { running, unconfirmed } = tally;
  const isAllSigned = tally.signed === tally.total;
  const { requestProof, codeSheet } = useProofPrompt();

  const {
    mutate: retry,
    error,
    isPending
  } = useMutation({
    async mutationFn(documentIds: string[]) {
      if (batch.proof) await batch.sign(batch.proof, documentIds);
      if (batch.proof) return;
      // The proof has run out. A new one covers every retry still to come, so one prompt is enough.
      const renewed = await requestProof(batch.idsWhere(canRetry));
      if (renewed) await batch.sign(renewed.proof, documentIds);
    }
  });

  useEffect(() => {
    if (!running) haptics[isAllSigned ? 'succeed' : 'warn']();
  }, [isAllSigned, running]);

  // Once a run is over, what needs attention comes first, rather than somewhere among fifty.
  const troubled = useFirstTroubles(batch, running);
  const rows = useMemo(
    () =>
      documents
        .flatMap(document => {
          const item = items.get(document.id);
          return item ? [{ id: document.id, document, item }] : [];
        })
        .sort((a, b) => Number(troubled.has(b.id)) - Number(troubled.has(a.id))),
    [documents, items, troubled]
  );
  const renderRow = useCallback(
    ({ document, item }: { document: BulkDocument; item: ItemState }) => (
      // Only a row that failed has buttons to hold, so the others need not render for that.
      <BatchRow
        {...{ document, item }}
        held={running && Boolean(remedyFor(item))}
        onRetry={retry}
      />
    ),
    [retry, running]
  );

  return (
    <Screen
      title={t.bulk.title}
      scroll={false}
      // The tutorial says that nothing is signed, so it never lies over a batch that may still sign.
      actions={!running && !isPending && unconfirmed === 0 && <HelpButton />}
      footer={
        running ? undefined : (
          <Afterwards
            tally={tally}
            onRetryAll={() => retry(batch.idsWhere(canRetry))}
            onSignMore={onSignMore}
          />
        )
      }
    >
      <CardList
        inset="icon"
        items={rows}
        renderRow={renderRow}
        header={
          <>
            <BatchSummary tally={tally} />
            <FailureNotice error={error} />
          </>
        }
      />
      <LeaveGuard
        active={running}
        title={t.bulk.leaveTitle}
        message={t.bulk.leave}
        confirmLabel={t.bulk.stop}
        cancelLabel={t.bulk.stay}
      />
      <Sheet {...codeSheet} />
    </Screen>
  );
}

/** What the first run left unsigned. It stays the same through retries, so rows do not jump. */
function useFirstTroubles(batch: Batch, running: boolean): ReadonlySet<string> {
  const [troubles, setTroubles] = useState<ReadonlySet<string>>(NONE);
  if (troubles === NONE && !running)
    setTroubles(new Set(batch.idsWhere(item => item.step !== 'signed')));
  return troubles;
}

const NONE: ReadonlySet<string> = new Set();

function Afterwards(props: { tally: BatchTally; onRetryAll: () => void; onSignMore: () => void }) {
  const { tally, onRetryAll, onSignMore } = props;
  const t = useStrings();
  const { retryable, unconfirmed } = tally;
  const counts = useDocumentCounts();
  const moreToSign =
    counts.isFetchedAfterMount && (counts.data?.toSign ?? 0) > retryable + unconfirmed;
  return (
    <>
      {retryable > 1 ? (
        <Button needsConnection label={t.bulk.retryAll(retryable)} onPress={onRetryAll} />
      ) : (
        moreToSign && <Button variant="tinted" label={t.bulk.signMore} onPress={onSignMore} />
      )}
      <Button
        variant={retryable > 1 ? 'tinted' : 'filled'}
        label={t.common.done}
        onPress={goBack}
      />
    </>
  );
}
