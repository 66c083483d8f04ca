import { isOpen } from '@esign/domain';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { defineStyles, Icon, RoundButton, Row, Text, Tick } from '@/components';
import { useStrings } from '@/lang';
import { useDeadline } from '@/screens/documents/use-deadline';
import { corner, gap } from '@/theme';
import { ReviewMark } from './ReviewMark';
import type { BulkDocument, Review } from './selection';
import { Spotlight } from './Spotlight';

const NO_BREAK = '\u00A0';

interface SelectionRowProps {
  document: BulkDocument;
  selected: boolean;
  review: Review;
  /** Also called for a row that cannot be ticked, so that the screen can answer the attempt. */
  onToggle: (document: BulkDocument) => void;
  onPreview: (document: BulkDocument) => void;
  /** Takes the place of the sender and the deadline. */
  children?: ReactNode;
}

export function useByline({ senderName, pageCount }: BulkDocument) {
  const pages = useStrings().bulk.pages(pageCount);
  return `${senderName} · ${pages.replace(' ', NO_BREAK)}`;
}

/** Why a document cannot be ticked. */
export function useHold({ status, signedByMe, nextSigner }: BulkDocument) {
  const t = useStrings().bulk;
  if (!isOpen(status))
    return { icon: 'close-circle-outline', tone: 'bad', title: t.ended } as const;
  return signedByMe && nextSigner
    ? ({ icon: 'checkmark-done', tone: 'good', title: t.youSigned(nextSigner) } as const)
    : ({ icon: 'hourglass-outline', tone: 'caution', title: t.notYourTurn(nextSigner) } as const);
}

export const SelectionRow = memo(function SelectionRow(props: SelectionRowProps) {
  const { document, selected, review, onToggle, onPreview, children } = props;
  const styles = useStyles();
  const t = useStrings().bulk;
  const tickable = document.canSign || selected;
  const byline = useByline(document);
  const deadline = useDeadline(document);
  const hold = useHold(document);
  const row = {
    strong: true,
    title: document.title,
    subtitle: children ? undefined : byline,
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
          >
            {document.note ? (
              <Text variant="caption" numberOfLines={2}>
                {`“${document.note}”`}
              </Text>
            ) : null}
            <View style={styles.facts}>
              {children ?? (
                <Text variant="caption" tone={deadline.isUrgent ? 'caution' : 'muted'}>
                  {deadline.words}
                </Text>
              )}
              <ReviewMark review={review} />
            </View>
          </Row>
        ) : (
          <Row {...row} tone="muted" leading={<Icon name={hold.icon} size={24} />}>
            <Text variant="caption" tone={hold.tone}>
              {hold.title}
            </Text>
          </Row>
        )}
        <Spotlight on={`tick:${document.id}`} radius={corner.card - 4} reach={-4} />
      </View>
      <RoundButton
        variant="bare"
        tone="accent"
        icon="eye-outline"
        label={t.preview(document.title)}
        onPress={() => onPreview(document)}
      />
    </View>
  );
});

const useStyles = defineStyles(() => ({
  line: { flexDirection: 'row', alignItems: 'center', paddingRight: gap.sm },
  choice: { flex: 1 },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: gap.sm,
    rowGap: gap.xs
  },
  row: { paddingRight: gap.xs, paddingVertical: gap.sm + 2 }
}));
