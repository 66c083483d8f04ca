import {
  createContext,
  use,
  useDeferredValue,
  useEffect,
  useMemo,
  useState,
  type ReactNode
} from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
  type SharedValue
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { draggedPosition, landingPage } from './swipe';

const SPRING = { mass: 1, stiffness: 240, damping: 27 };
/** A finger must go this far sideways, before going this far up or down, to be a swipe. */
const SWIPE_SLOP = 14;

interface Slide {
  index: number;
  active: boolean;
  position: SharedValue<number>;
}

const SlideContext = createContext<Slide | null>(null);

export function useSlide(): Slide {
  const slide = use(SlideContext);
  if (!slide) throw new Error('useSlide needs a Pager above it');
  return slide;
}

interface PagerProps {
  pages: readonly ReactNode[];
  page: number;
  width: number;
  /** Where the pager is, in pages. It changes on the UI thread, so a swipe renders nothing. */
  position: SharedValue<number>;
  onSwipe: (page: number) => void;
}

export function Pager({ pages, page, width, position, onSwipe }: PagerProps) {
  const lastPage = pages.length - 1;
  const aim = useSharedValue(page);
  const settledPage = useDeferredValue(page);

  useEffect(() => {
    if (aim.get() === page) return;
    aim.set(page);
    position.set(withSpring(page, SPRING));
  }, [aim, page, position]);

  const swipe = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('tutorial-swipe')
        .activeOffsetX([-SWIPE_SLOP, SWIPE_SLOP])
        .failOffsetY([-SWIPE_SLOP, SWIPE_SLOP])
        .onStart(() => {
          'worklet';
          cancelAnimation(position);
        })
        .onChange(({ changeX }) => {
          'worklet';
          position.set(draggedPosition(position.get(), -changeX / width, lastPage));
        })
        .onEnd(({ velocityX }, completed) => {
          'worklet';
          const velocity = -velocityX / width;
          const from = aim.get();
          const to = completed ? landingPage(from, position.get(), velocity, lastPage) : from;
          aim.set(to);
          position.set(withSpring(to, { ...SPRING, velocity }));
          if (to !== from) scheduleOnRN(onSwipe, to);
        }),
    [aim, lastPage, onSwipe, position, width]
  );

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} style={styles.window}>
        {pages.map((content, index) => (
          <SlideFrame
            key={index}
            {...{ index, position, width }}
            active={index === page}
            wanted={index === page || Math.abs(index - settledPage) <= 1}
          >
            {content}
          </SlideFrame>
        ))}
      </View>
    </GestureDetector>
  );
}

interface SlideFrameProps extends Slide {
  width: number;
  /** In view or next to it. A page is built when it is first wanted, and then kept. */
  wanted: boolean;
  children: ReactNode;
}

function SlideFrame({ index, active, position, width, wanted, children }: SlideFrameProps) {
  const [built, setBuilt] = useState(wanted);
  if (wanted && !built) setBuilt(true);
  const slide = useMemo(() => ({ index, active, position }), [index, active, position]);
  const sliding = useAnimatedStyle(() => {
    const offset = index - position.get();
    // Pages out of sight wait on the left, where a browser cannot scroll to them.
    return { transform: [{ translateX: (Math.abs(offset) < 1 ? offset : -1) * width }] };
  });
  // `inert` is what keeps a browser's keyboard out of a hidden page.
  const hiding = { 'aria-hidden': !active, inert: !active };
  return (
    <Animated.View style={[StyleSheet.absoluteFill, sliding]}>
      <View {...hiding} style={styles.window}>
        <SlideContext value={slide}>{built && children}</SlideContext>
      </View>
    </Animated.View>
  );
}

interface ParallaxProps {
  /** How many points it trails its page by, when the page is a whole screen away. */
  lag: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Parallax({ lag, style, children }: ParallaxProps) {
  const { index, position } = useSlide();
  const reach = useReducedMotion() ? 0 : lag;
  const trailing = useAnimatedStyle(() => {
    const offset = Math.min(1, Math.max(-1, index - position.get()));
    return { transform: [{ translateX: offset * reach }] };
  });
  return <Animated.View style={[style, trailing]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({ window: { flex: 1, overflow: 'hidden' } });
