import { inviteMemberRequest } from '@esign/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { useInviteMember } from '@/api/members';
import { Button, FailureNotice, FormField, Sheet } from '@/components';
import { useStrings } from '@/lang';
import { RoleChoice } from './RoleChoice';

export interface InvitingProps {
  onInvited: (email: string) => void;
  onClose: () => void;
}

export function InviteSheet({ onInvited, onClose }: InvitingProps) {
  const t = useStrings();
  const invite = useInviteMember();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(inviteMemberRequest),
    defaultValues: { email: '', role: 'signer' as const }
  });
  const submit = handleSubmit(invitation =>
    invite.mutate(invitation, { onSuccess: () => onInvited(invitation.email) })
  );

  return (
    <Sheet visible guarded title={t.members.invite} onClose={onClose}>
      <FormField
        control={control}
        name="email"
        kind="email"
        autoComplete="off"
        label={t.account.email}
      />
      <Controller
        control={control}
        name="role"
        render={({ field }) => <RoleChoice value={field.value} onChange={field.onChange} />}
      />
      <FailureNotice error={invite.error} />
      <Button
        label={t.members.sendInvitation}
        needsConnection
        busy={invite.isPending}
        onPress={submit}
      />
    </Sheet>
  );
}
