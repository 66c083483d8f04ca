import type { Proof } from '@esign/domain';
import { useEffect, useState } from 'react';
import * as signing from '@/api/signing';
import { EmptyState, Screen } from '@/components';
import { useCan } from '@/contexts/CompanyContext';
import { useStrings } from '@/lang';
import { SigningGate } from '@/screens/sign/SigningGate';
import { useTutorialOnFirstUse } from '@/screens/tutorial/progress';
import { Batch } from './batch';
import { BatchScreen } from './BatchScreen';
import { HelpButton } from './HelpButton';
import type { BulkDocument } from './selection';
import { SelectionScreen } from './SelectionScreen';

export function BulkSignScreen() {
  const t = useStrings().bulk;
  const [run, setRun] = useState<{ batch: Batch; documents: readonly BulkDocument[] } | null>(null);
  useTutorialOnFirstUse();
  // Nothing is signed out of sight: leaving, signing out or changing company ends the batch.
  useEffect(() => () => run?.batch.stop(), [run]);

  function start(documents: readonly BulkDocument[], { proof }: Proof) {
    const batch = new Batch(
      documents.map(({ id }) => id),
      signing
    );
    void batch.sign(proof);
    setRun({ batch, documents });
  }

  const signs = useCan('sign');
  if (run) return <BatchScreen {...run} onSignMore={() => setRun(null)} />;
  if (!signs) {
    return (
      <Screen title={t.title} actions={<HelpButton />}>
        <EmptyState icon="eye-outline" tone="neutral" title={t.viewerTitle} message={t.viewer} />
      </Screen>
    );
  }
  return (
    <SigningGate>
      <SelectionScreen onAuthenticated={start} />
    </SigningGate>
  );
}
