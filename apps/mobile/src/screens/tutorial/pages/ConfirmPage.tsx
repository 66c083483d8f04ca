import { PROOF_MINUTES } from '@esign/domain';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { Button, Card, defineStyles, Hero, Text } from '@/components';
import { useStrings } from '@/lang';
import { useBiometricWording } from '@/screens/authentication/biometric-wording';
import { useDeviceBiometrics } from '@/screens/authentication/use-device-biometrics';
import { BatchContents, ConfirmButtons } from '@/screens/bulk-sign/BatchConfirmation';
import { corner, gap } from '@/theme';
import { Lesson } from '../Lesson';
import { PRACTICE_CODE, SimulatedCode, SimulatedSensor } from '../practice/SimulatedPrompts';
import { usePractice } from '../practice/use-practice';
import type { Cue } from '../use-coaching';

type Way = 'biometrics' | 'code';

export function ConfirmPage() {
  const { tutorial, bulk } = useStrings();
  const t = tutorial.confirm;
  const styles = useStyles();
  const { batch, reading, rehearsal, make, confirm: words } = usePractice();
  const { method } = useDeviceBiometrics();
  const { name, icon } = useBiometricWording(method);
  const [prompt, setPrompt] = useState<Way | null>(null);
  const [remark, setRemark] = useState<string | null>(null);
  const { confirmedBy } = rehearsal;
  const count = batch.length;

  function open(way: Way | null, why: string | null = null) {
    setPrompt(way);
    setRemark(why);
  }
  function pass(way: Way) {
    Keyboard.dismiss();
    open(null);
    make({ type: 'confirm', by: way });
  }
  const confirm = ({ byCode }: { byCode: boolean }) =>
    open(byCode || !method ? 'code' : 'biometrics');

  function cue(): Cue | null {
    if (prompt === 'biometrics')
      return { on: 'sensor', hint: t.sensorHint, perform: () => pass(prompt) };
    if (prompt === 'code')
      return { on: 'code', hint: t.codeHint, slow: true, perform: () => pass(prompt) };
    if (confirmedBy) return null;
    return { on: 'confirm', hint: t.confirmHint, perform: () => confirm({ byCode: false }) };
  }

  function scene() {
    if (prompt === 'biometrics') {
      return (
        <SimulatedSensor
          {...{ name, icon, count }}
          onPass={() => pass(prompt)}
          onUseCode={() => open('code')}
          onCancel={() => open(null, confirmedBy ? null : t.backedOut)}
        />
      );
    }
    if (prompt === 'code') {
      return (
        <SimulatedCode
          onComplete={code =>
            code === PRACTICE_CODE ? pass(prompt) : setRemark(t.wrongCode(PRACTICE_CODE))
          }
        />
      );
    }
    if (confirmedBy) {
      const other = confirmedBy === 'code' ? 'biometrics' : 'code';
      return (
        <Card padded>
          <Hero
            icon="shield-checkmark"
            tone="good"
            title={t.confirmed}
            message={t.covers(count, PROOF_MINUTES)}
          />
          <Button
            variant="tinted"
            label={other === 'code' ? t.tryCode : t.tryBiometrics(name)}
            onPress={() => open(other)}
          />
        </Card>
      );
    }
    return (
      <View style={styles.sheet}>
        <Text role="heading" variant="heading" style={styles.title}>
          {bulk.confirmTitle(count)}
        </Text>
        <BatchContents documents={batch} reading={reading} />
      </View>
    );
  }

  const next = cue();
  return (
    <Lesson
      title={t.title}
      instruction={words.instruction}
      footer={
        !prompt &&
        !confirmedBy && <ConfirmButtons offersCode={method !== null} onConfirm={confirm} />
      }
      scene={prompt ?? (confirmedBy ? 'confirmed' : undefined)}
      cue={next}
      outcome={next ? null : t.outcome}
      remark={remark}
    >
      {scene()}
    </Lesson>
  );
}

const useStyles = defineStyles(palette => ({
  // The real sheet would cover the practice label, so here it lies in the page.
  sheet: {
    gap: gap.md,
    padding: gap.md + 2,
    borderRadius: corner.sheet - 4,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.raised,
    boxShadow: palette.lift
  },
  title: { paddingTop: gap.xs }
}));
