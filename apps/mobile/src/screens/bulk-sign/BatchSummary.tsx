import { useWindowDimensions, View } from 'react-native';
import {
  Card,
  defineStyles,
  IconBadge,
  ProgressBar,
  Text,
  useAnnouncement,
  type IconName
} from '@/components';
import { useStrings, type Strings } from '@/lang';
import { gap, type Tone } from '@/theme';
import type { BatchTally } from './item-state';

interface Verdict {
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string;
}

function verdictOn(tally: BatchTally, t: Strings['bulk']): Verdict {
  const { total, signed, failed, unconfirmed, running } = tally;
  const soFar = t.someSigned(signed, total);
  if (running) {
    return { icon: 'create-outline', tone: 'info', title: t.signing, detail: soFar };
  }
  if (signed === total) {
    return { icon: 'checkmark-done', tone: 'good', title: t.allSigned(total), detail: '' };
  }
  const troubles = [
    unconfirmed > 0 && signed > 0 && t.allSigned(signed),
    failed > 0 && t.failures(failed),
    unconfirmed > 0 && t.doubts(unconfirmed)
  ];
  return {
    icon: 'alert',
    tone: 'caution',
    // "0 of 5 signed" would be a claim about documents whose fate is not known.
    title: unconfirmed > 0 ? t.unsettled : soFar,
    detail: troubles.filter(Boolean).join(' · ')
  };
}

/** `quiet` is for one that is out of view, and must not announce itself. */
export function BatchSummary({ tally, quiet }: { tally: BatchTally; quiet?: boolean }) {
  const styles = useStyles();
  const t = useStrings().bulk;
  const { fontScale } = useWindowDimensions();
  const { icon, tone, title, detail } = verdictOn(tally, t);
  const settled = tone !== 'info';
  useAnnouncement(settled && !quiet ? `${title}. ${detail}` : null);

  return (
    <Card padded>
      <View style={styles.top}>
        <IconBadge icon={icon} tone={tone} size={48} />
        <View aria-live="polite" style={[styles.words, { flexBasis: 160 * fontScale }]}>
          <Text role="heading" variant="heading" maxFontSizeMultiplier={1.7}>
            {title}
          </Text>
          {detail ? (
            // Counting aloud would talk over everything else, fifty times.
            <Text aria-hidden={!settled} variant="caption" tone="muted">
              {detail}
            </Text>
          ) : null}
        </View>
      </View>
      <ProgressBar
        label={t.progress}
        value={tally.signed / tally.total}
        tone={settled ? 'good' : 'info'}
      />
    </Card>
  );
}

const useStyles = defineStyles(() => ({
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: gap.md },
  words: { flexGrow: 1, flexShrink: 1, gap: gap.xxs }
}));
