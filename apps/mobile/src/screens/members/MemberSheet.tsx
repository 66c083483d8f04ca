import type { Member } from '@esign/domain';
import { useState } from 'react';
import { useChangeRole, useInviteMember } from '@/api/members';
import { Button, FailureNotice, Notice, Sheet } from '@/components';
import { useStrings } from '@/lang';
import type { InvitingProps } from './InviteSheet';
import { isDemotion, LossQuestion } from './LossQuestion';
import { RoleChoice } from './RoleChoice';

/** Asks its questions in the same sheet, since iOS cannot open one sheet while another closes. */
export function MemberSheet({ member, onInvited, onClose }: InvitingProps & { member: Member }) {
  const t = useStrings();
  const [role, setRole] = useState(member.role);
  const [asking, setAsking] = useState<'removal' | 'demotion'>();
  const changeRole = useChangeRole(member.id);
  const invite = useInviteMember();
  const { email } = member;
  const name = member.fullName ?? email;
  const invited = member.status === 'invited';

  if (asking) {
    const removing = asking === 'removal';
    const title = removing
      ? t.members.removeQuestion(name)
      : t.members.demoteQuestion(name, t.common.roles[role]);
    return (
      <Sheet visible title={title} onClose={onClose}>
        <LossQuestion
          member={member}
          role={removing ? null : role}
          onDone={onClose}
          onCancel={() => setAsking(undefined)}
        />
      </Sheet>
    );
  }
  return (
    <Sheet visible title={name} onClose={onClose}>
      {member.invitationExpired && <Notice tone="caution" message={t.members.expiredAdvice} />}
      <RoleChoice value={role} onChange={setRole} />
      <FailureNotice error={changeRole.error ?? invite.error} />
      <Button
        needsConnection
        label={t.members.saveRole}
        disabled={role === member.role}
        busy={changeRole.isPending}
        onPress={() =>
          isDemotion(member, role)
            ? setAsking('demotion')
            : changeRole.mutate(role, { onSuccess: onClose })
        }
      />
      {invited && (
        <Button
          variant="tinted"
          label={t.members.resend}
          disabled={role !== member.role}
          busy={invite.isPending}
          onPress={() =>
            invite.mutate({ email, role: member.role }, { onSuccess: () => onInvited(email) })
          }
        />
      )}
      <Button
        variant="plain"
        destructive
        label={t.members.remove}
        onPress={() => setAsking('removal')}
      />
    </Sheet>
  );
}
