import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { gap, signerColour } from '@/theme';
import { FixedMark } from './FixedMark';
import { PdfPage } from './PdfPage';
import { PlacedMark } from './PlacedMark';
import { useMarkLook } from './use-mark-look';
import type { Placement } from './use-placement';

/**
 * The wizard's one window onto a page. It folds away on the steps that have no use for it, and is
 * never unmounted there: dropping the native view while it draws can crash Android.
 */
export function PageStage({ placement }: { placement: Placement }) {
  const { use, onStage, camera, page, marks, signers } = placement;
  const { stage, view, zoom } = camera;
  const lookOf = useMarkLook(signers);
  const frame = { width: stage.fit.width * zoom, height: stage.fit.height * zoom };

  const pageStyle = useAnimatedStyle(() => {
    const now = view.get();
    return {
      transform: [{ translateX: now.x }, { translateY: now.y }, { scale: now.zoom / zoom }]
    };
  });

  const initials = placement.initials.flatMap(({ signerId, initials: boxes }) => {
    const box = boxes.find(each => each.page === page);
    const colour = signerColour(signers.findIndex(({ id }) => id === signerId));
    return box ? (
      <FixedMark key={signerId} box={box} frame={frame} icon="create-outline" dashed {...colour} />
    ) : (
      []
    );
  });

  return (
    <GestureDetector gesture={camera.gesture}>
      <View
        testID="page-stage"
        aria-busy={placement.isAsking}
        collapsable={false}
        onLayout={camera.onLayout}
        style={[styles.window, styles[use ?? 'folded']]}
      >
        <Animated.View aria-hidden style={[styles.page, pageStyle]}>
          {onStage && (
            <PdfPage
              file={onStage.file.key}
              pages={onStage.file.pages}
              page={onStage.page}
              {...frame}
            />
          )}
          {initials}
        </Animated.View>
        {/* Over the window and not in the page, so that their handles never scale. */}
        {marks.map(
          mark =>
            mark.box?.page === page && (
              <PlacedMark
                key={`${page} ${mark.id}`}
                id={mark.id}
                box={mark.box}
                {...lookOf(mark)}
                resizable={mark.kind === 'signature'}
                selected={mark.id === placement.selected?.id}
                pageSize={placement.pageSize}
                fit={stage.fit}
                zoom={zoom}
                view={view}
                pagePan={camera.pan}
                onSelect={placement.select}
                onAdjust={placement.adjust}
              />
            )
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  window: { overflow: 'hidden' },
  folded: { height: 0 },
  preview: { flex: 1, minHeight: '20%' },
  placing: { flex: 1, minHeight: 120, marginBottom: gap.xs },
  page: { position: 'absolute', left: 0, top: 0, transformOrigin: 'left top' }
});
