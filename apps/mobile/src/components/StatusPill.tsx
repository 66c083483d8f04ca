import { View } from 'react-native';
import { corner, gap, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { defineStyles, usePalette } from './styles';
import { Text } from './Text';

export interface StatusPillProps {
  label: string;
  tone: Tone;
  icon?: IconName;
  large?: boolean;
}

/** A state as icon, word and colour together, so that colour is never the only sign. */
export function StatusPill({ label, tone, icon, large }: StatusPillProps) {
  const styles = useStyles();
  const backgroundColor = usePalette().tones[tone].wash;
  return (
    <View style={styles.hug}>
      <View style={[styles.pill, large && styles.large, { backgroundColor }]}>
        {icon && <Icon name={icon} tone={tone} size={large ? 18 : 14} />}
        <Text variant={large ? 'strong' : 'micro'} tone={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const useStyles = defineStyles(() => ({
  // Keeps the pill as wide as its word in a column, and lets the parent align it.
  hug: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.xs,
    paddingHorizontal: gap.sm + 2,
    paddingVertical: gap.xs,
    borderRadius: corner.card
  },
  large: { gap: gap.sm, paddingHorizontal: gap.lg, paddingVertical: gap.sm },
  label: { flexShrink: 1 }
}));
