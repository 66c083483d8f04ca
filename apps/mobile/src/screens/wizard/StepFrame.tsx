import { useState, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  Button,
  defineStyles,
  Docked,
  goBack,
  Notice,
  RoundButton,
  Screen,
  StepBack,
  useLargeText,
  type IconName
} from '@/components';
import { useStrings } from '@/lang';
import { corner, gap } from '@/theme';
import { STEPS } from './drafts/draft';
import type { Wizard } from './use-wizard';
import { LeaveSheet, StepsSheet, SupersededSheet } from './WizardSheets';

interface StepFrameProps extends Pick<
  ComponentProps<typeof Screen>,
  'scroll' | 'scrollRef' | 'toolbar' | 'children'
> {
  wizard: Wizard;
  /** Stays in view above the buttons. */
  status?: ReactNode;
  /** Replaces Next. */
  forward?: Omit<ComponentProps<typeof Button>, 'style'>;
  /** Replaces going to the step before. */
  backward?: { label: string; icon?: IconName; onPress: () => void };
}

/** What every step shares: the title, the progress, the way back and on, and the way out. */
export function StepFrame({
  wizard,
  status,
  forward,
  backward,
  toolbar,
  ...screen
}: StepFrameProps) {
  const styles = useStyles();
  const t = useStrings();
  const [sheet, setSheet] = useState<'steps' | 'leave'>();
  const { draft, sending } = wizard;
  const position = STEPS.indexOf(draft.step);
  const onBack = backward?.onPress ?? wizard.back;
  const counter = `${position + 1}/${STEPS.length}`;
  const closeSheet = () => setSheet(undefined);
  const largeText = useLargeText();
  const backLabel = backward?.label ?? t.common.goBack;

  return (
    <>
      <StepBack onBack={onBack} />
      <Screen
        {...screen}
        title={t.wizard.steps[draft.step]}
        leading={sending.isSending ? 'none' : 'close'}
        onBack={draft.file ? () => setSheet('leave') : goBack}
        actions={
          <Button
            compact
            variant="tinted"
            label={counter}
            spokenLabel={`${counter}, ${t.wizard.allSteps}`}
            disabled={!draft.file || sending.isSending}
            onPress={() => setSheet('steps')}
          />
        }
        toolbar={
          <>
            <View aria-hidden style={styles.track}>
              {STEPS.map((step, index) => (
                <View key={step} style={[styles.segment, index <= position && styles.reached]} />
              ))}
            </View>
            {!wizard.isSaved && <Notice tone="bad" message={t.wizard.notSaved} />}
            {toolbar}
          </>
        }
        footer={
          <>
            {status ? <Docked>{status}</Docked> : null}
            <View style={styles.buttons}>
              {onBack &&
                (largeText ? (
                  <RoundButton
                    icon={backward?.icon ?? 'chevron-back'}
                    label={backLabel}
                    onPress={onBack}
                  />
                ) : (
                  <Button variant="tinted" label={backLabel} onPress={onBack} />
                ))}
              <Button
                {...(forward ?? { label: t.common.next, onPress: wizard.next })}
                style={styles.forward}
              />
            </View>
          </>
        }
      />
      {sending.superseded && !sheet && <SupersededSheet {...sending.superseded} />}
      {sheet === 'steps' && <StepsSheet wizard={wizard} onClose={closeSheet} />}
      {sheet === 'leave' && <LeaveSheet wizard={wizard} onClose={closeSheet} />}
    </>
  );
}

const useStyles = defineStyles(palette => ({
  track: { flexDirection: 'row', gap: gap.xs, paddingBottom: gap.xs },
  segment: { flex: 1, height: 4, borderRadius: corner.round, backgroundColor: palette.hairline },
  reached: { backgroundColor: palette.accent },
  buttons: { flexDirection: 'row', alignItems: 'flex-start', gap: gap.sm },
  forward: { flex: 1 }
}));
