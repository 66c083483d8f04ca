import { LIMITS } from '@esign/domain';
import { View } from 'react-native';
import { Button, defineStyles, Glass, Text } from '@/components';
import { useStrings } from '@/lang';
import { corner, gap } from '@/theme';
import { filledFrom, type BulkDocument, type Selection } from './selection';
import { Spotlight } from './Spotlight';

interface SelectionBarProps {
  selection: Selection;
  /** What Select all takes from. Once none of it can be ticked, the button clears instead. */
  documents: readonly BulkDocument[];
  onSelectAll: (documents: readonly BulkDocument[]) => void;
  onClear: () => void;
}

export function SelectionBar({ selection, documents, onSelectAll, onClear }: SelectionBarProps) {
  const count = selection.size;
  const complete = count > 0 && filledFrom(selection, documents).size === count;
  const styles = useStyles();
  const t = useStrings().bulk;
  return (
    <Glass style={styles.bar}>
      <View style={styles.words}>
        <Text variant="heading" aria-live="polite" maxFontSizeMultiplier={1.5}>
          {t.selected(count)}
        </Text>
        <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.5}>
          {t.limit(LIMITS.bulkDocuments)}
        </Text>
      </View>
      <View style={styles.action}>
        <Button
          compact
          variant="tinted"
          label={complete ? t.clear : t.selectAll}
          onPress={complete ? onClear : () => onSelectAll(documents)}
        />
        <Spotlight on="selectAll" reach={3} />
      </View>
    </Glass>
  );
}

const useStyles = defineStyles(() => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: gap.sm,
    padding: gap.sm,
    paddingLeft: gap.lg,
    borderRadius: corner.card
  },
  words: { flexGrow: 1, maxWidth: '100%' },
  action: { minWidth: 96, maxWidth: '100%' }
}));
