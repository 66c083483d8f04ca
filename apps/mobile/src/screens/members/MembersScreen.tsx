import type { Member } from '@esign/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { useMembers } from '@/api/members';
import {
  Avatar,
  Button,
  Notice,
  PagedList,
  Row,
  Screen,
  StatusPill,
  useLargeText
} from '@/components';
import { useUser } from '@/contexts/SessionContext';
import { useStrings } from '@/lang';
import { gap } from '@/theme';
import { InviteSheet } from './InviteSheet';
import { MemberSheet } from './MemberSheet';

export function MembersScreen() {
  const t = useStrings();
  const members = useMembers();
  const [open, setOpen] = useState<Member | 'invitation'>();
  const [justInvited, setJustInvited] = useState<string>();

  function close(invited?: string) {
    setJustInvited(invited);
    setOpen(undefined);
  }

  return (
    <Screen
      title={t.menu.members}
      leading="menu"
      scroll={false}
      toolbar={
        justInvited && <Notice tone="good" message={t.members.invitationSent(justInvited)} />
      }
      footer={
        <Button
          icon="person-add-outline"
          label={t.members.invite}
          needsConnection
          onPress={() => setOpen('invitation')}
        />
      }
    >
      <PagedList
        list={members}
        inset="badge"
        renderRow={member => <MemberRow member={member} onPress={() => setOpen(member)} />}
      />
      {open === 'invitation' ? (
        <InviteSheet onInvited={close} onClose={() => close()} />
      ) : (
        open && <MemberSheet member={open} onInvited={close} onClose={() => close()} />
      )}
    </Screen>
  );
}

function MemberRow({ member, onPress }: { member: Member; onPress: () => void }) {
  const t = useStrings();
  const largeText = useLargeText();
  const isMe = useUser().email === member.email;
  const name = member.fullName ?? member.email;
  const invited = member.status === 'invited';
  return (
    <Row
      strong
      title={isMe ? t.members.you(name) : name}
      subtitle={member.fullName ? member.email : undefined}
      leading={!largeText && <Avatar name={name} tone={invited ? 'neutral' : 'info'} />}
      onPress={onPress}
    >
      <View style={{ flexDirection: 'row', flexWrap: 'wrap', gap: gap.xs, paddingTop: gap.xs }}>
        <StatusPill
          label={t.common.roles[member.role]}
          tone={member.role === 'admin' ? 'info' : 'neutral'}
        />
        {member.invitationExpired ? (
          <StatusPill label={t.members.expired} tone="bad" icon="alarm-outline" />
        ) : (
          invited && <StatusPill label={t.members.invited} tone="caution" icon="mail-outline" />
        )}
      </View>
    </Row>
  );
}
