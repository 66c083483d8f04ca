import { inviteSignerRequest, mustRegister, type Signer } from '@esign/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { refusalOf } from '@/api/failure';
import { useInviteAgain, useInviteSigners } from '@/api/signers';
import { Button, FailureNotice, FormField, Notice, Text } from '@/components';
import { haptics } from '@/device/haptics';
import { useStrings } from '@/lang';
import { KnownPeople } from './KnownPeople';

interface InviteOneFormProps {
  initialName?: string;
  onInvited: (signer: Signer, isNew: boolean) => void;
  onEdit?: () => void;
}

export function InviteOneForm({ initialName = '', onInvited, onEdit }: InviteOneFormProps) {
  const { common, signers: t } = useStrings();
  const invite = useInviteSigners();
  const again = useInviteAgain();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(inviteSignerRequest),
    defaultValues: { fullName: initialName, email: '' }
  });
  const submit = handleSubmit(person =>
    invite.mutate([person], {
      onSuccess([result]) {
        if (!result?.invited) return;
        haptics.succeed();
        onInvited(result.signer, true);
      }
    })
  );
  const sendAgain = handleSubmit(person =>
    again.mutate(person, { onSuccess: signer => onInvited(signer, true) })
  );
  function noteEdit() {
    if (!invite.isPending) invite.reset();
    onEdit?.();
  }

  const known = invite.data?.find(({ invited }) => !invited)?.signer;
  const [refusedField] = Object.values(refusalOf(invite.error)?.fields ?? {});
  return (
    <>
      <Text tone="muted">{t.invite.explained}</Text>
      <FormField
        control={control}
        name="fullName"
        kind="name"
        autoComplete="off"
        label={t.fullName}
        hint={t.fullNameHint}
        onChangeText={noteEdit}
        onSubmitEditing={() => setFocus('email')}
      />
      <FormField
        control={control}
        name="email"
        kind="email"
        autoComplete="off"
        label={t.email}
        onChangeText={noteEdit}
      />
      {refusedField ? (
        <Notice tone="bad" message={refusedField} />
      ) : (
        <FailureNotice error={invite.error ?? again.error} />
      )}
      {known ? (
        <>
          <KnownPeople signers={[known]} />
          {known.verification === 'rejected' && (
            <Notice tone="caution" message={t.invite.againRejected} />
          )}
          {mustRegister(known) && (
            <Button
              variant="tinted"
              label={t.invite.again}
              needsConnection
              busy={again.isPending}
              onPress={sendAgain}
            />
          )}
          <Button label={common.done} onPress={() => onInvited(known, false)} />
        </>
      ) : (
        <Button label={t.invite.send} needsConnection busy={invite.isPending} onPress={submit} />
      )}
    </>
  );
}
