import { SIGNING_ORDERS } from '@esign/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  Notice,
  RoundButton,
  Row,
  Segmented,
  Tappable,
  Text,
  Tick
} from '@/components';
import { haptics } from '@/device/haptics';
import { useStrings } from '@/lang';
import { VerificationPill } from '@/screens/signers/Verification';
import { gap, size } from '@/theme';
import type { DraftSigner } from '../drafts/draft';
import { withoutSigner, withSignerHidden, withSignerMoved } from '../signer-edits';
import { SignerDisc } from '../SignerDisc';
import { StepFrame } from '../StepFrame';
import type { Wizard } from '../use-wizard';
import { SignerPicker } from './SignerPicker';

export function SignersStep({ wizard }: { wizard: Wizard }) {
  const t = useStrings().wizard.signers;
  const { signers, order } = wizard.draft;
  const [picking, setPicking] = useState(false);
  if (signers.length === 0 && !picking) setPicking(true);
  if (picking) return <SignerPicker wizard={wizard} onDone={() => setPicking(false)} />;

  return (
    <StepFrame wizard={wizard}>
      {signers.length > 1 && (
        <View style={styles.order}>
          <Segmented
            label={t.order}
            options={SIGNING_ORDERS.map(value => ({ value, label: t.orders[value] }))}
            value={order}
            onChange={chosen => wizard.edit(draft => ({ ...draft, order: chosen }))}
          />
          <Text variant="caption" tone="muted" centered>
            {t.orderHints[order]}
          </Text>
        </View>
      )}
      <Card footnote={signers.some(signer => signer.hidden) ? t.hiddenHint : undefined}>
        {signers.map((signer, position) => (
          <ChosenSigner key={signer.id} wizard={wizard} signer={signer} position={position} />
        ))}
      </Card>
      <PendingWarning signers={signers} />
      <Button variant="tinted" icon="add" label={t.add} onPress={() => setPicking(true)} />
    </StepFrame>
  );
}

export function PendingWarning({ signers }: { signers: DraftSigner[] }) {
  const { pendingWarning } = useStrings().wizard.signers;
  const names = signers
    .filter(signer => signer.verification === 'pending')
    .map(signer => signer.fullName);
  return names.length > 0 && <Notice tone="caution" message={pendingWarning(names.join(', '))} />;
}

interface ChosenSignerProps {
  wizard: Wizard;
  signer: DraftSigner;
  position: number;
}

function ChosenSigner({ wizard: { draft, edit, problems }, signer, position }: ChosenSignerProps) {
  const t = useStrings().wizard.signers;
  const { id, fullName, hidden } = signer;
  const hasTurns = draft.order === 'serial' && draft.signers.length > 1;
  const problem = problems[`signers.${position}.signerId`];

  function move(places: number) {
    haptics.select();
    edit(current => withSignerMoved(current, position, position + places));
  }

  return (
    <View>
      <Row
        strong
        title={fullName}
        subtitle={signer.email}
        leading={<SignerDisc position={position} numbered={hasTurns} />}
        trailing={
          <RoundButton
            variant="bare"
            tone="muted"
            icon="close"
            label={t.drop(fullName)}
            onPress={() => edit(current => withoutSigner(current, id))}
          />
        }
        style={styles.person}
      >
        {problem ? (
          <Text role="alert" variant="caption" tone="bad">
            {problem}
          </Text>
        ) : (
          signer.verification === 'pending' && <VerificationPill state="pending" />
        )}
      </Row>
      <View style={styles.options}>
        <Tappable
          role="checkbox"
          aria-checked={hidden}
          aria-label={t.hideFor(fullName)}
          onPress={() => edit(current => withSignerHidden(current, id, !hidden))}
          style={styles.hide}
        >
          <Tick checked={hidden} />
          <Text variant="caption" style={styles.hideLabel}>
            {t.hide}
          </Text>
        </Tappable>
        {hasTurns && (
          <View style={styles.arrows}>
            <RoundButton
              variant="bare"
              tone="accent"
              icon="arrow-up"
              label={t.earlier(fullName)}
              disabled={position === 0}
              onPress={() => move(-1)}
            />
            <RoundButton
              variant="bare"
              tone="accent"
              icon="arrow-down"
              label={t.later(fullName)}
              disabled={position === draft.signers.length - 1}
              onPress={() => move(1)}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  order: { gap: gap.sm },
  person: { paddingRight: gap.xs, paddingBottom: 0 },
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingLeft: gap.lg + 4,
    paddingRight: gap.xs,
    paddingBottom: gap.xs
  },
  hide: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.md + 4
  },
  arrows: { flexDirection: 'row' },
  hideLabel: { flexShrink: 1 }
});
