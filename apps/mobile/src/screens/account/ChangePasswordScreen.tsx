import { changePasswordRequest, problem, type User } from '@esign/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { changePassword } from '@/api/account';
import { isUnsettled } from '@/api/failure';
import { activateOnlyCompany } from '@/api/memberships';
import {
  Button,
  Card,
  FailureNotice,
  FormField,
  Notice,
  Screen,
  showFieldErrors,
  showToast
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
  const { user } = useSession();
  return user && <PasswordForm user={user} />;
}

function PasswordForm({ user }: { user: User }) {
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
    mutationFn: ({ currentPassword, newPassword }: z.infer<typeof passwordForm>) =>
      changePassword(user, { currentPassword, newPassword }),
    onMutate: () => setUnplaced(undefined),
    onError: error => showFieldErrors(form, error) || setUnplaced(error)
  });
  // Not the call's success: word of a change whose answer was lost comes with a later call.
  const [changedBefore] = useState(user.passwordChangedAt);
  const changed = user.passwordChangedAt !== changedBefore;
  const { mutate: finish, isSuccess: finished } = useMutation({
    mutationFn: activateOnlyCompany,
    onSuccess() {
      haptics.succeed();
      showToast(t.account.change.changed);
    }
  });
  useEffect(() => {
    if (changed) finish();
  }, [changed, finish]);
  useStartAfresh(finished);

  const busy = change.isPending || changed;
  const submit = form.handleSubmit(values => busy || change.mutate(values));

  return (
    <Screen
      title={t.account.change.title}
      leading={mustChangePassword || busy ? 'none' : 'back'}
      footer={
        <>
          {isUnsettled(unplaced) ? (
            <Notice tone="caution" message={t.account.change.unconfirmed} />
          ) : (
            <FailureNotice error={unplaced} />
          )}
          <Button label={t.account.change.title} needsConnection busy={busy} onPress={submit} />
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
      {leaving && <SignOutDialog userId={user.id} onCancel={() => setLeaving(false)} />}
    </Screen>
  );
}
