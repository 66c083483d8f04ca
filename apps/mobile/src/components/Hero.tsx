import type { ReactNode } from 'react';
import { View } from 'react-native';
import { gap, type Tone } from '@/theme';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { defineStyles } from './styles';
import { Text } from './Text';

export interface HeroProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** Goes underneath, centred: a status pill or a button. */
  children?: ReactNode;
}

/** The centred icon and title that open a detail or a result. */
export function Hero({ icon, title, message, tone, children }: HeroProps) {
  const styles = useStyles();
  return (
    <View style={styles.hero}>
      <IconBadge icon={icon} tone={tone} size={68} />
      <View style={styles.words}>
        <Text role="heading" variant="headline" centered>
          {title}
        </Text>
        {message ? (
          <Text tone="muted" centered>
            {message}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const useStyles = defineStyles(() => ({
  hero: { alignItems: 'center', gap: gap.lg, paddingVertical: gap.sm },
  words: { width: '100%', maxWidth: 440, gap: gap.sm }
}));
