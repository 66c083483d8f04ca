import type { Proof } from '@esign/domain';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { FailureNotice, Sheet } from '@/components';
import { useStrings } from '@/lang';
import { useProofPrompt } from '@/screens/authentication/use-proof-prompt';
import { BatchContents, ConfirmButtons } from './BatchConfirmation';
import type { BulkDocument, Reading } from './selection';

interface ConfirmationSheetProps {
  visible: boolean;
  documents: readonly BulkDocument[];
  reading: Reading;
  onClose: () => void;
  onAuthenticated: (documents: readonly BulkDocument[], proof: Proof) => void;
}

/**
 * The confirmation and then the code, in one sheet that stays mounted: iOS may never show a modal that
 * mounts while another is being dismissed.
 */
export function ConfirmationSheet(props: ConfirmationSheetProps) {
  const { visible, documents, reading, onClose, onAuthenticated } = props;
  const t = useStrings().bulk;
  const { requestProof, biometricMethod, interrupted, codeSheet } = useProofPrompt();

  const authenticate = useMutation({
    mutationFn: ({ documentIds, byCode }: { documentIds: readonly string[]; byCode: boolean }) =>
      requestProof(documentIds, { byCode })
  });

  function confirm(
    { byCode }: { byCode: boolean },
    documentIds: readonly string[] = documents.map(({ id }) => id)
  ) {
    // Given here, `onSuccess` is not called for a user who has closed the sheet or left meanwhile.
    authenticate.mutate(
      { documentIds, byCode },
      { onSuccess: proof => proof && onAuthenticated(documents, proof) }
    );
  }

  const awaitedCode =
    documents.length > 0 && documents.every(({ id }) => interrupted?.includes(id));
  const resume = useEffectEvent(() => confirm({ byCode: true }, interrupted));
  useEffect(() => {
    if (awaitedCode) resume();
  }, [awaitedCode]);

  function close() {
    authenticate.reset();
    codeSheet.onClose();
    onClose();
  }

  if (codeSheet.visible) return <Sheet {...codeSheet} onClose={close} />;
  return (
    <Sheet
      visible={visible}
      title={t.confirmTitle(documents.length)}
      onClose={close}
      footer={
        <>
          <FailureNotice error={authenticate.error} />
          <ConfirmButtons
            needsConnection
            busy={authenticate.isPending}
            offersCode={biometricMethod !== null}
            onConfirm={confirm}
          />
        </>
      }
    >
      <BatchContents documents={documents} reading={reading} />
    </Sheet>
  );
}
