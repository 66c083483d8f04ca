import { corner, size } from '@/theme';
import { Glass } from './Glass';
import { Icon, type IconName } from './Icon';
import { defineStyles } from './styles';
import { Tappable, type TappableProps } from './Tappable';
import type { Ink } from './Text';

interface RoundButtonProps extends Pick<TappableProps, 'repeatable'> {
  icon: IconName;
  /** What a screen reader calls it. */
  label: string;
  onPress: () => void;
  tone?: Ink;
  /** `bare` has no disc, for use inside a row or a field. */
  variant?: 'glass' | 'filled' | 'bare';
  disabled?: boolean;
}

export function RoundButton(props: RoundButtonProps) {
  const { icon, label, onPress, tone = 'ink', variant = 'glass', disabled } = props;
  const styles = useStyles();
  const button = (
    <Tappable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      repeatable={props.repeatable}
      style={[styles.target, variant === 'filled' && styles.filled, disabled && styles.disabled]}
    >
      <Icon name={icon} tone={variant === 'filled' ? 'onSolid' : tone} />
    </Tappable>
  );
  return variant === 'glass' ? <Glass style={styles.disc}>{button}</Glass> : button;
}

const useStyles = defineStyles(palette => ({
  disc: { width: size.target, height: size.target, borderRadius: size.target / 2 },
  target: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round
  },
  filled: { backgroundColor: palette.solid },
  disabled: { opacity: 0.35 }
}));
