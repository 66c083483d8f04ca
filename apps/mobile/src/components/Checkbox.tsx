import { View } from 'react-native';
import { corner } from '@/theme';
import { Icon } from './Icon';
import { Row, type RowProps } from './Row';
import { defineStyles } from './styles';

interface TickProps {
  checked: boolean;
  round?: boolean;
  disabled?: boolean | null;
}

/** The drawn box alone, for a row that is itself the checkbox. */
export function Tick({ checked, round, disabled }: TickProps) {
  const styles = useStyles();
  return (
    <View
      aria-hidden
      style={[styles.box, round && styles.round, checked && styles.on, disabled && styles.off]}
    >
      {checked && <Icon name="checkmark" size={16} tone="onSolid" />}
    </View>
  );
}

interface CheckboxProps extends Omit<RowProps, 'title' | 'onPress' | 'leading' | 'icon'> {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  /** One of several, of which only one can be chosen. */
  radio?: boolean;
}

export function Checkbox({ label, checked, onChange, radio, ...row }: CheckboxProps) {
  return (
    <Row
      role={radio ? 'radio' : 'checkbox'}
      aria-checked={checked}
      title={label}
      leading={<Tick checked={checked} round={radio} disabled={row.disabled} />}
      trailing={null}
      onPress={() => onChange(radio || !checked)}
      {...row}
    />
  );
}

const useStyles = defineStyles(palette => ({
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.small,
    borderWidth: 1.5,
    borderColor: palette.outline
  },
  round: { borderRadius: corner.round },
  on: { backgroundColor: palette.solid, borderColor: palette.solid },
  off: { opacity: 0.35 }
}));
