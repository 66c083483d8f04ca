import type { Box, PageSize } from '@esign/domain';
import { memo, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type GestureType } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MarkFace } from '@/screens/reader/MarkFace';
import { paper, size } from '@/theme';
import { movedBy, resizedBy } from './geometry';
import { droppedAt, stretchedTo, type Adjustment } from './adjustments';
import { useWhereabouts, type MarkLook } from './use-mark-look';
import { onScreen, type Viewpoint } from './viewpoint';

const TARGET = size.target;
const KNOB = 16;
/** How far the resize target reaches into the box, whose middle must stay free for moving it. */
const KNOB_REACH = 12;

interface PlacedMarkProps extends MarkLook {
  id: string;
  box: Box;
  resizable: boolean;
  selected: boolean;
  pageSize: PageSize;
  fit: PageSize;
  /** The zoom once a pinch has ended, which sizes the lettering. */
  zoom: number;
  view: SharedValue<Viewpoint>;
  /** Must wait for the mark, or a quick flick would move the page instead. */
  pagePan: GestureType;
  onSelect: (id: string) => void;
  /** Returns where the mark ended up. */
  onAdjust: (id: string, adjust: Adjustment) => Box | null | undefined;
}

/** A box on the page. It follows the finger on the UI thread, and React hears only of the drop. */
export const PlacedMark = memo(function PlacedMark(props: PlacedMarkProps) {
  const { id, box, selected, pageSize, fit, zoom, view, ink, icon, onSelect, onAdjust } = props;
  const whereabouts = useWhereabouts();
  const live = useSharedValue(box);
  const grip = useSharedValue({ x: 0, y: 0 });

  useEffect(() => live.set(withTiming({ ...box }, { duration: 120 })), [box, live]);

  function letGo(wanted: Box, resized: boolean) {
    const landed = onAdjust(id, (resized ? stretchedTo : droppedAt)({ ...wanted, page: box.page }));
    live.set(withTiming({ ...(landed ?? box) }, { duration: 120 }));
  }

  // Measured from the first touch: a pan's own translation leaves out the distance it took to start.
  const drag = (resizes: boolean) =>
    Gesture.Pan()
      .withTestId(`${resizes ? 'resize' : 'move'}-${id}`)
      .blocksExternalGesture(props.pagePan)
      .maxPointers(1)
      .minDistance(2)
      .onBegin(({ absoluteX, absoluteY }) => {
        grip.set({ x: absoluteX, y: absoluteY });
        scheduleOnRN(onSelect, id);
      })
      .onUpdate(({ absoluteX, absoluteY }) => {
        const dx = (absoluteX - grip.get().x) / (fit.width * view.get().zoom);
        const dy = (absoluteY - grip.get().y) / (fit.height * view.get().zoom);
        live.set(resizes ? resizedBy(box, dx, dy, pageSize) : movedBy(box, dx, dy));
      })
      .onEnd(() => scheduleOnRN(letGo, live.get(), resizes));

  // However small the box is drawn, what takes the touch is as large as a thumb.
  const targetStyle = useAnimatedStyle(() => {
    const { left, top, width, height } = onScreen(live.get(), view.get(), fit);
    const [padX, padY] = [Math.max(0, TARGET - width) / 2, Math.max(0, TARGET - height) / 2];
    return {
      left: left - padX,
      top: top - padY,
      width: width + padX * 2,
      height: height + padY * 2
    };
  });
  const faceStyle = useAnimatedStyle(() => {
    const { width, height } = onScreen(live.get(), view.get(), fit);
    return { width, height };
  });
  const knobStyle = useAnimatedStyle(() => {
    const { left, top, width, height } = onScreen(live.get(), view.get(), fit);
    return { left: left + width - KNOB_REACH, top: top + height - KNOB_REACH };
  });

  return (
    <>
      <GestureDetector gesture={drag(false)}>
        <Animated.View
          accessible
          role="img"
          aria-label={whereabouts(props.spoken, box)}
          style={[styles.target, selected && styles.raised, targetStyle]}
        >
          <Animated.View
            testID="mark-face"
            style={[faceStyle, styles.face, selected && { boxShadow: `0 0 0 3px ${ink}55` }]}
          >
            <MarkFace
              ink={ink}
              wash={props.wash}
              icon={icon}
              name={icon ? undefined : props.name}
              width={box.w * fit.width * zoom}
              height={box.h * fit.height * zoom}
            />
          </Animated.View>
        </Animated.View>
      </GestureDetector>
      {selected && props.resizable && (
        <GestureDetector gesture={drag(true)}>
          <Animated.View
            aria-hidden
            collapsable={false}
            style={[styles.knobTarget, styles.raised, knobStyle]}
          >
            <View testID="resize-knob" style={[styles.knob, { backgroundColor: ink }]} />
          </Animated.View>
        </GestureDetector>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer'
  },
  raised: { zIndex: 1 },
  face: { borderRadius: 3 },
  knobTarget: {
    position: 'absolute',
    width: TARGET,
    height: TARGET,
    padding: KNOB_REACH - KNOB / 2,
    cursor: 'pointer'
  },
  knob: {
    width: KNOB,
    height: KNOB,
    borderRadius: KNOB / 2,
    borderWidth: 2,
    borderColor: paper.sheet
  }
});
