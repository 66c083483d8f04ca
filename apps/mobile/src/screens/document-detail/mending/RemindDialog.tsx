import { useRemind } from '@/api/documents';
import { ConfirmDialog } from '@/components';
import { useStrings } from '@/lang';
import type { MendDialogProps } from './mend';

export function RemindDialog({ document, onClose }: MendDialogProps) {
  const t = useStrings().detail.remind;
  const remind = useRemind(document.id);
  return (
    <ConfirmDialog
      visible
      needsConnection
      title={t.title}
      message={t.message}
      confirmLabel={t.confirm}
      busy={remind.isPending}
      error={remind.error}
      onConfirm={() => remind.mutate(undefined, { onSuccess: () => onClose(t.done) })}
      onCancel={() => onClose()}
    />
  );
}
