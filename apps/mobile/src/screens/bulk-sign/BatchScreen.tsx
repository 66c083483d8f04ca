import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { refreshDocuments, useDocumentCounts } from '@/api/documents';
import { Button, CardList, FailureNotice, goBack, LeaveGuard, Screen } from '@/components';
import { useOnline } from '@/contexts/ConnectionContext';
import { haptics } from '@/device/haptics';
import { useStrings } from '@/lang';
import { useProofPrompt } from '@/screens/authentication/use-proof-prompt';
import { canRetry, type Batch } from './batch';
import { BatchRow } from './BatchRow';
import { BatchSummary } from './BatchSummary';
import { HelpButton } from './HelpButton';
import type { BulkDocument } from './selection';
import { useBatchRunning, useBatchTally } from './use-batch';

interface BatchScreenProps {
  batch: Batch;
  documents: readonly BulkDocument[];
  onSignMore: () => void;
}

const openRecoverPage = () => router.push('/tutorial?page=recover');

/** A real batch, from its first signature to its last retry. */
export function BatchScreen({ batch, documents, onSignMore }: BatchScreenProps) {
  const t = useStrings();
  const online = useOnline();
  const running = useBatchRunning(batch);
  const { requestProof, proofSheet } = useProofPrompt();

  const { mutate: retry, error } = useMutation({
    mutationFn: async (documentIds: string[]) => {
      // A new proof covers every retry still to come, so that one prompt is enough.
      const proof = batch.lastingProof() ?? (await requestProof(batch.idsWhere(canRetry)));
      if (proof) await batch.sign(proof, documentIds);
    }
  });

  useEffect(() => {
    if (online) void batch.settleDoubts();
  }, [batch, online]);

  useEffect(() => {
    if (running) return;
    const { signed, total } = batch.tally();
    haptics[signed === total ? 'succeed' : 'warn']();
    void refreshDocuments();
  }, [batch, running]);

  // Once a run is over, what needs attention comes first, rather than somewhere among fifty.
  const troubled = useFirstTroubles(batch, running);
  const rows = useMemo(
    () => [...documents].sort((a, b) => Number(troubled.has(b.id)) - Number(troubled.has(a.id))),
    [documents, troubled]
  );
  const renderRow = useCallback(
    (document: BulkDocument) => (
      <BatchRow
        needsConnection
        batch={batch}
        document={document}
        onRetry={retry}
        onHelp={openRecoverPage}
      />
    ),
    [batch, retry]
  );

  return (
    <Screen
      title={t.bulk.title}
      scroll={false}
      actions={<HelpButton />}
      footer={
        running ? undefined : <Afterwards batch={batch} onRetry={retry} onSignMore={onSignMore} />
      }
    >
      <CardList
        inset="icon"
        items={rows}
        renderRow={renderRow}
        header={
          <>
            <BatchSummary batch={batch} />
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
      {proofSheet}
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

function Afterwards(props: {
  batch: Batch;
  onRetry: (ids: string[]) => void;
  onSignMore: () => void;
}) {
  const { batch, onRetry, onSignMore } = props;
  const t = useStrings();
  const { retryable } = useBatchTally(batch);
  const counts = useDocumentCounts();
  const moreToSign = counts.isFetchedAfterMount && (counts.data?.toSign ?? 0) > retryable;
  return (
    <>
      {retryable > 1 ? (
        <Button
          needsConnection
          label={t.bulk.retryAll(retryable)}
          onPress={() => onRetry(batch.idsWhere(canRetry))}
        />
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
