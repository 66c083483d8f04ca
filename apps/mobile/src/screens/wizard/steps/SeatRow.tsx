import { fieldMessage } from '@esign/domain';
import { View } from 'react-native';
import { defineStyles, Icon, RoundButton, Row, Tappable, Text, type IconName } from '@/components';
import { haptics } from '@/device/haptics';
import { useLanguage, useStrings } from '@/lang';
import { VerificationPill } from '@/screens/signers/Verification';
import { corner, gap, size } from '@/theme';
import type { Seat } from '../drafts/draft';
import { problemWithPerson } from '../problems';
import { withoutSeat, withSeatChanged, withSeatMoved } from '../signer-edits';
import { SignerDisc } from '../SignerDisc';
import type { Wizard } from '../use-wizard';

interface SeatRowProps {
  wizard: Wizard;
  seat: Seat;
  position: number;
}

/** One turn in the signing order, with how that signature shows. */
export function SeatRow({ wizard: { draft, edit, problems }, seat, position }: SeatRowProps) {
  const { signers: t, lot } = useStrings().wizard;
  const styles = useStyles();
  const language = useLanguage();
  const person = draft.people[seat.id];
  const name = person?.fullName ?? lot.ownSigner;
  const hasTurns = draft.order === 'serial' && draft.seats.length > 1;
  const unfit = person && problemWithPerson(person);
  const problem = unfit
    ? fieldMessage(unfit, language)
    : (problems[`signers.${position}.signerId`] ?? problems[`signers.${position}.initials`]);
  const change = (to: Partial<Seat>) => edit(current => withSeatChanged(current, seat.id, to));

  function move(places: number) {
    haptics.select();
    edit(current => withSeatMoved(current, position, position + places));
  }

  return (
    <View>
      <Row
        strong
        title={name}
        subtitle={person?.email ?? lot.ownSignerHint}
        leading={<SignerDisc position={position} numbered={hasTurns} />}
        trailing={
          person && (
            <RoundButton
              variant="bare"
              tone="muted"
              icon="close"
              label={t.drop(name)}
              onPress={() => edit(current => withoutSeat(current, seat.id))}
            />
          )
        }
        style={styles.person}
      >
        {problem ? (
          <Text role="alert" variant="caption" tone="bad">
            {problem}
          </Text>
        ) : (
          person?.verification === 'pending' && (
            <VerificationPill state="pending" awaiting={person.awaiting} />
          )
        )}
      </Row>
      <View style={styles.options}>
        <View style={styles.toggles}>
          <Toggle
            role="switch"
            icon="create-outline"
            label={t.initials}
            spoken={t.initialsFor(name)}
            isOn={seat.initials && !seat.hidden}
            onChange={initials => change({ initials, hidden: false })}
          />
          <Toggle
            role="checkbox"
            icon="eye-off-outline"
            label={t.hide}
            spoken={t.hideFor(name)}
            isOn={seat.hidden}
            onChange={hidden => change({ hidden })}
          />
        </View>
        {hasTurns && (
          <>
            <RoundButton
              variant="bare"
              tone="accent"
              icon="arrow-up"
              label={t.earlier(name)}
              disabled={position === 0}
              onPress={() => move(-1)}
            />
            <RoundButton
              variant="bare"
              tone="accent"
              icon="arrow-down"
              label={t.later(name)}
              disabled={position === draft.seats.length - 1}
              onPress={() => move(1)}
            />
          </>
        )}
      </View>
    </View>
  );
}

interface ToggleProps {
  role: 'switch' | 'checkbox';
  icon: IconName;
  label: string;
  spoken: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

function Toggle({ role, icon, label, spoken, isOn, onChange }: ToggleProps) {
  const styles = useStyles();
  return (
    <Tappable
      role={role}
      aria-checked={isOn}
      aria-label={spoken}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <View style={[styles.toggle, isOn && styles.on]}>
        <Icon name={isOn ? 'checkmark' : icon} size={16} tone={isOn ? 'onSolid' : 'muted'} />
        <Text variant="label" tone={isOn ? 'onSolid' : 'ink'} style={styles.label}>
          {label}
        </Text>
      </View>
    </Tappable>
  );
}

const useStyles = defineStyles(palette => ({
  person: { paddingRight: gap.xs, paddingBottom: gap.xs },
  options: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    padding: gap.xs,
    paddingTop: 0,
    paddingLeft: gap.lg
  },
  toggles: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: gap.sm },
  target: { minHeight: size.target, maxWidth: '100%', justifyContent: 'center' },
  toggle: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.xs,
    paddingHorizontal: gap.sm + 2,
    borderRadius: corner.card,
    backgroundColor: palette.fill
  },
  on: { backgroundColor: palette.solid },
  label: { flexShrink: 1 }
}));
