import { forgotPasswordRequest } from '@esign/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { requestPasswordLink } from '@/api/account';
import { Button, FailureNotice, FormField, Notice, Sheet, Text } from '@/components';
import { useStrings } from '@/lang';

export function ForgotPasswordSheet({ email, onClose }: { email: string; onClose: () => void }) {
  const t = useStrings();
  const form = useForm({ resolver: zodResolver(forgotPasswordRequest), defaultValues: { email } });
  const link = useMutation({ mutationFn: requestPasswordLink });
  const submit = form.handleSubmit(values => link.mutate(values.email));

  return (
    <Sheet visible guarded title={t.account.forgot.title} onClose={onClose}>
      {link.isSuccess ? (
        <>
          <Notice tone="good" icon="mail-outline" message={t.account.forgot.sent(link.variables)} />
          <Button label={t.common.done} onPress={onClose} />
        </>
      ) : (
        <>
          <Text tone="muted">{t.account.forgot.intro}</Text>
          <FormField
            control={form.control}
            name="email"
            kind="email"
            label={t.account.email}
            enterKeyHint="send"
            onSubmitEditing={() => void submit()}
          />
          <FailureNotice error={link.error} />
          <Button label={t.account.forgot.send} busy={link.isPending} onPress={submit} />
        </>
      )}
    </Sheet>
  );
}
