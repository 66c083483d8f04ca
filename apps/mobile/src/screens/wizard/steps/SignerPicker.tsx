import {
  fieldMessage,
  LIMITS,
  matchesSearch,
  type Signer,
  type UnregisteredMember
} from '@esign/domain';
import { router } from 'expo-router';
import { useState, type ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAddMemberAsSigner, useSigners, useUnregisteredMembers } from '@/api/signers';
import {
  Button,
  Card,
  Checkbox,
  EmptyState,
  FailureNotice,
  Notice,
  PagedList,
  SearchBox,
  Text,
  useSearchTerm
} from '@/components';
import { useUser } from '@/contexts/SessionContext';
import { haptics } from '@/device/haptics';
import { useLanguage, useStrings } from '@/lang';
import { InviteSignersSheet } from '@/screens/signers/InviteSignersSheet';
import { VerificationPill } from '@/screens/signers/Verification';
import { gap } from '@/theme';
import type { Person } from '../drafts/draft';
import { problemWithPerson } from '../problems';
import { StepFrame } from '../StepFrame';

interface SignerPickerProps extends Pick<
  ComponentProps<typeof StepFrame>,
  'wizard' | 'forward' | 'backward' | 'status'
> {
  intro?: string;
  chosen: readonly string[];
  /** Offered first. */
  suggested: readonly { person: Person; note?: string }[];
  onChoose: (person: Person, wanted: boolean) => void;
  /** Leaves out inviting a pasted list. */
  invitesOne?: boolean;
  onInvited: (people: Person[]) => void;
}

export function SignerPicker(props: SignerPickerProps) {
  const { wizard, intro, chosen, suggested, onChoose, invitesOne, onInvited, status, ...frame } =
    props;
  const t = useStrings().wizard.signers;
  const language = useLanguage();
  const { email: myEmail } = useUser();
  const [typed, setTyped] = useState('');
  const [inviting, setInviting] = useState(false);
  const term = useSearchTerm(typed);
  const signers = useSigners(term);
  const members = useUnregisteredMembers(term);
  const addMember = useAddMemberAsSigner();
  const isFull = chosen.length >= LIMITS.signers;

  const first = suggested.filter(
    ({ person }) => person.roleCanSign && matchesSearch(`${person.fullName} ${person.email}`, term)
  );
  const isListed = ({ id, roleCanSign }: Signer) =>
    roleCanSign && !first.some(({ person }) => person.id === id);
  const isMe = ({ email }: { email: string }) => email === myEmail;
  // The sender comes first. Other members without a signer record follow the last signer.
  const items = signers.items && [
    ...(members.items ?? []).filter(isMe),
    ...signers.items.filter(isListed),
    ...(members.items ?? []).filter(member => !signers.hasMore && !isMe(member))
  ];
  const loadMore = signers.hasMore ? signers.loadMore : members.loadMore;
  const nameOf = (who: UnregisteredMember) => (isMe(who) ? t.you(who.fullName) : who.fullName);

  function personRow(
    person: Person,
    note = person.isMember || person.awaiting === 'signer' ? undefined : t.external
  ) {
    const isChosen = chosen.includes(person.id);
    return (
      <Checkbox
        key={person.id}
        label={nameOf(person)}
        subtitle={note ? `${person.email}\n${note}` : person.email}
        checked={isChosen}
        disabled={!isChosen && (isFull || problemWithPerson(person) !== undefined)}
        onChange={wanted => {
          haptics.select();
          onChoose(person, wanted);
        }}
      >
        {person.verification !== 'verified' && (
          <VerificationPill state={person.verification} awaiting={person.awaiting} />
        )}
      </Checkbox>
    );
  }

  const memberRow = (member: UnregisteredMember) => (
    <Checkbox
      label={nameOf(member)}
      subtitle={`${member.email}\n${t.unregistered}`}
      checked={addMember.variables === member.email && !addMember.isError}
      disabled={isFull || addMember.isPending}
      onChange={() =>
        void addMember
          .mutateAsync(member.email)
          .then(signer => onChoose(signer, true), haptics.fail)
      }
    />
  );

  const adder = { compact: true, variant: 'tinted', style: styles.adder } as const;

  return (
    <StepFrame
      {...frame}
      wizard={wizard}
      content="list"
      toolbar={<SearchBox label={t.search} value={typed} onChange={setTyped} />}
      status={
        addMember.error ? (
          <FailureNotice error={addMember.error} />
        ) : isFull ? (
          <Notice tone="caution" message={fieldMessage('too_many_signers', language)} />
        ) : (
          status
        )
      }
    >
      <PagedList<Signer | UnregisteredMember>
        list={{ ...signers, items, loadMore }}
        renderRow={who => ('verification' in who ? personRow(who) : memberRow(who))}
        inset="icon"
        header={
          <>
            {intro ? <Text tone="muted">{intro}</Text> : null}
            {first.length > 0 && (
              <Card heading={t.suggested} inset="icon">
                {first.map(({ person, note }) => personRow(person, note))}
              </Card>
            )}
            <View style={styles.adders}>
              <Button
                {...adder}
                icon="mail-outline"
                label={t.invite}
                onPress={() => setInviting(true)}
              />
              <Button
                {...adder}
                icon="camera-outline"
                label={t.register}
                onPress={() => router.push('/signers/new')}
              />
            </View>
          </>
        }
        empty={
          first.length > 0 ? undefined : (
            <EmptyState
              icon="people-outline"
              title={term ? t.noMatchTitle : t.noneTitle}
              message={term ? t.noMatch : t.none}
            />
          )
        }
      />
      {inviting && (
        <InviteSignersSheet
          single={invitesOne}
          initialName={term.includes('@') ? undefined : term}
          onClose={() => setInviting(false)}
          onInvited={invited => {
            setInviting(false);
            setTyped('');
            wizard.readings.rereadNames();
            onInvited(invited.filter(person => !problemWithPerson(person)));
          }}
        />
      )}
    </StepFrame>
  );
}

const styles = StyleSheet.create({
  adders: { flexDirection: 'row', flexWrap: 'wrap', gap: gap.sm },
  adder: { flexGrow: 1 }
});
