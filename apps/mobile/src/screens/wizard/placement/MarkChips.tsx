import { useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import {
  Button,
  defineStyles,
  Icon,
  RoundButton,
  Tappable,
  Text,
  useLargeText
} from '@/components';
import { useStrings } from '@/lang';
import { corner, gap, size } from '@/theme';
import type { Mark } from './marks';
import type { MarkLook } from './use-mark-look';

interface MarkChipsProps {
  marks: Mark[];
  lookOf: (mark: Mark) => MarkLook;
  selectedId: string | undefined;
  /** The page that is showing. Marks on any other say where they are. */
  page: number;
  onChoose: (id: string) => void;
  onAdd: () => void;
}

/** Every mark of the document, whichever page it is on, and the way to add one. */
export function MarkChips({ marks, lookOf, selectedId, page, onChoose, onAdd }: MarkChipsProps) {
  const styles = useStyles();
  const t = useStrings().wizard.placement;
  const largeText = useLargeText();
  const scroller = useRef<ScrollView>(null);
  const offsets = useRef(new Map<string, number>());

  function show(id: string | undefined) {
    const x = id === undefined ? undefined : offsets.current.get(id);
    if (x !== undefined) scroller.current?.scrollTo({ x: Math.max(0, x - gap.lg) });
  }
  useEffect(() => show(selectedId), [selectedId]);

  return (
    <View style={styles.bar}>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
      >
        <View role="radiogroup" aria-label={t.fields} style={styles.line}>
          {marks.map(mark => {
            const { shortName, spoken, icon = 'create-outline', ink } = lookOf(mark);
            const chosen = mark.id === selectedId;
            const elsewhere = mark.box
              ? mark.box.page !== page && t.shortPage(mark.box.page)
              : mark.onAddedPage
                ? t.addedPage
                : t.unplaced;
            return (
              <Tappable
                key={mark.id}
                role="radio"
                aria-checked={chosen}
                aria-label={elsewhere ? `${spoken} ${elsewhere}` : spoken}
                onPress={() => onChoose(mark.id)}
                onLayout={({ nativeEvent }) => {
                  offsets.current.set(mark.id, nativeEvent.layout.x);
                  if (chosen) show(mark.id);
                }}
                style={styles.target}
              >
                <View style={[styles.chip, chosen && { backgroundColor: ink }]}>
                  <View style={[styles.dot, { backgroundColor: ink }]}>
                    <Icon name={icon} size={15} tone="onSolid" />
                  </View>
                  <Text
                    variant="label"
                    tone={chosen ? 'onSolid' : 'ink'}
                    numberOfLines={1}
                    style={styles.name}
                  >
                    {shortName}
                  </Text>
                  {elsewhere && (
                    <Text variant="caption" tone={chosen ? 'onSolid' : 'muted'}>
                      {elsewhere}
                    </Text>
                  )}
                </View>
              </Tappable>
            );
          })}
        </View>
      </ScrollView>
      {largeText ? (
        <RoundButton icon="add" tone="accent" label={t.addField} onPress={onAdd} />
      ) : (
        <Button
          compact
          variant="tinted"
          icon="add"
          label={t.add}
          spokenLabel={t.addField}
          onPress={onAdd}
        />
      )}
    </View>
  );
}

const useStyles = defineStyles(palette => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.sm,
    paddingRight: gap.lg,
    paddingVertical: gap.xs
  },
  scroller: { borderTopRightRadius: size.target / 2, borderBottomRightRadius: size.target / 2 },
  line: { flexDirection: 'row', gap: gap.sm, paddingLeft: gap.lg },
  target: { minHeight: size.target, paddingVertical: 4 },
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.xs + 2,
    paddingLeft: 6,
    paddingRight: gap.md,
    borderRadius: corner.card,
    backgroundColor: palette.card
  },
  dot: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round
  },
  name: { maxWidth: 150 }
}));
