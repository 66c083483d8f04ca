import { type ReactNode } from 'react';
import { View } from 'react-native';
import { useFailureText } from '@/lang';
import { corner, gap, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { defineStyles, usePalette } from './styles';
import { Text } from './Text';
import { useAnnouncement } from './use-announcement';

const icons: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  info: 'information-circle-outline',
  good: 'checkmark-circle-outline',
  caution: 'warning-outline',
  bad: 'alert-circle-outline'
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** Goes under the message: a compact button, usually. */
  children?: ReactNode;
}

export function Notice({ message, title, tone = 'info', icon, children }: NoticeProps) {
  const styles = useStyles();
  const backgroundColor = usePalette().tones[tone].wash;
  const isOutcome = tone === 'bad' || tone === 'good';

  useAnnouncement(isOutcome ? message : null);

  return (
    <View style={[styles.notice, { backgroundColor }]}>
      <Icon name={icon ?? icons[tone]} tone={tone} size={20} />
      <View style={styles.words}>
        {title ? (
          <Text variant="strong" tone={tone}>
            {title}
          </Text>
        ) : null}
        <Text
          role={tone === 'bad' ? 'alert' : undefined}
          aria-live={isOutcome ? 'polite' : undefined}
          variant="caption"
          tone={tone}
        >
          {message}
        </Text>
        {children}
      </View>
    </View>
  );
}

/** Why a call failed, in the user's language. Nothing while `error` is empty. */
export function FailureNotice({ error }: { error: unknown }) {
  const explain = useFailureText();
  return error ? <Notice tone="bad" message={explain(error)} /> : null;
}

const useStyles = defineStyles(() => ({
  notice: {
    flexDirection: 'row',
    gap: gap.sm + 2,
    padding: gap.md + 2,
    borderRadius: corner.card - 4
  },
  words: { flex: 1, gap: gap.xs, justifyContent: 'center' }
}));
