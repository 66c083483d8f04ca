import { useCancelDocument } from '@/api/documents';
import { ConfirmDialog } from '@/components';
import { useStrings } from '@/lang';
import type { MendDialogProps } from './mend';

export function CancelDialog({ document, onClose }: MendDialogProps) {
  const t = useStrings().detail.cancel;
  const cancel = useCancelDocument(document.id);
  return (
    <ConfirmDialog
      visible
      destructive
      needsConnection
      title={t.title}
      message={t.message}
      confirmLabel={t.confirm}
      cancelLabel={t.keep}
      busy={cancel.isPending}
      error={cancel.error}
      onConfirm={() => cancel.mutate(undefined, { onSuccess: () => onClose(t.done) })}
      onCancel={() => onClose()}
    />
  );
}
