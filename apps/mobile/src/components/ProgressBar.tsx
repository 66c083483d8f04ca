import { View } from 'react-native';
import { corner, type Tone } from '@/theme';
import { defineStyles, usePalette } from './styles';

interface ProgressBarProps {
  /** From 0 to 1. */
  value: number;
  label: string;
  tone?: Tone;
}

export function ProgressBar({ value, label, tone = 'info' }: ProgressBarProps) {
  const styles = useStyles();
  const backgroundColor = usePalette().tones[tone].ink;
  const percent = Math.round(Math.min(1, Math.max(0, value)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%`, backgroundColor }]} />
    </View>
  );
}

const useStyles = defineStyles(palette => ({
  track: {
    height: 6,
    borderRadius: corner.round,
    overflow: 'hidden',
    backgroundColor: palette.fill
  },
  done: { height: '100%', borderRadius: corner.round }
}));
