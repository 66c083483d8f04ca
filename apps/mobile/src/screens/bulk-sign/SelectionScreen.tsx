import { LIMITS, type Proof } from '@esign/domain';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  Button,
  EmptyState,
  Notice,
  PagedList,
  Screen,
  SearchBox,
  StepBack,
  Text,
  useSearchTerm
} from '@/components';
import { useStrings } from '@/lang';
import { gap } from '@/theme';
import { CompareOffer } from './comparison/CompareOffer';
import { ComparisonList } from './comparison/ComparisonList';
import { ConfirmationSheet } from './ConfirmationSheet';
import { DocumentPreview } from './DocumentPreview';
import { HelpButton } from './HelpButton';
import { useReading } from './reading';
import { reviewOf, type BulkDocument } from './selection';
import { SelectionBar } from './SelectionBar';
import { SelectionRow } from './SelectionRow';
import { usePreview } from './use-preview';
import { ticks, useSelection } from './use-selection';

/** On a screen with less height than this, for its size of text, the bar scrolls away with the rows. */
const ROOM_FOR_BAR = 660;

interface SelectionScreenProps {
  onAuthenticated: (documents: readonly BulkDocument[], proof: Proof) => void;
}

/** Choosing a batch: from the list, or from the differences between some of its documents. */
export function SelectionScreen({ onAuthenticated }: SelectionScreenProps) {
  const t = useStrings().bulk;
  const [typed, setTyped] = useState('');
  const term = useSearchTerm(typed);
  const { list, selection, chosen, leavesSome, unticked } = useSelection(term);
  const reading = useReading();
  const { open, preview } = usePreview();
  const [comparing, setComparing] = useState<readonly BulkDocument[]>();
  const [confirming, setConfirming] = useState(false);

  const rows = useMemo(() => list.items ?? [], [list.items]);
  const onPreview = useCallback(
    (document: BulkDocument) => open({ document, documents: rows }),
    [open, rows]
  );
  const renderRow = useCallback(
    (document: BulkDocument) => {
      const selected = selection.has(document.id);
      // A row that cannot be ticked can still be read.
      const onToggle = document.canSign || selected ? ticks.toggle : onPreview;
      return (
        <SelectionRow
          {...{ document, selected, onToggle, onPreview }}
          review={reviewOf(document, reading)}
        />
      );
    },
    [onPreview, reading, selection]
  );

  const count = chosen.length;
  const showing = comparing ?? rows;
  const bar = showing.length > 0 && (
    <SelectionBar
      selection={selection}
      documents={showing}
      onSelectAll={ticks.fillFrom}
      onClear={ticks.clear}
    />
  );
  const { height, fontScale } = useWindowDimensions();
  const barStays = !comparing && height / fontScale >= ROOM_FOR_BAR;
  const isInUse = showing.length > 0 || typed !== '' || term !== '' || !list.items;
  const backToList = comparing && (() => setComparing(undefined));

  return (
    <Screen
      title={comparing ? t.comparison.title : t.title}
      scroll={false}
      onBack={backToList}
      actions={<HelpButton />}
      toolbar={
        isInUse &&
        !comparing && (
          <View style={styles.tools}>
            <SearchBox label={t.search} value={typed} onChange={setTyped} />
            {barStays && bar}
          </View>
        )
      }
      footer={
        isInUse && (
          <>
            {count === LIMITS.bulkDocuments && leavesSome && (
              <Text variant="caption" tone="muted" centered maxFontSizeMultiplier={1.3}>
                {t.full(count)}
              </Text>
            )}
            <Button
              needsConnection
              label={count > 0 ? t.sign(count) : t.selectFirst}
              disabled={count === 0}
              onPress={() => setConfirming(true)}
            />
          </>
        )
      }
    >
      <StepBack onBack={backToList} />
      {comparing ? (
        <ComparisonList
          documents={comparing}
          header={bar}
          {...{ selection, reading }}
          onOpen={open}
        />
      ) : (
        <PagedList
          // Another search starts at the top.
          key={term}
          inset="icon"
          list={list}
          header={
            rows.length > 0 && (
              <>
                {!barStays && bar}
                {unticked.length > 0 && (
                  <Notice tone="caution" title={t.unticked} message={unticked.join('\n')} />
                )}
                <CompareOffer chosen={chosen} found={rows} onCompare={setComparing} />
              </>
            )
          }
          renderRow={renderRow}
          empty={
            term ? (
              <EmptyState
                icon="search-outline"
                tone="neutral"
                title={t.notFoundTitle}
                message={t.notFound(term)}
              />
            ) : (
              <EmptyState
                icon="checkmark-done"
                tone="good"
                title={t.emptyTitle}
                message={t.empty}
              />
            )
          }
        />
      )}
      {preview && (
        <DocumentPreview
          {...preview}
          selection={selection}
          onOvertaken={latest =>
            setComparing(
              comparing?.map(document => (document.id === latest.id ? latest : document))
            )
          }
        />
      )}
      <ConfirmationSheet
        visible={confirming}
        documents={chosen}
        reading={reading}
        onClose={() => setConfirming(false)}
        onAuthenticated={(documents, proof) => {
          onAuthenticated(documents, proof);
          ticks.clear();
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ tools: { gap: gap.sm } });
