import { useCallback, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, View, type ListRenderItem, type ViewToken } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { corner, gap } from '@/theme';
import { Hairline, type Inset } from './Card';
import { keyboardScrollable } from './keyboard-scroll';
import { usePullToRefresh } from './PullToRefresh';
import { defineStyles } from './styles';

const idOf = ({ id }: { id: string }) => id;

/** Rows that only fly past have not been in view. */
const ONCE_SETTLED = { minimumViewTime: 150, itemVisiblePercentThreshold: 1 };

export interface ListProps<T> {
  renderRow: (item: T, index: number) => ReactElement;

  /** Scrolls with the rows. */
  header?: ReactNode;
  empty?: ReactElement;
  inset?: Inset;
  /** Room under the last row, for a bar that floats over the list. */
  bottomRoom?: number;
  onRefresh?: () => Promise<unknown>;
  testID?: string;
}

interface CardListProps<T> extends ListProps<T> {
  items: readonly T[];
  footer?: ReactElement;
  onEndReached?: () => void;
  onRowsInView?: (rows: T[]) => void;
}

/** Rows that look like one grouped card, of which only those in view are drawn. */
export function CardList<T extends { id: string }>(props: CardListProps<T>) {
  const { items, renderRow, header, inset, bottomRoom = 0, onRowsInView } = props;
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + gap.lg + bottomRoom;
  const last = items.length - 1;

  // A browser's FlatList refuses a listener that changes.
  const listener = useRef(onRowsInView);
  useEffect(() => void (listener.current = onRowsInView), [onRowsInView]);
  const noteViewable = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<T>[] }) =>
      listener.current?.(viewableItems.map(({ item }) => item)),
    []
  );

  const renderItem: ListRenderItem<T> = useCallback(
    ({ item, index }) => (
      <View style={[styles.cell, index === 0 && styles.first, index === last && styles.last]}>
        {index > 0 && <Hairline inset={inset} />}
        {renderRow(item, index)}
      </View>
    ),
    [styles, last, inset, renderRow]
  );

  return (
    <FlatList
      {...keyboardScrollable}
      testID={props.testID}
      data={items}
      keyExtractor={idOf}
      renderItem={renderItem}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : undefined}
      ListEmptyComponent={props.empty}
      ListFooterComponent={props.footer}
      refreshControl={usePullToRefresh(props.onRefresh)}
      onEndReached={props.onEndReached}
      onEndReachedThreshold={1}
      viewabilityConfig={ONCE_SETTLED}
      onViewableItemsChanged={noteViewable}
      initialNumToRender={14}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const useStyles = defineStyles(palette => ({
  content: { flexGrow: 1, paddingHorizontal: gap.lg, paddingTop: gap.sm },
  header: { gap: gap.md, paddingBottom: gap.md },
  cell: { backgroundColor: palette.card, overflow: 'hidden' },
  first: { borderTopLeftRadius: corner.card, borderTopRightRadius: corner.card },
  last: { borderBottomLeftRadius: corner.card, borderBottomRightRadius: corner.card }
}));
