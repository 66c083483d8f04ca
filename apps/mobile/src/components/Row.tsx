import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';
import { gap, size } from '@/theme';
import { Icon, type IconName } from './Icon';
import { defineStyles, usePalette } from './styles';
import { Tappable, type TappableProps } from './Tappable';
import { Text, type Ink } from './Text';
import { useLargeText } from './use-large-text';

export interface RowProps extends Omit<TappableProps, 'children' | 'onPress' | 'ref'> {
  title: string;
  subtitle?: string;
  /** Grey words at the right. */
  value?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Takes the chevron's place. In a row with `onPress`, it must not be pressable itself. */
  trailing?: ReactNode;
  /** Goes under the title. */
  children?: ReactNode;
  tone?: Ink;
  strong?: boolean;
  onPress?: () => void;
}

export function Row(props: RowProps) {
  const { title, subtitle, value, icon, leading, trailing, children, ...rest } = props;
  const { tone, strong, onPress, style, ...pressable } = rest;
  const styles = useStyles();
  const largeText = useLargeText();
  const spoken = pressable['aria-label'];
  const content = (
    <>
      {icon ? !largeText && <Icon name={icon} tone={tone} /> : leading}
      <View style={styles.words}>
        <Text variant={strong ? 'strong' : 'body'} tone={pressable.disabled ? 'muted' : tone}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {value ? (
        <Text tone="muted" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing === undefined && onPress ? <Icon name="chevron-forward" size={18} /> : trailing}
    </>
  );
  return onPress ? (
    <Tappable onPress={() => onPress()} style={[styles.row, style]} {...pressable}>
      {content}
    </Tappable>
  ) : (
    <View
      style={[styles.row, style]}

      {...(spoken && {
        accessible: true,
        role: 'group',
        'aria-label': spoken,
        accessibilityHint: pressable.accessibilityHint
      })}
    >
      {content}
    </View>
  );
}

interface SwitchRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'disabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, which makes it a target that a thumb cannot miss. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps) {
  const styles = useStyles();
  const palette = usePalette();
  // `inert` keeps the browser's own checkbox, inside the drawn switch, away from the keyboard.
  const decoration = { 'aria-hidden': true, inert: true };
  const webThumb = { activeThumbColor: palette.onSolid };
  return (
    <Row
      {...row}
      role="switch"
      aria-label={row.title}
      accessibilityHint={row.subtitle}
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View {...decoration} style={styles.untouchable}>
          <Switch
            value={value}
            disabled={Boolean(row.disabled)}
            trackColor={{ false: palette.outline, true: palette.solid }}
            thumbColor={palette.onSolid}
            {...webThumb}
          />
        </View>
      }
    />
  );
}

const useStyles = defineStyles(() => ({
  row: {
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.md,
    paddingHorizontal: gap.lg,
    paddingVertical: gap.md
  },
  words: { flex: 1, gap: gap.xxs },
  value: { maxWidth: '50%', textAlign: 'right' },
  untouchable: { pointerEvents: 'none' }
}));
