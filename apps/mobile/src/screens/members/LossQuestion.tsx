import { can, ROLES, type Member, type Permission, type Role } from '@esign/domain';
import { useChangeRole, useMemberDocuments, useRemoveMember } from '@/api/members';
import { Button, FailureNotice, Notice, Text } from '@/components';
import { useUser } from '@/contexts/SessionContext';
import { useStrings } from '@/lang';

/** The roles are listed from the one that may do most. */
export const isDemotion = (member: Member, role: Role) =>
  member.status === 'active' && ROLES.indexOf(role) > ROLES.indexOf(member.role);

interface LossQuestionProps {
  member: Member;
  /** Their lesser role, or null for a removal. */
  role: Role | null;
  onDone: () => void;
  onCancel: () => void;
}

/** Says what a removal or a demotion would do to the member and their documents, and then does it. */
export function LossQuestion({ member, role, onDone, onCancel }: LossQuestionProps) {
  const t = useStrings();
  const isMe = useUser().email === member.email;
  const documents = useMemberDocuments(member.id);
  const changeRole = useChangeRole(member.id);
  const remove = useRemoveMember(member.id);
  const loses = (permission: Permission) => role === null || !can(role, permission);

  function consequence() {
    if (role) return isMe ? t.members.demoteSelf : t.members.demoteOther;
    if (member.status === 'invited') return t.members.removeInvited;
    return isMe ? t.members.removeSelf : t.members.removeActive;
  }
  const { waitingOn = 0, sent = 0 } = documents.data ?? {};
  const words = t.members.documents;

  return (
    <>
      <Text tone="muted">{consequence()}</Text>
      {waitingOn > 0 && (
        <Notice
          tone={loses('sign') ? 'caution' : 'neutral'}
          title={words.waiting(waitingOn)}
          message={loses('sign') ? words.heldUp : words.stillSigns}
        />
      )}
      {sent > 0 && (
        <Notice
          tone={loses('sendDocuments') ? 'caution' : 'neutral'}
          title={words.sent(sent)}
          message={loses('sendDocuments') ? words.adminsTakeOver : words.stillManages}
        />
      )}
      {documents.data && waitingOn + sent === 0 && member.status === 'active' && (
        <Notice tone="neutral" message={words.none} />
      )}
      <FailureNotice error={changeRole.error ?? remove.error ?? documents.error} />
      <Button
        destructive
        needsConnection
        label={role ? t.members.saveRole : t.common.remove}
        busy={documents.isLoading || changeRole.isPending || remove.isPending}
        onPress={() =>
          role
            ? changeRole.mutate(role, { onSuccess: onDone })
            : remove.mutate(undefined, { onSuccess: onDone })
        }
      />
      <Button variant="plain" label={t.common.dismiss} onPress={onCancel} />
    </>
  );
}
