import { isMoreThanADot, PAD_STEP, PADS, type Drawing, type PadName } from '@esign/domain';
import { useMemo, useState, type Dispatch, type SetStateAction } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';
import { Button, defineStyles, Text } from '@/components';
import { useStrings } from '@/lang';
import { corner, gap, paper } from '@/theme';
import { Ink } from './Ink';

interface PadProps {
  name: PadName;
  drawing: Drawing;
  onChange: Dispatch<SetStateAction<Drawing>>;
}

const isFull = (name: PadName, drawing: Drawing) => drawing.flat().length >= PADS[name].mostPoints;

/** The pen of a pad that is shown `shownWidth` wide. It takes the touch at once, before any scrolling. */
function pen(name: PadName, shownWidth: number, onChange: PadProps['onChange']) {
  const { width, height } = PADS[name];
  const onGrid = (value: number, most: number) =>
    Math.round(Math.min(most, Math.max(0, (value * width) / shownWidth)));

  const mark = (touch: { x: number; y: number }, startsStroke: boolean) =>
    onChange(drawing => {
      if (isFull(name, drawing)) return drawing;
      const [x, y] = [onGrid(touch.x, width), onGrid(touch.y, height)];
      const stroke = (!startsStroke && drawing.at(-1)) || [];
      const last = stroke.at(-1);
      if (!last) return [...drawing, [[x, y]]];
      if (Math.hypot(x - last[0], y - last[1]) < PAD_STEP) return drawing;
      return [...drawing.slice(0, -1), [...stroke, [x, y]]];
    });

  return Gesture.Pan()
    .withTestId(`${name}-pen`)
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(touch => mark(touch, true))
    .onUpdate(touch => mark(touch, false));
}

export function Pad({ name, drawing, onChange }: PadProps) {
  const styles = useStyles();
  const words = useStrings().account.drawn;
  const { width, height } = PADS[name];
  const [shownWidth, setShownWidth] = useState<number>(width);
  const gesture = useMemo(() => pen(name, shownWidth, onChange), [name, shownWidth, onChange]);
  const blank = drawing.length === 0;
  const hint = blank
    ? words.here
    : isFull(name, drawing)
      ? words.full
      : !isMoreThanADot(drawing) && words.tooSmall;

  return (
    <View>
      <View style={styles.top}>
        <Text role="heading" variant="label" tone="muted" style={styles.name}>
          {words.pads[name]}
        </Text>
        <Button
          compact
          variant="plain"
          label={words.clear}
          spokenLabel={`${words.clear}: ${words.pads[name]}`}
          disabled={blank}
          onPress={() => onChange([])}
        />
      </View>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={words.pads[name]}
          onLayout={event => setShownWidth(event.nativeEvent.layout.width)}
          style={[
            styles.pad,
            { width: `${(100 * width) / PADS.signature.width}%`, aspectRatio: width / height }
          ]}
        >
          <View style={styles.line}>
            {hint ? (
              <Text variant="caption" centered maxFontSizeMultiplier={1.2} style={styles.hint}>
                {hint}
              </Text>
            ) : null}
          </View>
          <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`} style={styles.ink}>
            <Ink drawing={drawing} pen={PADS[name].pen} />
          </Svg>
        </View>
      </GestureDetector>
    </View>
  );
}

const useStyles = defineStyles(() => ({
  top: { flexDirection: 'row', alignItems: 'center', paddingLeft: gap.lg },
  name: { flex: 1 },
  pad: { borderRadius: corner.card, overflow: 'hidden', backgroundColor: paper.sheet },
  line: {
    position: 'absolute',
    bottom: 0,
    minHeight: '26%',
    left: gap.lg,
    right: gap.lg,
    paddingVertical: gap.xs,
    borderTopWidth: 1,
    borderColor: paper.rule,
    pointerEvents: 'none'
  },
  hint: { color: paper.inkMuted },
  ink: { ...StyleSheet.absoluteFill, pointerEvents: 'none' }
}));
