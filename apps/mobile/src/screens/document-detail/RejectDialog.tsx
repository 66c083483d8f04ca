import { LIMITS, rejectRequest } from '@esign/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useRejectDocument } from '@/api/documents';
import { ConfirmDialog, FormField } from '@/components';
import { haptics } from '@/device/haptics';
import { useStrings } from '@/lang';

interface RejectDialogProps {
  documentId: string;
  visible: boolean;
  onClose: () => void;
}

/** It keeps a half-written reason, for someone who closes it to look at the document again. */
export function RejectDialog({ documentId, visible, onClose }: RejectDialogProps) {
  const t = useStrings().detail;
  const reject = useRejectDocument(documentId);
  const form = useForm({ resolver: zodResolver(rejectRequest), defaultValues: { reason: '' } });

  const onRejected = () => {
    haptics.warn();
    onClose();
  };
  const submit = form.handleSubmit(({ reason }) =>
    reject.mutate(reason, { onSuccess: onRejected })
  );

  return (
    <ConfirmDialog
      visible={visible}
      destructive
      needsConnection
      title={t.rejectTitle}
      message={t.rejectMessage}
      confirmLabel={t.rejectConfirm}
      busy={reject.isPending}
      error={reject.error}
      onConfirm={() => void submit()}
      onCancel={onClose}
    >
      <FormField
        control={form.control}
        name="reason"
        label={t.reason}
        multiline
        autoFocus
        maxLength={LIMITS.reasonLength}
      />
    </ConfirmDialog>
  );
}
