import type { DocumentDetail } from '@esign/domain';
import { useCallback, useState } from 'react';
import { FlatList, ScrollView, StyleSheet, View, type ListRenderItem } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { usePagePicture } from '@/api/pages';
import { Button, defineStyles } from '@/components';
import { useStrings } from '@/lang';
import { gap, size } from '@/theme';
import { DocumentPage, type Passage } from './DocumentPage';
import { pageInView, type PageRow } from './page-fit';
import { PageControls } from './PageControls';
import { SharpBands } from './SharpBands';
import { useBookmark, type BookmarkStore } from './use-bookmark';
import { useRoom } from './use-room';
import { useScrollZoom } from './use-scroll-zoom';

const keyOf = (row: PageRow) => String(row.page);

function layoutOf(rows: ArrayLike<PageRow> | null | undefined, index: number) {
  return { index, offset: rows?.[index]?.offset ?? 0, length: rows?.[index]?.length ?? 0 };
}

interface DocumentReaderProps {
  document: DocumentDetail;
  bookmark?: BookmarkStore;
  /** The lines that the reader came to see. */
  marked?: Passage;
  /** Called whenever a page has been drawn. It should stay the same function. */
  onDrawn?: () => void;
}

/** A sent document's pages, one under another, filling the parent. Only those near the view load. */
export function DocumentReader(props: DocumentReaderProps) {
  const ownBookmark = useBookmark();
  const { document, bookmark = ownBookmark, marked, onDrawn } = props;
  const styles = useStyles();
  const t = useStrings();
  const { room, onLayout } = useRoom();
  const { rows, zoom, zoomTo, pinching, gesture, stretchStyle, down, across, noteScroll, arrive } =
    useScrollZoom(document.pages, room, bookmark);
  const [openedAt] = useState(bookmark.get().page);
  const [page, setPage] = useState(openedAt);
  const myPage = document.canSign
    ? document.signatures.find(({ isMine }) => isMine)?.box?.page
    : undefined;

  // On a slow link, the page in view has the line to itself. Then the next one is fetched ahead.
  const lineIsFree = !usePagePicture(document, page, true).isLoading;
  usePagePicture(document, page + 1, lineIsFree && page < rows.length);

  const renderItem: ListRenderItem<PageRow> = useCallback(
    ({ item }) => (
      <View style={[styles.row, { height: item.length }]}>
        <DocumentPage
          document={document}
          page={item.page}
          size={item.size}
          frame={item.frame}
          waits={!lineIsFree && item.page !== page}
          marked={marked?.page === item.page ? marked : undefined}
          onDrawn={onDrawn}
        >
          {zoom > 1 && (
            <SharpBands {...{ document, rows, bookmark }} row={item} viewHeight={room.height} />
          )}
        </DocumentPage>
      </View>
    ),
    [bookmark, document, lineIsFree, marked, onDrawn, page, room.height, rows, styles, zoom]
  );

  function turnTo(wanted: number) {
    setPage(wanted);
    bookmark.set({ ...bookmark.get(), page: wanted, y: 0 });
    down.current?.scrollToIndex({ index: wanted - 1, animated: false });
  }

  return (
    <View style={styles.reader}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} onLayout={onLayout} style={styles.window}>
          <Animated.View style={[styles.fill, stretchStyle]}>
            <ScrollView
              ref={across}
              horizontal
              contentContainerStyle={styles.tall}
              scrollEnabled={zoom > 1 && !pinching}
              scrollEventThrottle={16}
              onScroll={({ nativeEvent }) => noteScroll('x', nativeEvent.contentOffset.x)}
              onContentSizeChange={() => arrive('x')}
            >
              <FlatList
                ref={down}
                role="group"
                aria-label={t.reader.allPages}
                tabIndex={0}
                data={rows}
                keyExtractor={keyOf}
                renderItem={renderItem}
                getItemLayout={layoutOf}
                initialScrollIndex={openedAt - 1}
                initialNumToRender={1}
                maxToRenderPerBatch={2}
                windowSize={3}
                scrollEnabled={!pinching}
                scrollEventThrottle={16}
                onScroll={({ nativeEvent: { contentOffset } }) => {
                  noteScroll('y', contentOffset.y);
                  setPage(pageInView(rows, contentOffset.y, room.height));
                }}
                onContentSizeChange={() => arrive('y')}
                style={{ width: room.width * zoom, height: '100%' }}
              />
            </ScrollView>
          </Animated.View>
        </View>
      </GestureDetector>
      {myPage !== undefined && page < myPage && (
        <View style={styles.shortcut}>
          <Button
            compact
            variant="tinted"
            icon="arrow-down"
            label={t.reader.youSignOn(myPage)}
            onPress={() => turnTo(myPage)}
          />
        </View>
      )}
      <PageControls page={page} count={rows.length} onPage={turnTo} zoom={zoom} onZoom={zoomTo} />
    </View>
  );
}

const useStyles = defineStyles(palette => ({
  reader: { flex: 1, gap: gap.sm },
  window: { flex: 1, overflow: 'hidden' },
  tall: { height: '100%' },
  fill: StyleSheet.absoluteFill,
  shortcut: {
    position: 'absolute',
    alignSelf: 'center',
    bottom: size.target + gap.lg,
    maxWidth: '90%',
    borderRadius: size.target / 2,
    boxShadow: palette.lift
  },
  row: { alignItems: 'center', justifyContent: 'center' }
}));
