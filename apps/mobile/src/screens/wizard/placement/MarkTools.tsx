import type { PageSize } from '@esign/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { defineStyles, Icon, Tappable, type IconName } from '@/components';
import { useStrings } from '@/lang';
import { size } from '@/theme';
import { nudgedBy, scaledBy, type Adjustment } from './adjustments';
import type { MarkKind } from './geometry';

/** One press moves a mark by this share of the page's shorter side, and less when zoomed in. */
const STEP = 1 / 60;
const GROWTH = 1.1;
const REPEAT_MS = 70;

interface MarkToolsProps {
  kind: MarkKind;
  pageSize: PageSize;
  zoom: number;
  onAdjust: (adjust: Adjustment) => void;
  onRemove: (() => void) | undefined;
}

/** Buttons for all that a drag can do. */
export function MarkTools({
  kind,
  pageSize: { width, height },
  zoom,
  onAdjust,
  onRemove
}: MarkToolsProps) {
  const styles = useStyles();
  const t = useStrings().wizard.placement;
  const points = (Math.min(width, height) * STEP) / zoom;
  const nudge = (across: number, down: number) => () =>
    onAdjust(nudgedBy((across * points) / width, (down * points) / height));

  return (
    <View style={styles.tools}>
      <HeldButton icon="arrow-back" label={t.left} onPress={nudge(-1, 0)} />
      <HeldButton icon="arrow-up" label={t.up} onPress={nudge(0, -1)} />
      <HeldButton icon="arrow-down" label={t.down} onPress={nudge(0, 1)} />
      <HeldButton icon="arrow-forward" label={t.right} onPress={nudge(1, 0)} />
      {kind === 'signature' && (
        <>
          <HeldButton
            icon="contract-outline"
            label={t.smaller}
            onPress={() => onAdjust(scaledBy(1 / GROWTH))}
          />
          <HeldButton
            icon="expand-outline"
            label={t.larger}
            onPress={() => onAdjust(scaledBy(GROWTH))}
          />
        </>
      )}
      {onRemove && (
        <Tappable
          aria-label={kind === 'stamp' ? t.removeStamp : t.removeBox}
          onPress={onRemove}
          style={styles.button}
        >
          <Icon name="trash-outline" tone="bad" />
        </Tappable>
      )}
    </View>
  );
}

/** Repeats for as long as it is held. */
function HeldButton({
  icon,
  label,
  onPress
}: {
  icon: IconName;
  label: string;
  onPress: () => void;
}) {
  const styles = useStyles();
  const [held, setHeld] = useState(false);
  const repeat = useEffectEvent(onPress);

  useEffect(() => {
    if (!held) return;
    const timer = setInterval(() => repeat(), REPEAT_MS);
    return () => clearInterval(timer);
  }, [held]);

  return (
    <Tappable
      aria-label={label}
      repeatable
      delayLongPress={300}
      onPress={() => onPress()}
      onLongPress={() => setHeld(true)}
      onPressOut={() => setHeld(false)}
      style={styles.button}
    >
      <Icon name={icon} tone="accent" />
    </Tappable>
  );
}

const useStyles = defineStyles(palette => ({
  tools: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderRadius: size.target / 2,
    backgroundColor: palette.card
  },
  button: {
    flex: 1,
    minWidth: 44,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center'
  }
}));
