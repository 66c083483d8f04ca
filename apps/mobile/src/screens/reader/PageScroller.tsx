import type { DocumentDetail } from '@esign/domain';
import { useCallback, useMemo, useState } from 'react';
import { FlatList, ScrollView, StyleSheet, View, type ListRenderItem } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { Button, defineStyles } from '@/components';
import { useStrings } from '@/lang';
import { gap, size } from '@/theme';
import type { FileKey } from '@/types/files';
import { DocumentPage } from './DocumentPage';
import { pageInView, stackPages, type PageRow } from './page-fit';
import { PageControls } from './PageControls';
import { useRoom } from './use-room';
import { useScrollZoom } from './use-scroll-zoom';

const keyOf = (row: PageRow) => String(row.page);

function layoutOf(rows: ArrayLike<PageRow> | null | undefined, index: number) {
  return { index, offset: rows?.[index]?.offset ?? 0, length: rows?.[index]?.length ?? 0 };
}

/** The pages one under another. Only those in view, and their neighbours, are drawn. */
export function PageScroller({ document, file }: { document: DocumentDetail; file: FileKey }) {
  const styles = useStyles();
  const t = useStrings();
  const { room, onLayout } = useRoom();
  const { zoom, zoomTo, pinching, gesture, stretchStyle, down, across, noteScroll, arrive } =
    useScrollZoom(room);
  const [page, setPage] = useState(1);
  const myPage = document.canSign
    ? document.signatures.find(({ isMine }) => isMine)?.box?.page
    : undefined;
  const rows = useMemo(
    () => stackPages(document.pages, (room.width - gap.lg * 2) * zoom, gap.md * zoom),
    [document.pages, room.width, zoom]
  );

  const renderItem: ListRenderItem<PageRow> = useCallback(
    ({ item }) => (
      <View style={[styles.row, { height: item.length }]}>
        <DocumentPage
          document={document}
          file={file}
          page={item.page}
          size={item.size}
          frame={item.frame}
        />
      </View>
    ),
    [document, file, styles]
  );

  function turnTo(wanted: number) {
    setPage(wanted);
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
                initialNumToRender={1}
                maxToRenderPerBatch={2}
                windowSize={3}
                // Clipping would make Android load a page again each time it came into view.
                removeClippedSubviews={false}
                scrollEnabled={!pinching}
                scrollEventThrottle={16}
                onScroll={({ nativeEvent: { contentOffset } }) => {
                  noteScroll('y', contentOffset.y);
                  setPage(pageInView(rows, contentOffset.y, room.height));
                }}
                onContentSizeChange={() => arrive('y')}
                style={{ width: room.width * zoom, height: room.height }}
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
