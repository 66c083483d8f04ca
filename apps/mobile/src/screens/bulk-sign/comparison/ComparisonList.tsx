import { useCallback, useMemo, useState, type ReactNode } from 'react';
import {
  ActivityIndicator,
  FlatList,
  StyleSheet,
  View,
  type ListRenderItem,
  type ViewToken
} from 'react-native';
import { Button, EmptyState, Notice, usePalette } from '@/components';
import { keyboardScrollable } from '@/components/keyboard-scroll';
import { useFailureText, useStrings } from '@/lang';
import type { Passage } from '@/screens/reader/DocumentPage';
import { useRoom } from '@/screens/reader/use-room';
import { gap } from '@/theme';
import { noteCompared } from '../reading';
import { reviewOf, type BulkDocument, type Reading, type Selection } from '../selection';
import type { Previewed } from '../use-preview';
import { ticks } from '../use-selection';
import { ComparisonEntry } from './ComparisonEntry';
import { DrawnLines } from './DrawnLines';
import { comparisonRows, isStructural, type ComparisonRow } from './rows';
import { watchSightings } from './sightings';
import { useComparison } from './use-comparison';

/** Half of a row shows, as when it lies across two screenfuls, or a tall one fills half the list. */
const IN_VIEW = [{ itemVisiblePercentThreshold: 50 }, { viewAreaCoveragePercentThreshold: 50 }];
/** Rows that only fly past have not been in view. */
const GLIMPSE_MS = 150;

/** How many documents the warning at the top can name. */
const NAMED = 3;

interface ComparisonListProps {
  documents: readonly BulkDocument[];
  selection: Selection;
  reading: Reading;
  header: ReactNode;
  onOpen: (previewed: Previewed) => void;
}

/** Documents that resemble each other, each with only the lines in which it differs from the first. */
export function ComparisonList({ header, ...props }: ComparisonListProps) {
  const { documents } = props;
  const { bulk, common } = useStrings();
  const t = bulk.comparison;
  const { accent } = usePalette();
  const explain = useFailureText();
  const { data, error, isLoading, refetch } = useComparison(documents.map(({ id }) => id));
  const rows = useMemo(() => comparisonRows(documents, data ?? []), [data, documents]);

  if (isLoading) {
    return (
      <EmptyState icon="git-compare" title={t.comparing(documents.length)} message={t.method}>
        <ActivityIndicator aria-label={common.loading} color={accent} />
      </EmptyState>
    );
  }

  const reshaped = rows.filter(row => row.kind === 'alike' && row.differences.some(isStructural));
  return (
    <Rows
      {...props}
      // Another answer is another list, of which nothing has been seen.
      key={rows.map(({ id }) => id).join()}
      rows={rows}
      header={
        <View style={styles.header}>
          {header}
          {!data && (
            <Notice
              tone="bad"
              title={t.failed}
              message={error ? explain(error) : common.needsConnection}
            >
              {Boolean(error) && (
                <Button compact label={common.tryAgain} onPress={() => void refetch()} />
              )}
            </Notice>
          )}
          {reshaped.length > 0 && (
            <Notice
              tone="caution"
              title={t.reshaped(reshaped.length)}
              message={
                reshaped.length > NAMED
                  ? t.markedInRed
                  : reshaped.map(({ document }) => document.title).join('\n')
              }
            />
          )}
        </View>
      }
    />
  );
}

function Rows(props: ComparisonListProps & { rows: readonly ComparisonRow[] }) {
  const { rows, selection, reading, header, onOpen } = props;
  const { room, onLayout } = useRoom();
  const [sightings] = useState(() => watchSightings(rows, noteCompared));
  const [lookouts] = useState(() =>
    IN_VIEW.map((rule, lookout) => ({
      viewabilityConfig: { ...rule, minimumViewTime: GLIMPSE_MS },
      onViewableItemsChanged: ({ viewableItems }: { viewableItems: ViewToken[] }) =>
        sightings.noteInView(
          lookout,
          viewableItems.map(({ key }) => key)
        )
    }))
  );

  const onPreview = useCallback(
    (document: BulkDocument, marked?: Passage) =>
      onOpen({ document, marked, documents: [...new Set(rows.map(row => row.document))] }),
    [onOpen, rows]
  );
  const renderItem: ListRenderItem<ComparisonRow> = ({ item: row }) => (
    <ComparisonEntry
      row={row}
      width={room.width - gap.lg * 2}
      selected={selection.has(row.document.id)}
      review={reviewOf(row.document, reading)}
      Lines={DrawnLines}
      onToggle={ticks.toggle}
      onPreview={onPreview}
      onDrawn={sightings.noteDrawn}
    />
  );

  return (
    <FlatList
      {...keyboardScrollable}
      testID="differences"
      data={rows}
      renderItem={renderItem}
      ListHeaderComponent={<>{header}</>}
      onLayout={onLayout}
      viewabilityConfigCallbackPairs={lookouts}
      initialNumToRender={12}
      windowSize={7}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: gap.lg, paddingTop: gap.sm },
  header: { gap: gap.md }
});
