import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { PdfPage } from '@/screens/reader/PdfPage';
import { gap } from '@/theme';
import type { FileKey } from '@/types/files';
import type { useStage } from './use-stage';

interface PageStageProps {
  file: FileKey;
  page: number;
  camera: ReturnType<typeof useStage>;
  /** The marks. They lie over the window and not in the page, so their handles never scale. */
  children: ReactNode;
}

export function PageStage({ file, page, camera, children }: PageStageProps) {
  const { stage, view, zoom, gesture, onLayout } = camera;
  const [width, height] = [stage.fit.width * zoom, stage.fit.height * zoom];

  const pageStyle = useAnimatedStyle(() => {
    const now = view.get();
    return {
      transform: [{ translateX: now.x }, { translateY: now.y }, { scale: now.zoom / zoom }]
    };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} onLayout={onLayout} style={styles.window}>
        <Animated.View aria-hidden style={[styles.page, pageStyle]}>
          <PdfPage file={file} page={page} width={width} height={height} />
        </Animated.View>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, minHeight: 120, marginVertical: gap.xs, overflow: 'hidden' },
  page: { position: 'absolute', left: 0, top: 0, transformOrigin: 'left top' }
});
