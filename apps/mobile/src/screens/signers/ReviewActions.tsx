import { LIMITS, reasonInput, type SignerDetail } from '@esign/domain';
import { useState } from 'react';
import { useReviewSigner } from '@/api/signers';
import { Button, ConfirmDialog, FailureNotice, TextField } from '@/components';
import { haptics } from '@/device/haptics';
import { useStrings } from '@/lang';

export function ReviewActions({ signer }: { signer: SignerDetail }) {
  const t = useStrings().signers;
  const approval = useReviewSigner(signer);
  const rejection = useReviewSigner(signer);
  const [isRejecting, setRejecting] = useState(false);
  const [reason, setReason] = useState('');

  function reject() {
    rejection.mutate({ decision: 'reject', reason }, { onSuccess: () => setRejecting(false) });
  }

  return (
    <>
      <FailureNotice error={signer.verification !== 'verified' && approval.error} />
      {signer.canApprove && (
        <Button
          icon="checkmark"
          label={t.approve}
          needsConnection
          busy={approval.isPending}
          onPress={() => approval.mutate({ decision: 'approve' }, { onSuccess: haptics.succeed })}
        />
      )}
      {signer.canReject && (
        <Button
          variant="plain"
          destructive
          label={t.reject}
          needsConnection
          onPress={() => setRejecting(true)}
        />
      )}
      <ConfirmDialog
        visible={isRejecting}
        title={t.rejectTitle}
        message={t.rejectMessage}
        confirmLabel={t.reject}
        destructive
        needsConnection
        disabled={!reasonInput.safeParse(reason).success}
        busy={rejection.isPending}
        error={rejection.error}
        onConfirm={reject}
        onCancel={() => setRejecting(false)}
      >
        <TextField
          label={t.reason}
          multiline
          maxLength={LIMITS.reasonLength}
          value={reason}
          onChangeText={setReason}
        />
      </ConfirmDialog>
    </>
  );
}
