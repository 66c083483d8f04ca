import { Stack, useFocusEffect } from 'expo-router';
import { useCallback, useState, type ComponentProps, type ReactNode } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { Button, defineStyles, goBack, Notice, Screen } from '@/components';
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
  backward?: { label: string; onPress: () => void };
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

  useFocusEffect(
    useCallback(() => {
      if (!onBack || Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [onBack])
  );

  return (
    <>
      {/* A drag that starts at the page's left edge must move a box, not leave the screen. */}
      <Stack.Screen options={{ gestureEnabled: position === 0 }} />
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
            {status}
            <View style={styles.buttons}>
              {onBack && (
                <Button
                  variant="tinted"
                  label={backward?.label ?? t.common.goBack}
                  onPress={onBack}
                />
              )}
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
