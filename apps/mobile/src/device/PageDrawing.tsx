import { memo, useCallback, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';
import { paper } from '@/theme';
import type { PageDrawingProps } from '@/types/files';
import { fileUri } from './files';

/** Android's renderer leaves out many signature appearances. */
export const drawsSignatures = Platform.OS !== 'android';

/** A phone's renderer is always at hand. */
export const prepareToDraw = () => undefined;

interface NativePageProps {
  uri: string;
  page: number;
  onLoad: () => void;
  onFailed: () => void;
}

// Both platforms reload the file whenever a prop changes, so none ever does.
const NativePage = memo(function NativePage({ uri, page, onLoad, onFailed }: NativePageProps) {
  return (
    <Pdf
      source={{ uri }}
      page={page}
      singlePage
      fitPolicy={0}
      spacing={0}
      // iOS refits a resized page within the limits of its old size, which by default are 1x to 3x.
      minScale={0.01}
      maxScale={100}
      trustAllCerts={false}
      enableTextSelection={false}
      renderActivityIndicator={() => <View />}
      onLoadComplete={onLoad}
      onError={onFailed}
      style={styles.fill}
    />
  );
});

/** Draws one page. Give it a new `key` for another page or file, and callbacks that stay the same. */
export function PageDrawing({ file, page, frame, onDrawn, onFailed }: PageDrawingProps) {
  const loads = useRef(0);
  const [mounts, setMounts] = useState(0);
  const [loaded, setLoaded] = useState(false);

  // Android numbers its single page 1 after the first load, so when it loads again (after another
  // screen has covered it, say) it shows page 1. Only a new view shows the right page.
  const onLoad = useCallback(() => {
    loads.current += 1;
    if (Platform.OS === 'android' && page > 1 && loads.current > 1) {
      loads.current = 0;
      setMounts(count => count + 1);
    }
    setLoaded(true);
    onDrawn();
  }, [page, onDrawn]);

  // iOS takes its scale from page 1 before it turns to the page, and again only when its size
  // changes. Growing by a point once loaded makes it fit the page that is showing.
  const width = Platform.OS === 'ios' && !loaded ? frame.width - 1 : frame.width;

  return (
    <View style={{ width, height: frame.height }}>
      <NativePage
        key={mounts}
        uri={fileUri(file)}
        page={page}
        onLoad={onLoad}
        onFailed={onFailed}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { ...StyleSheet.absoluteFill, backgroundColor: paper.sheet }
});
