import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, defineStyles, goBack, Notice, Screen } from '@/components';
import { useStrings } from '@/lang';
import { corner, gap } from '@/theme';
import { isLot, STEPS } from './drafts/draft';
import type { Wizard } from './use-wizard';
import { LeaveSheet, StepsSheet, SurpriseSheet } from './WizardSheets';

/** What stays through all the steps: the title, the progress and the way out. */
export function WizardFrame({ wizard, children }: { wizard: Wizard; children: ReactNode }) {
  const styles = useStyles();
  const t = useStrings().wizard;
  const [sheet, setSheet] = useState<'steps' | 'leave'>();
  const { draft, sending } = wizard;
  const { documents, opened } = draft;
  const position = STEPS.indexOf(draft.step);
  const counter = `${position + 1}/${STEPS.length}`;
  const isDraft = documents.length > 0 && !sending.isDone;
  const closeSheet = () => setSheet(undefined);

  return (
    <>
      <Screen
        scroll={false}
        title={
          opened
            ? t.lot.documentOf(
                documents.findIndex(({ id }) => id === opened.id) + 1,
                documents.length
              )
            : t.steps[draft.step]
        }
        leading={sending.isSending ? 'none' : 'close'}
        onBack={isDraft ? () => setSheet('leave') : goBack}
        actions={
          <Button
            compact
            variant="tinted"
            label={counter}
            spokenLabel={`${counter}, ${t.allSteps}`}
            disabled={!isDraft || sending.isSending}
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
            {!wizard.isSaved && <Notice tone="bad" message={t.notSaved} />}
          </>
        }
      >
        {children}
      </Screen>
      {sending.surprise && !sheet && (
        <SurpriseSheet {...sending.surprise} isOneOfMany={isLot(draft)} />
      )}
      {sheet === 'steps' && <StepsSheet wizard={wizard} onClose={closeSheet} />}
      {sheet === 'leave' && <LeaveSheet wizard={wizard} onClose={closeSheet} />}
    </>
  );
}

const useStyles = defineStyles(palette => ({
  track: { flexDirection: 'row', gap: gap.xs, paddingBottom: gap.xs },
  segment: { flex: 1, height: 4, borderRadius: corner.round, backgroundColor: palette.hairline },
  reached: { backgroundColor: palette.accent }
}));
