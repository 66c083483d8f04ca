import { memo } from 'react';
import { View } from 'react-native';
import { defineStyles, Icon, RoundButton, Row, Text, Tick } from '@/components';
import { useStrings } from '@/lang';
import { corner, gap } from '@/theme';
import type { BulkDocument } from './selection';
import { Spotlight } from './Spotlight';

const NO_BREAK = '\u00A0';

interface SelectionRowProps {
  document: BulkDocument;
  selected: boolean;
  /** Also called for a row that cannot be ticked, so that the screen can answer the attempt. */
  onToggle: (document: BulkDocument) => void;
  onPreview: (document: BulkDocument) => void;
}

export function useByline({ senderName, pageCount }: BulkDocument) {
  const pages = useStrings().bulk.pages(pageCount);
  return `${senderName} · ${pages.replace(' ', NO_BREAK)}`;
}

export const SelectionRow = memo(function SelectionRow(props: SelectionRowProps) {
  const { document, selected, onToggle, onPreview } = props;
  const styles = useStyles();
  const t = useStrings().bulk;
  const tickable = document.canSign || selected;
  const row = {
    strong: true,
    title: document.title,
    subtitle: useByline(document),
    trailing: null,
    style: styles.row,
    onPress: () => onToggle(document)
  };

  return (
    <View style={styles.line}>
      <View style={styles.choice}>
        {tickable ? (
          <Row
            {...row}
            role="checkbox"
            aria-checked={selected}
            leading={<Tick checked={selected} />}
          />
        ) : (
          <Row {...row} tone="muted" leading={<Icon name="hourglass-outline" size={24} />}>
            <Text variant="caption" tone="caution">
              {t.notYourTurn(document.nextSigner)}
            </Text>
          </Row>
        )}
        <Spotlight on={`tick:${document.id}`} radius={corner.card - 4} reach={-4} />
      </View>
      <View>
        <RoundButton
          variant="bare"
          tone="accent"
          icon="eye-outline"
          label={t.preview(document.title)}
          onPress={() => onPreview(document)}
        />
        <Spotlight on={`preview:${document.id}`} reach={-2} />
      </View>
    </View>
  );
});

const useStyles = defineStyles(() => ({
  line: { flexDirection: 'row', alignItems: 'center', paddingRight: gap.sm },
  choice: { flex: 1 },
  row: { paddingRight: gap.xs, paddingVertical: gap.sm + 2 }
}));
