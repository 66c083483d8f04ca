import { LIMITS } from '@esign/domain';
import type { ReactNode } from 'react';
import { useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import { Button, Checkbox, defineStyles, Docked, RoundButton, Row, Text } from '@/components';
import { useStrings } from '@/lang';
import { corner, gap } from '@/theme';
import type { BulkDocument } from './selection';
import { useByline, useHold } from './SelectionRow';
import { Spotlight } from './Spotlight';

interface PreviewPanelProps {
  document: BulkDocument;
  /** The list that the arrows step through. */
  documents: readonly BulkDocument[];
  selected: boolean;
  /** The batch has no room for another. */
  isFull?: boolean;
  /** How the document has ended, if it has. */
  ending?: string;
  onReject?: () => void;
  onToggle: (document: BulkDocument) => void;
  /** Opens a neighbour, or closes the preview. */
  onPreview: (document: BulkDocument | null) => void;
  style?: StyleProp<ViewStyle>;
  /** The document's pages. */
  children: ReactNode;
}

/** A document with its tick box, so that a batch can be read through without going back. */
export function PreviewPanel(props: PreviewPanelProps) {
  const { document, documents, selected, isFull, ending, style, children } = props;
  const { onToggle, onPreview, onReject } = props;
  const styles = useStyles();
  const t = useStrings().bulk;
  const { fontScale } = useWindowDimensions();
  const place = documents.findIndex(({ id }) => id === document.id);
  const signable = documents.filter(({ canSign }) => canSign);
  const turn = signable.findIndex(({ id }) => id === document.id) + 1;
  const byline = useByline(document);
  const hold = useHold(document);
  const arrow = (neighbour: BulkDocument | undefined) => ({
    repeatable: true,
    disabled: !neighbour,
    onPress: () => neighbour && onPreview(neighbour)
  });

  function choice() {
    if (ending) return <Row icon="close-circle-outline" tone="bad" title={t.ended} />;
    if (!selected && !document.canSign) return <Row {...hold} />;
    const isShutOut = isFull && !selected;
    return (
      <Checkbox
        label={t.include}
        subtitle={isShutOut ? t.full(LIMITS.bulkDocuments) : undefined}
        checked={selected}
        disabled={isShutOut}
        onChange={() => onToggle(document)}
        style={styles.tick}
      />
    );
  }

  return (
    <View style={[styles.panel, style]}>
      <View style={styles.top}>
        <View style={styles.grow}>
          <Text role="heading" variant="strong" numberOfLines={2} maxFontSizeMultiplier={1.5}>
            {document.title}
          </Text>
          <Text variant="caption" tone="muted" numberOfLines={1} maxFontSizeMultiplier={1.5}>
            {turn > 0 ? `${t.place(turn, signable.length)} · ${byline}` : byline}
          </Text>
        </View>
        {onReject && (
          <Button compact destructive variant="tinted" label={t.reject} onPress={onReject} />
        )}
        <View>
          <RoundButton icon="close" label={t.closePreview} onPress={() => onPreview(null)} />
          <Spotlight on="closePreview" />
        </View>
      </View>
      {ending || document.note ? (
        <Docked share={1 / 10} style={styles.aside}>
          <Text variant="caption" tone={ending ? 'bad' : 'info'}>
            {ending ?? `“${document.note}”`}
          </Text>
        </Docked>
      ) : null}
      {children}
      <View style={styles.controls}>
        <View style={[styles.choice, { flexBasis: 170 * fontScale }]}>
          {choice()}
          <Spotlight on="include" radius={corner.card - 4} reach={-4} />
        </View>
        <View style={styles.arrows}>
          <RoundButton
            variant="bare"
            icon="chevron-up"
            label={t.previous}
            {...arrow(documents[place - 1])}
          />
          <RoundButton
            variant="bare"
            icon="chevron-down"
            label={t.following}
            {...arrow(documents[place + 1])}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = defineStyles(palette => ({
  panel: { gap: gap.sm },
  top: { flexDirection: 'row', alignItems: 'center', gap: gap.sm, paddingLeft: gap.xs },
  aside: { paddingHorizontal: gap.xs },
  grow: { flex: 1 },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: corner.card,
    backgroundColor: palette.card
  },
  choice: { flexGrow: 1, flexShrink: 1 },
  tick: { paddingRight: gap.sm },
  arrows: { flexDirection: 'row', paddingRight: gap.xs }
}));
