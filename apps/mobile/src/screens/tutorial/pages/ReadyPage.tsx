import type { Href } from 'expo-router';
import { View } from 'react-native';
import { useCertificate } from '@/api/certificate';
import { useDocumentCounts } from '@/api/documents';
import { Button, Card, defineStyles, Icon, Notice, Text } from '@/components';
import { useCan } from '@/contexts/CompanyContext';
import { useStrings } from '@/lang';
import { gap } from '@/theme';
import { Lesson } from '../Lesson';
import { DESTINATIONS, nextStep } from '../next-step';
import { Parallax } from '../Pager';
import { Rosette } from '../pictures/Rosette';
import { usePractice } from '../practice/use-practice';
import { Readiness } from './Readiness';

export function ReadyPage({ onLeave }: { onLeave: (destination: Href) => Promise<void> }) {
  const t = useStrings().tutorial.ready;
  const signs = useCan('sign');
  const certificate = useCertificate();
  const toSign = useDocumentCounts().data?.toSign;
  const step = nextStep(signs, certificate.data, toSign);
  const label = step === 'sign' ? t.sign(toSign ?? 0) : t.steps[step];

  return (
    <Lesson
      title={t.title}
      instruction={t.instruction}
      action={<Button label={label} onPress={() => void onLeave(DESTINATIONS[step])} />}
    >
      <Recap />
      {signs ? <Readiness query={certificate} /> : <Notice icon="eye-outline" message={t.viewer} />}
    </Lesson>
  );
}

function Recap() {
  const styles = useStyles();
  const { figures, lessons } = usePractice().ready;
  return (
    <Card padded>
      <View style={styles.top}>
        <Parallax lag={60}>
          <Rosette />
        </Parallax>
        <View style={styles.figures}>
          {figures.map(([figure, caption]) => (
            <View
              key={caption}
              accessible
              aria-label={`${figure} ${caption}`}
              role="group"
              style={styles.figure}
            >
              <Text variant="headline">{figure}</Text>
              <Text variant="micro" tone="muted">
                {caption}
              </Text>
            </View>
          ))}
        </View>
      </View>
      {lessons.map(({ learnt, words }) => (
        <View key={words} style={styles.lesson}>
          <Icon
            name={learnt ? 'checkmark-circle' : 'alert-circle'}
            tone={learnt ? 'good' : 'caution'}
            size={18}
          />
          <Text variant="caption" style={styles.words}>
            {words}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const useStyles = defineStyles(() => ({
  figures: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: gap.sm },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: gap.xs,
    margin: -gap.xs
  },
  figure: { flexGrow: 1, alignItems: 'center' },
  lesson: { flexDirection: 'row', gap: gap.sm },
  words: { flex: 1 }
}));
