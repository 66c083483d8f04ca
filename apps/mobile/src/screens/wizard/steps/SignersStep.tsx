import { SIGNING_ORDERS } from '@esign/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, Card, Notice, Segmented, SwitchRow, Text } from '@/components';
import { useStrings } from '@/lang';
import { gap } from '@/theme';
import { isLot, OWN_SIGNER, type Person } from '../drafts/draft';
import {
  commonSignersOf,
  isSeated,
  suggestionsOf,
  withoutSeat,
  withPeople,
  withSeat
} from '../signer-edits';
import { StepFrame } from '../StepFrame';
import type { Wizard } from '../use-wizard';
import { SeatRow } from './SeatRow';
import { SignerPicker } from './SignerPicker';
import { SignerWarnings } from './SignerWarnings';

export function SignersStep({ wizard }: { wizard: Wizard }) {
  const { signers: t, lot } = useStrings().wizard;
  const { draft, edit, problems } = wizard;
  const { seats, order } = draft;
  const [picking, setPicking] = useState(commonSignersOf(draft).length === 0);
  if (seats.length === 0 && !picking) setPicking(true);
  if (picking) return <SeatPicker wizard={wizard} onDone={() => setPicking(false)} />;

  const hints = [
    seats.some(seat => seat.initials && !seat.hidden) && t.initialsHint,
    seats.some(seat => seat.hidden) && t.hiddenHint
  ];

  return (
    <StepFrame
      wizard={wizard}
      status={problems.signers && <Notice tone="bad" message={problems.signers} />}
    >
      {seats.length > 1 && (
        <View style={{ gap: gap.sm }}>
          <Segmented
            label={t.order}
            options={SIGNING_ORDERS.map(value => ({ value, label: t.orders[value] }))}
            value={order}
            onChange={chosen => edit(current => ({ ...current, order: chosen }))}
          />
          <Text variant="caption" tone="muted" centered>
            {t.orderHints[order]}
          </Text>
        </View>
      )}
      <Card footnote={hints.filter(Boolean).join(' ')}>
        {seats.map((seat, position) => (
          <SeatRow key={seat.id} wizard={wizard} seat={seat} position={position} />
        ))}
      </Card>
      <SignerWarnings draft={draft} />
      <Button variant="tinted" icon="add" label={t.add} onPress={() => setPicking(true)} />
      {isLot(draft) && (
        <Card>
          <SwitchRow
            title={lot.hasOwnSigner}
            subtitle={lot.hasOwnSignerHint}
            value={isSeated(draft, OWN_SIGNER)}
            onChange={wanted =>
              edit(current => (wanted ? withSeat : withoutSeat)(current, OWN_SIGNER))
            }
          />
        </Card>
      )}
    </StepFrame>
  );
}

function SeatPicker({ wizard, onDone }: { wizard: Wizard; onDone: () => void }) {
  const { common, wizard: words } = useStrings();
  const { signers: t, lot } = words;
  const { draft, edit } = wizard;
  const chosen = commonSignersOf(draft).map(({ id }) => id);
  const [cameFromList] = useState(chosen.length > 0);
  const [invitedForFiles, setInvitedForFiles] = useState(0);
  const many = isLot(draft) ? draft.documents.length : 0;

  const choose = (person: Person, wanted: boolean) =>
    edit(current => (wanted ? withSeat : withoutSeat)(withPeople(current, [person]), person.id));

  return (
    <SignerPicker
      wizard={wizard}
      intro={many ? lot.whoSignsAll(many) : undefined}
      chosen={chosen}
      suggested={suggestionsOf(draft).map(({ person, files }) => ({
        person,
        note: many ? lot.namedIn(files, many) : undefined
      }))}
      onChoose={choose}
      onInvited={people => {
        // A list pasted for a lot is its employees, who must not read each other's contracts.
        if (many && people.length > 1) return setInvitedForFiles(people.length);
        people.forEach(person => choose(person, true));
        onDone();
      }}
      status={invitedForFiles > 0 && <Notice tone="good" message={lot.invited(invitedForFiles)} />}
      backward={
        cameFromList && chosen.length > 0 ? { label: common.goBack, onPress: onDone } : undefined
      }
      forward={{
        label:
          chosen.length > 0
            ? t.chosen(chosen.length)
            : draft.seats.length > 0
              ? lot.nobodySignsAll
              : t.chooseSome,
        disabled: draft.seats.length === 0,
        onPress: onDone
      }}
    />
  );
}
