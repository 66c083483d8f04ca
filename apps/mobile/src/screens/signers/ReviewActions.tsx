import { LIMITS, reasonInput, type ReviewSignerRequest, type SignerDetail } from '@esign/domain';
import { useState } from 'react';
import { useReviewSigner } from '@/api/signers';
import { Button, Card, Checkbox, ConfirmDialog, Text, TextField } from '@/components';
import { haptics } from '@/device/haptics';
import { useStrings } from '@/lang';
import { Doubts } from './Doubts';

interface ReviewActionsProps {
  signer: SignerDetail;
  /** The record has photos that are not on screen. */
  lacksPhotos?: boolean;
}

export function ReviewActions({ signer, lacksPhotos }: ReviewActionsProps) {
  const t = useStrings().signers;
  const review = useReviewSigner(signer);
  const [asking, setAsking] = useState<ReviewSignerRequest['decision']>();
  const [reason, setReason] = useState('');
  const [keepPhotos, setKeepPhotos] = useState(false);

  function close() {
    setAsking(undefined);
    review.reset();
  }
  function decide(decision: ReviewSignerRequest) {
    review.mutate(decision, {
      onSuccess() {
        haptics.succeed();
        close();
      }
    });
  }

  const dialog = {
    needsConnection: true,
    busy: review.isPending,
    error: review.error,
    onCancel: close
  };
  return (
    <>
      {signer.canApprove && (
        <Button
          icon="checkmark"
          label={t.approve}
          needsConnection
          disabled={lacksPhotos}
          onPress={() => setAsking('approve')}
        />
      )}
      {signer.canApprove && lacksPhotos && (
        <Text variant="caption" tone="muted" centered>
          {t.photosFirst}
        </Text>
      )}
      {signer.canReject && (
        <Button
          variant="tinted"
          destructive
          label={t.reject}
          needsConnection
          onPress={() => setAsking('reject')}
        />
      )}
      <ConfirmDialog
        {...dialog}
        visible={asking === 'approve' && signer.canApprove}
        title={t.approveTitle(signer.fullName)}
        message={t.approveMessage}
        confirmLabel={t.approve}
        onConfirm={() => decide({ decision: 'approve' })}
      >
        <Doubts signer={signer} />
      </ConfirmDialog>
      <ConfirmDialog
        {...dialog}
        visible={asking === 'reject' && signer.canReject}
        title={t.rejectTitle}
        message={t.rejectMessage}
        confirmLabel={t.reject}
        destructive
        disabled={!reasonInput.safeParse(reason).success}
        onConfirm={() => decide({ decision: 'reject', reason, keepPhotos })}
      >
        <TextField
          label={t.reason}
          multiline
          maxLength={LIMITS.reasonLength}
          value={reason}
          onChangeText={setReason}
        />
        <Card>
          <Checkbox
            label={t.keepPhotos}
            subtitle={t.keepPhotosHint}
            checked={keepPhotos}
            onChange={setKeepPhotos}
          />
        </Card>
      </ConfirmDialog>
    </>
  );
}
