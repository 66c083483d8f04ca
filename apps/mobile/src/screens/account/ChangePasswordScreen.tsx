import { changePasswordRequest, problem } from '@esign/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { changePassword } from '@/api/account';
import { activateOnlyCompany } from '@/api/memberships';
import {
  Button,
  Card,
  FailureNotice,
  FormField,
  Notice,
  Screen,
  showFieldErrors
} from '@/components';
import { useSession } from '@/contexts/SessionContext';
import { haptics } from '@/device/haptics';
import { useStrings } from '@/lang';
import { useStartAfresh } from '../navigation/use-start-afresh';
import { PasswordRules } from './PasswordRules';
import { SignOutDialog } from './SignOutDialog';

const passwordForm = changePasswordRequest
  .safeExtend({ confirmation: z.string().normalize('NFC') })
  .refine(({ newPassword, confirmation }) => newPassword === confirmation, {
    path: ['confirmation'],
    ...problem('password_mismatch')
  });

export function ChangePasswordScreen() {
  const t = useStrings();
  const { mustChangePassword } = useSession();
  const [leaving, setLeaving] = useState(false);
  const [unplaced, setUnplaced] = useState<unknown>();
  const form = useForm({
    resolver: zodResolver(passwordForm),
    mode: 'onTouched',
    defaultValues: { currentPassword: '', newPassword: '', confirmation: '' }
  });
  const { control } = form;
  const newPassword = useWatch({ control, name: 'newPassword' });

  const change = useMutation({
    async mutationFn({ currentPassword, newPassword }: z.infer<typeof passwordForm>) {
      await changePassword({ currentPassword, newPassword });
      await activateOnlyCompany();
    },
    onMutate: () => setUnplaced(undefined),
    onError: error => showFieldErrors(form, error) || setUnplaced(error),
    onSuccess: haptics.succeed
  });
  const submit = form.handleSubmit(values => change.isPending || change.mutate(values));

  useStartAfresh(change.isSuccess);

  return (
    <Screen
      title={t.account.change.title}
      leading={mustChangePassword || change.isPending ? 'none' : 'back'}
      footer={
        <>
          <FailureNotice error={unplaced} />
          <Button
            label={t.account.change.title}
            needsConnection
            busy={change.isPending}
            onPress={submit}
          />
        </>
      }
    >
      {mustChangePassword && (
        <Notice tone="caution" icon="time-outline" message={t.account.change.overdue} />
      )}
      <Card padded footnote={t.account.change.consequence}>
        <FormField
          control={control}
          name="currentPassword"
          kind="password"
          label={t.account.change.current}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <FormField
          control={control}
          name="newPassword"
          kind="newPassword"
          label={t.account.change.fresh}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('confirmation')}
        />
        <PasswordRules password={newPassword} />
        <FormField
          control={control}
          name="confirmation"
          kind="newPassword"
          label={t.account.change.repeat}
          enterKeyHint="done"
          onSubmitEditing={() => void submit()}
        />
      </Card>
      {mustChangePassword && (
        <Button variant="plain" label={t.account.signOut.action} onPress={() => setLeaving(true)} />
      )}
      {leaving && <SignOutDialog onCancel={() => setLeaving(false)} />}
    </Screen>
  );
}
