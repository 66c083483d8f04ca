import { memo, useCallback, useEffect, useRef, useState, type Ref } from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';
import Pdf, { type PdfRef } from 'react-native-pdf';
import { paper } from '@/theme';
import type { FileKey } from '@/types/files';
import type { PageDrawingProps } from '@/types/page-drawing';
import { fileUri } from './files';

/** A phone's renderer is always at hand. */
export const prepareToDraw = () => undefined;

/** Android sharpens at most 120 tiles of 256 pixels a side, and leaves the rest of a view blurred. */
const MAX_PIXELS = 6_000_000;
/** By when a new size has reached the native view. */
const RESIZE_MS = 150;

interface NativeViewProps extends Pick<PageDrawingProps, 'file' | 'onDrawn' | 'onFailed'> {
  ref: Ref<PdfRef>;
  onLoad: (file: FileKey) => void;
}

// Any new prop reloads the file, and closing a file while it is being drawn can crash Android.
const NativeView = memo(function NativeView({
  ref,
  file,
  onLoad,
  onDrawn,
  onFailed
}: NativeViewProps) {
  return (
    <Pdf
      ref={ref}
      source={{ uri: fileUri(file) }}
      // On Android this would load one page and drop the rest. There the frame crops them instead.
      singlePage={Platform.OS === 'ios'}
      scrollEnabled={false}
      enableDoubleTapZoom={false}
      fitPolicy={0}
      spacing={0}
      // iOS refits a resized page within the limits of its old size, which by default are 1x to 3x.
      minScale={0.01}
      maxScale={100}
      trustAllCerts={false}
      enableTextSelection={false}
      renderActivityIndicator={() => <View />}
      onLoadComplete={() => onLoad(file)}
      onPageChanged={page => onDrawn(file, page)}
      onError={() => onFailed(file)}
      style={styles.fill}
    />
  );
});

/** Draws any page of any file, at any size, in one native view that lives as long as this does. */
export function PageDrawing({ file, pages, page, frame, onDrawn, onFailed }: PageDrawingProps) {
  const view = useRef<PdfRef>(null);
  const [load, setLoad] = useState<{ file: FileKey }>();
  const [showing, setShowing] = useState<number>();

  const noteDrawn = useCallback(
    (drawnFile: FileKey, drawnPage: number) => {
      setShowing(drawnPage);
      onDrawn(drawnFile, drawnPage);
    },
    [onDrawn]
  );
  const noteLoad = useCallback(
    (loaded: FileKey) => {
      setLoad({ file: loaded });
      noteDrawn(loaded, 1);
    },
    [noteDrawn]
  );

  // Android fits the file's widest page to the view, and centres the others at that same scale.
  const widest = Math.max(...pages.map(size => size.width));
  const spread = Platform.OS === 'android' ? widest / (pages[page - 1]?.width ?? widest) : 1;
  const pixels = frame.width * spread * frame.height * PixelRatio.get() ** 2;
  const scale = Math.max(1, Math.sqrt(pixels / MAX_PIXELS));
  const [width, height] = [(frame.width * spread) / scale, frame.height / scale];

  useEffect(() => {
    if (load?.file !== file) return;
    const turn = () => view.current?.setPage(page);
    turn();
    // A resized view keeps its middle in place, and not the top of the page.
    const again = setTimeout(turn, RESIZE_MS);
    return () => clearTimeout(again);
  }, [load, file, page, width, height]);

  return (
    <View style={[styles.frame, frame]}>
      <View
        testID="native-page-frame"
        // iOS refits only when its size changes, so the view grows by a point once it has turned.
        style={{
          width: Platform.OS === 'ios' && showing !== page ? width - 1 : width,
          height,
          transform: [{ scale }]
        }}
      >
        <NativeView
          ref={view}
          file={file}
          onLoad={noteLoad}
          onDrawn={noteDrawn}
          onFailed={onFailed}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  fill: { ...StyleSheet.absoluteFill, backgroundColor: paper.sheet }
});
