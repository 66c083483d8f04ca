import { correctCopyRequest, emailInput } from '@esign/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useMendCopy } from '@/api/documents';
import { refusalOf } from '@/api/failure';
import { ConfirmDialog, FormField, showFieldErrors } from '@/components';
import { useStrings } from '@/lang';
import type { MendDialogProps } from './mend';

export function CopyDialog({ document, email, onClose }: MendDialogProps & { email: string }) {
  const t = useStrings().detail.mendCopy;
  const mend = useMendCopy(document.id, email);
  const form = useForm({
    resolver: zodResolver(correctCopyRequest),
    defaultValues: { email, newEmail: email }
  });
  const isSame =
    emailInput.safeParse(useWatch({ control: form.control, name: 'newEmail' })).data === email;
  // A signer's address belongs to their record.
  const canCorrect =
    document.copyRecipients.some(each => each.email === email) || form.formState.isDirty;
  const isSent = document.status === 'completed';

  const submit = form.handleSubmit(({ newEmail }) =>
    mend.mutate(newEmail, {
      onSuccess: ({ status }) =>
        onClose(status === 'completed' ? t.sending(newEmail) : t.saved(newEmail)),
      onError: error => showFieldErrors(form, error)
    })
  );

  return (
    <ConfirmDialog
      visible
      needsConnection
      title={t.title}
      message={!canCorrect ? email : isSent ? t.afterSending : undefined}
      confirmLabel={!isSent ? t.save : isSame ? t.resend : t.saveAndSend}
      disabled={isSame && !isSent}
      busy={mend.isPending}
      error={refusalOf(mend.error)?.fields ? null : mend.error}
      onConfirm={() => void submit()}
      onCancel={() => onClose()}
    >
      {canCorrect && (
        <FormField
          control={form.control}
          name="newEmail"
          kind="email"
          autoComplete="off"
          label={t.address}
        />
      )}
    </ConfirmDialog>
  );
}
