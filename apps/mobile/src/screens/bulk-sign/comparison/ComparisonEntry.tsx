import { DIFFERENCE_KINDS, type Difference } from '@esign/domain';
import { memo, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, defineStyles, StatusPill, Text } from '@/components';
import { useStrings } from '@/lang';
import type { Passage } from '@/screens/reader/DocumentPage';
import { corner, gap } from '@/theme';
import type { BulkDocument, Review } from '../selection';
import { SelectionRow } from '../SelectionRow';
import { Spotlight } from '../Spotlight';
import { DifferenceView, KIND_ICONS } from './DifferenceView';
import type { ComparisonRow } from './rows';

const INSET = gap.sm;

interface ComparisonEntryProps extends Pick<
  ComponentProps<typeof DifferenceView>,
  'Lines' | 'width'
> {
  row: ComparisonRow;
  selected: boolean;
  review: Review;
  onToggle: (document: BulkDocument) => void;
  onPreview: (document: BulkDocument, marked?: Passage) => void;
  onDrawn?: (rowId: string) => void;
}

/** One row of the differences. A document's rows lie one under another and look like one card. */
export const ComparisonEntry = memo(function ComparisonEntry(props: ComparisonEntryProps) {
  const { row, width, Lines, onDrawn, ...choice } = props;
  const { document } = row;
  const styles = useStyles();
  const t = useStrings().bulk.comparison;

  if (row.kind === 'difference') {
    const { difference, reference } = row;
    const holder = difference.documentId === reference.id ? reference : document;
    return (
      <View style={[styles.card, styles.inset, row.isLast && styles.bottom]}>
        {row.opensPage && difference.kind === 'changed' && (
          <Text aria-hidden variant="micro" tone="muted" style={styles.page}>
            {t.page(difference.page)}
          </Text>
        )}
        <View>
          <DifferenceView
            {...{ difference, Lines }}
            width={width - INSET * 2}
            onPress={() => choice.onPreview(holder, difference)}
            onDrawn={() => onDrawn?.(row.id)}
          />
          <Spotlight on={`difference:${row.id}`} radius={corner.control} reach={3} />
        </View>
      </View>
    );
  }

  if (row.kind === 'alike') {
    return (
      <View style={[styles.card, styles.top, row.differences.length === 0 && styles.bottom]}>
        <SelectionRow document={document} {...choice}>
          <Counts differences={row.differences} />
        </SelectionRow>
      </View>
    );
  }

  const isUnread = choice.review === 'unread';
  return (
    <>
      {row.kind === 'reference' && <Heading title={t.group(row.alike + 1)}>{t.promise}</Heading>}
      {row.kind === 'alone' && row.heads && <Heading title={t.alone(row.heads)} />}
      <View style={[styles.card, styles.top, styles.bottom]}>
        <SelectionRow document={document} {...choice}>
          <Text variant="caption" tone="muted">
            {t.reasons[row.kind === 'alone' ? row.reason : row.kind]}
          </Text>
        </SelectionRow>
        <View style={styles.inset}>
          <View>
            <Button
              compact
              variant={row.kind === 'reference' && isUnread ? 'filled' : 'tinted'}
              icon="book-outline"
              label={t.readInFull}
              spokenLabel={`${t.readInFull}: ${document.title}`}
              onPress={() => choice.onPreview(document)}
            />
            <Spotlight on={`read:${document.id}`} />
          </View>
        </View>
      </View>
    </>
  );
});

function Heading({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <View style={useStyles().heading}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {children && (
        <Text variant="caption" tone="muted">
          {children}
        </Text>
      )}
    </View>
  );
}

function Counts({ differences }: { differences: readonly Difference[] }) {
  const t = useStrings().bulk.comparison;
  if (differences.length === 0)
    return <StatusPill tone="caution" icon="copy-outline" label={t.same} />;
  return [...DIFFERENCE_KINDS].reverse().map(kind => {
    const count = differences.filter(difference => difference.kind === kind).length;
    const tone = kind === 'changed' ? 'neutral' : 'bad';
    return (
      count > 0 && (
        <StatusPill key={kind} tone={tone} icon={KIND_ICONS[kind]} label={t.counts[kind](count)} />
      )
    );
  });
}

const useStyles = defineStyles(palette => ({
  heading: { gap: gap.xxs, paddingHorizontal: gap.xs, paddingTop: gap.lg },
  card: { backgroundColor: palette.card },
  top: { marginTop: gap.md, borderTopLeftRadius: corner.card, borderTopRightRadius: corner.card },
  bottom: { borderBottomLeftRadius: corner.card, borderBottomRightRadius: corner.card },
  inset: { gap: gap.xs, paddingHorizontal: INSET, paddingBottom: INSET },
  page: { paddingHorizontal: gap.sm }
}));
