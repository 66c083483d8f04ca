import { nameInput, type SignerDetail } from '@esign/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { refusalOf } from '@/api/failure';
import { useDeleteSigner, useInviteAgain } from '@/api/signers';
import { Button, ConfirmDialog, goBack, Notice, TextField } from '@/components';
import { useCan } from '@/contexts/CompanyContext';
import { useUser } from '@/contexts/SessionContext';
import { useStrings } from '@/lang';

/** The two ways on for someone who is invited or rejected: by themselves, or in person. */
export function RegisterActions({ signer }: { signer: SignerDetail }) {
  const t = useStrings().signers;
  const invite = useInviteAgain();
  const [typedName, setTypedName] = useState<string>();
  const { id, email } = signer;
  const isSelf = useUser().email === email;
  const invites = useCan('registerSigners') && !isSelf;
  const isRejected = signer.verification === 'rejected';
  const fullName = nameInput.safeParse(typedName).data;
  const close = () => setTypedName(undefined);

  return (
    <>
      {invite.isSuccess && <Notice tone="good" message={t.invite.linkOnItsWay(email)} />}
      <Button
        variant={isRejected || isSelf ? 'filled' : 'tinted'}
        label={isRejected ? t.submitAgain : isSelf ? t.verifySelf : t.inPerson}
        needsConnection
        onPress={() => router.push(isSelf ? '/signers/new?self=1' : `/signers/new?again=${id}`)}
      />
      {invites && (
        <Button
          variant="tinted"
          icon="mail-outline"
          label={t.invite.again}
          onPress={() => {
            invite.reset();
            setTypedName(signer.fullName);
          }}
        />
      )}
      <ConfirmDialog
        visible={typedName !== undefined}
        title={t.invite.againTitle}
        message={t.invite.againMessage(email)}
        confirmLabel={t.invite.send}
        needsConnection
        disabled={!fullName}
        busy={invite.isPending}
        error={invite.error}
        onConfirm={() => fullName && invite.mutate({ fullName, email }, { onSuccess: close })}
        onCancel={close}
      >
        <TextField
          kind="name"
          autoComplete="off"
          label={t.fullName}
          error={refusalOf(invite.error)?.fields?.fullName}
          value={typedName ?? ''}
          onChangeText={setTypedName}
        />
        {isRejected && <Notice tone="caution" message={t.invite.againRejected} />}
      </ConfirmDialog>
    </>
  );
}

export function DeleteAction({ signer }: { signer: SignerDetail }) {
  const t = useStrings().signers;
  const deletion = useDeleteSigner();
  const [isAsking, setAsking] = useState(false);
  function leave() {
    setAsking(false);
    goBack();
  }
  return (
    <>
      <Button
        variant="plain"
        destructive
        icon="trash-outline"
        label={t.delete}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        visible={isAsking}
        title={t.deleteTitle(signer.fullName)}
        message={t.deleteMessage}
        confirmLabel={t.delete}
        destructive
        needsConnection
        busy={deletion.isPending}
        error={deletion.error}
        onConfirm={() => deletion.mutate(signer.id, { onSuccess: leave })}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
