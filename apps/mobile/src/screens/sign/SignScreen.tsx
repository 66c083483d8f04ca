import type { DocumentDetail } from '@esign/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { PendingState, Screen, StepBack } from '@/components';
import { useRoutedDocument } from '../document-detail/use-routed-document';
import { useBookmark } from '../reader/use-bookmark';
import { ConfirmStep } from './ConfirmStep';
import { FindingOut, NotSigned } from './OtherOutcomes';
import { ReadStep } from './ReadStep';
import { SignedResult } from './SignedResult';
import { SigningGate } from './SigningGate';
import { useSignAttempt } from './use-sign-attempt';

export function SignScreen() {
  const query = useRoutedDocument();
  if (!query.data) {
    return (
      <Screen>
        <PendingState query={query} />
      </Screen>
    );
  }
  return (
    <SigningGate>
      <SignFlow document={query.data} />
    </SigningGate>
  );
}

/** The result is read from the document as the server has it, never from how a call ended. */
function SignFlow({ document }: { document: DocumentDetail }) {
  const attempt = useSignAttempt(document.id);
  const bookmark = useBookmark();
  const awaitedCode = attempt.interrupted !== undefined;
  const [hasRead, setHasRead] = useState(awaitedCode);
  const readAgain = () => setHasRead(false);

  const resume = useEffectEvent(() => {
    if (awaitedCode && document.canSign) void attempt.sign({ byCode: true });
  });
  useEffect(() => resume(), []);

  const isFindingOut = attempt.phase === 'findingOut';
  const isConfirming = hasRead && document.canSign && !isFindingOut;

  function step() {
    if (document.signedByMe) return <SignedResult document={document} />;
    if (isFindingOut) return <FindingOut />;
    if (!document.canSign) return <NotSigned document={document} refusal={attempt.failure} />;
    if (!hasRead)
      return (
        <ReadStep document={document} bookmark={bookmark} onContinue={() => setHasRead(true)} />
      );
    return <ConfirmStep document={document} attempt={attempt} onBack={readAgain} />;
  }

  return (
    <>
      <StepBack onBack={isConfirming ? readAgain : undefined} />
      {step()}
    </>
  );
}
