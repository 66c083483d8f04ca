import { useState } from 'react';
import { View } from 'react-native';
import { defineStyles, Icon, Notice, Tappable, Text } from '@/components';
import { useCan } from '@/contexts/CompanyContext';
import { useStrings } from '@/lang';
import { useBiometricWording } from '@/screens/authentication/biometric-wording';
import { useDeviceBiometrics } from '@/screens/authentication/use-device-biometrics';
import { Spotlight } from '@/screens/bulk-sign/Spotlight';
import { corner, gap } from '@/theme';
import { Lesson } from '../Lesson';
import { DocumentFan } from '../pictures/DocumentFan';
import { usePractice } from '../practice/use-practice';

export function IntroPage() {
  const styles = useStyles();
  const t = useStrings().tutorial.intro;
  const signs = useCan('sign');
  const { icon } = useBiometricWording(useDeviceBiometrics().method);
  const { rehearsal, make } = usePractice();
  const [tellings, setTellings] = useState(rehearsal.introPlayed ? 1 : 0);

  function play() {
    setTellings(tellings + 1);
    make({ type: 'playIntro' });
  }

  return (
    <Lesson
      title={t.title}
      instruction={t.instruction}
      cue={rehearsal.introPlayed ? null : { on: 'sensor', hint: t.hint, perform: play }}
      outcome={rehearsal.introPlayed ? t.outcome : null}
    >
      {!signs && <Notice icon="eye-outline" message={t.viewer} />}
      <View style={styles.stage}>
        <DocumentFan tellings={tellings} label={t.picture} />
        <Tappable onPress={play} style={styles.button}>
          <View style={styles.disc}>
            <Icon name={icon} size={34} tone="onSolid" />
            <Spotlight on="sensor" radius={corner.round} reach={6} />
          </View>
          <Text variant="label" tone="accent" centered>
            {t.sensor}
          </Text>
        </Tappable>
      </View>
    </Lesson>
  );
}

const useStyles = defineStyles(palette => ({
  stage: { flexGrow: 1, justifyContent: 'center' },
  button: { alignSelf: 'center', alignItems: 'center', gap: gap.md, marginTop: -24 },
  disc: {
    width: 68,
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round,
    backgroundColor: palette.solid,
    boxShadow: palette.lift
  }
}));
