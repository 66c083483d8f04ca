import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { gap, size } from '@/theme';
import { defineStyles } from './styles';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface ChoiceProps<T> {
  /** What a screen reader calls the group. */
  label: string;
  options: readonly { value: T; label: string }[];
  value: T;
  onChange: (value: T) => void;
}

/** A few choices side by side: radios for a setting, or `tabs` that switch the view below. */
export function Segmented<T>(props: ChoiceProps<T> & { tabs?: boolean }) {
  const styles = useStyles();
  return (
    <View
      role={props.tabs ? 'tablist' : 'radiogroup'}
      aria-label={props.label}
      style={styles.track}
    >
      {props.options.map(({ value, label }) => {
        const chosen = value === props.value;
        return (
          <Tappable
            key={label}
            {...(props.tabs
              ? { role: 'tab', 'aria-selected': chosen }
              : { role: 'radio', 'aria-checked': chosen })}
            onPress={() => props.onChange(value)}
            style={styles.segment}
          >
            <Pill label={label} chosen={chosen} />
          </Tappable>
        );
      })}
    </View>
  );
}

/** Many tabs in one line that scrolls sideways, from edge to edge of a screen's column. */
export function PillTabs<T>(props: ChoiceProps<T>) {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [centres, setCentres] = useState<Record<string, number>>({});
  const chosenCentre =
    centres[props.options.find(({ value }) => value === props.value)?.label ?? ''];

  useEffect(() => {
    if (chosenCentre === undefined || width === 0) return;
    scroller.current?.scrollTo({ x: Math.max(0, chosenCentre - width / 2) });
  }, [chosenCentre, width]);

  return (
    <ScrollView
      ref={scroller}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <View role="tablist" aria-label={props.label} style={styles.line}>
        {props.options.map(({ value, label }) => (
          <Tappable
            key={label}
            role="tab"
            aria-selected={value === props.value}
            onPress={() => props.onChange(value)}
            onLayout={({ nativeEvent: { layout } }) =>
              setCentres(known => ({ ...known, [label]: layout.x + layout.width / 2 }))
            }
            style={styles.tab}
          >
            <Pill label={label} chosen={value === props.value} onCard />
          </Tappable>
        ))}
      </View>
    </ScrollView>
  );
}

function Pill({ label, chosen, onCard }: { label: string; chosen: boolean; onCard?: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.pill, onCard && styles.onCard, chosen && styles.chosen]}>
      <Text variant="label" tone={chosen ? 'onSolid' : 'ink'} centered>
        {label}
      </Text>
    </View>
  );
}

const useStyles = defineStyles(palette => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: size.target / 2,
    backgroundColor: palette.fill
  },
  segment: { flexGrow: 1, maxWidth: '100%', minHeight: size.target, padding: 4 },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -gap.lg },
  line: { flexDirection: 'row', gap: gap.sm, paddingHorizontal: gap.lg },
  tab: { minHeight: size.target, minWidth: size.target, paddingVertical: 4 },
  pill: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: gap.sm,
    paddingVertical: gap.xs,
    borderRadius: size.target / 2 - 4
  },
  onCard: { backgroundColor: palette.card, paddingHorizontal: gap.lg },
  chosen: { backgroundColor: palette.solid }
}));
