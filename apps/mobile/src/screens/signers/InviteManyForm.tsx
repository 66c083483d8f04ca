import { MAX_INVITATIONS, readPastedPeople, type Signer } from '@esign/domain';
import { useMemo, useState } from 'react';
import { refusalOf } from '@/api/failure';
import { useInviteSigners } from '@/api/signers';
import { Button, Card, FailureNotice, Icon, Notice, Row, TextField } from '@/components';
import { haptics } from '@/device/haptics';
import { useStrings } from '@/lang';
import { KnownPeople } from './KnownPeople';

interface InviteManyFormProps {
  onInvited: (signers: Signer[], newCount: number) => void;
  onEdit: () => void;
}

export function InviteManyForm({ onInvited, onEdit }: InviteManyFormProps) {
  const { common, signers: words } = useStrings();
  const t = words.invite;
  const invite = useInviteSigners();
  const [pasted, setPasted] = useState('');
  const lines = useMemo(() => readPastedPeople(pasted), [pasted]);
  const people = lines.flatMap(({ fullName, email, problem }) =>
    problem ? [] : { fullName, email }
  );
  const leftOut = lines.flatMap(({ source, problem }) => (problem ? { source, problem } : []));

  function send() {
    invite.mutate(people, {
      onSuccess(results) {
        haptics.succeed();
        const signers = results.map(({ signer }) => signer);
        if (results.every(({ invited }) => invited)) onInvited(signers, signers.length);
      }
    });
  }

  const known = invite.data?.flatMap(({ signer, invited }) => (invited ? [] : signer)) ?? [];
  if (invite.data && known.length > 0) {
    const signers = invite.data.map(({ signer }) => signer);
    const newCount = signers.length - known.length;
    return (
      <>
        {newCount > 0 && <Notice tone="good" message={t.sent(newCount)} />}
        <KnownPeople signers={known} />
        <Button label={common.done} onPress={() => onInvited(signers, newCount)} />
      </>
    );
  }

  const fields = refusalOf(invite.error)?.fields;
  const refusedNames = people.flatMap(({ fullName }, index) => {
    const message = fields?.[`people.${index}.fullName`];
    return message ? <Notice key={index} tone="bad" title={fullName} message={message} /> : [];
  });
  const isTooLong = lines.length > MAX_INVITATIONS;
  return (
    <>
      <TextField
        label={t.list}
        hint={t.listHint}
        error={isTooLong ? t.tooMany(MAX_INVITATIONS) : undefined}
        placeholder={t.listExample}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        readOnly={invite.isPending}
        style={{ height: 136 }}
        value={pasted}
        onChangeText={text => {
          setPasted(text);
          invite.reset();
          onEdit();
        }}
      />
      {!isTooLong && leftOut.length > 0 && (
        <Card inset="icon" heading={t.leftOut(leftOut.length)}>
          {leftOut.map(({ source, problem }, index) => (
            <Row
              key={index}
              leading={<Icon name="warning-outline" tone="caution" />}
              title={t.problems[problem]}
              subtitle={source}
            />
          ))}
        </Card>
      )}
      {!isTooLong && people.length > 0 && (
        <Card inset="icon" heading={t.understood(people.length)}>
          {people.map(({ fullName, email }) => (
            <Row
              key={email}
              strong
              leading={<Icon name="checkmark-circle-outline" tone="good" />}
              title={fullName}
              subtitle={email}
            />
          ))}
        </Card>
      )}
      {refusedNames.length > 0 ? refusedNames : <FailureNotice error={invite.error} />}
      <Button
        label={people.length > 0 ? t.sendMany(people.length) : t.send}
        needsConnection
        disabled={people.length === 0 || isTooLong}
        busy={invite.isPending}
        onPress={send}
      />
    </>
  );
}
