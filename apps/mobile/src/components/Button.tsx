import { ActivityIndicator, View, type StyleProp, type ViewStyle } from 'react-native';
import { useOnline } from '@/contexts/ConnectionContext';
import { useStrings } from '@/lang';
import { corner, gap, size, type Palette } from '@/theme';
import { Icon, type IconName } from './Icon';
import { defineStyles, usePalette } from './styles';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

type Variant = 'filled' | 'tinted' | 'plain';

export interface ButtonProps extends Pick<TappableProps, 'repeatable'> {
  label: string;
  onPress: () => void;
  variant?: Variant;
  destructive?: boolean;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Disables the button while offline, and says why beneath it. */
  needsConnection?: boolean;
  compact?: boolean;
  /** A fuller name for screen readers. It must contain the label. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}

function coloursOf(
  palette: Palette,
  variant: Variant,
  destructive: boolean,
  inert: boolean
): { ink: string; wash?: string } {
  const tone = palette.tones[destructive ? 'bad' : 'info'];
  if (variant === 'plain') return { ink: inert ? palette.inkMuted : tone.ink };
  if (inert) return { ink: palette.inkMuted, wash: palette.fill };
  if (variant === 'tinted') return tone;
  return { ink: palette.onSolid, wash: destructive ? palette.solidBad : palette.solid };
}

export function Button(props: ButtonProps) {
  const { label, onPress, variant = 'filled', destructive = false, icon, busy, compact } = props;
  const styles = useStyles();
  const t = useStrings();
  const stranded = !useOnline() && Boolean(props.needsConnection);
  const inert = Boolean(props.disabled) || stranded;
  const { ink, wash } = coloursOf(usePalette(), variant, destructive, inert);

  return (
    <View style={[styles.frame, props.style]}>
      <Tappable
        aria-label={props.spokenLabel ?? label}
        aria-busy={busy}
        disabled={inert || busy}
        onPress={() => onPress()}
        repeatable={props.repeatable}
        style={[styles.button, compact && styles.compact, { backgroundColor: wash }]}
      >
        {busy ? (
          <ActivityIndicator aria-hidden color={ink} />
        ) : (
          icon && <Icon name={icon} size={20} color={ink} />
        )}
        <Text
          variant={compact ? 'label' : 'strong'}
          centered
          style={[styles.label, { color: ink }]}
        >
          {label}
        </Text>
      </Tappable>
      {stranded && (
        <Text variant="caption" tone="muted" centered>
          {t.common.needsConnection}
        </Text>
      )}
    </View>
  );
}

const useStyles = defineStyles(() => ({
  frame: { gap: gap.xs },
  button: {
    minHeight: size.target + 4,
    minWidth: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: gap.sm,
    paddingHorizontal: gap.lg + 4,
    paddingVertical: gap.sm,
    borderRadius: 26
  },
  compact: { minHeight: size.target, paddingHorizontal: gap.md, borderRadius: corner.card + 4 },
  label: { flexShrink: 1 }
}));
