import type { Member } from '@esign/domain';
import { useState } from 'react';
import { useChangeRole, useInviteMember, useRemoveMember } from '@/api/members';
import { Button, FailureNotice, Sheet, Text } from '@/components';
import { useStrings } from '@/lang';
import type { InvitingProps } from './InviteSheet';
import { RoleChoice } from './RoleChoice';

/** Asks about a removal in the same sheet, since iOS cannot open one sheet while another closes. */
export function MemberSheet({ member, onInvited, onClose }: InvitingProps & { member: Member }) {
  const t = useStrings();
  const [role, setRole] = useState(member.role);
  const [removing, setRemoving] = useState(false);
  const changeRole = useChangeRole(member.id);
  const remove = useRemoveMember(member.id);
  const invite = useInviteMember();
  const { email } = member;
  const name = member.fullName ?? email;
  const invited = member.status === 'invited';

  if (removing) {
    return (
      <Sheet visible title={t.members.removeQuestion(name)} onClose={onClose}>
        <Text tone="muted">{invited ? t.members.removeInvited : t.members.removeActive}</Text>
        <FailureNotice error={remove.error} />
        <Button
          destructive
          needsConnection
          label={t.common.remove}
          busy={remove.isPending}
          onPress={() => remove.mutate(undefined, { onSuccess: onClose })}
        />
        <Button variant="plain" label={t.common.dismiss} onPress={() => setRemoving(false)} />
      </Sheet>
    );
  }
  return (
    <Sheet visible title={name} onClose={onClose}>
      <RoleChoice value={role} onChange={setRole} />
      <FailureNotice error={changeRole.error ?? invite.error} />
      <Button
        needsConnection
        label={t.members.saveRole}
        disabled={role === member.role}
        busy={changeRole.isPending}
        onPress={() => changeRole.mutate(role, { onSuccess: onClose })}
      />
      {invited && (
        <Button
          variant="tinted"
          label={t.members.resend}
          busy={invite.isPending}
          onPress={() => invite.mutate({ email, role }, { onSuccess: () => onInvited(email) })}
        />
      )}
      <Button
        variant="plain"
        destructive
        label={t.members.remove}
        onPress={() => setRemoving(true)}
      />
    </Sheet>
  );
}
