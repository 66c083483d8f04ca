import type { GestureResponderEvent, LayoutRectangle } from 'react-native';
import { raiseShield } from './tap-shield';

/** A finger does not come down twice on quite the same spot. */
const SLIP = 8;
/** 400 ms, counted in steps, so that a slow render with a tap queued behind it uses up only one. */
const STEPS = 8;
const STEP_MS = 50;

const justPressed = new Set<{ control: unknown; area: LayoutRectangle }>();

/**
 * Whether this press lands where a control has just been pressed, whatever stands there now. A
 * keyboard or a screen reader presses no place, so theirs counts only on the same control.
 */
export function isSecondTap(event?: GestureResponderEvent) {
  if (!event) return false;
  const { pageX, pageY } = event.nativeEvent;
  return [...justPressed].some(({ control, area: { x, y, width, height } }) =>
    pageX || pageY
      ? pageX >= x && pageX < x + width && pageY >= y && pageY < y + height
      : control === event.currentTarget
  );
}

/** Makes the place of the pressed control deaf for a moment. Everything around it stays live. */
export function noteFirstTap(event?: GestureResponderEvent) {
  if (!event) return;
  const { x, y, width, height } = event.currentTarget.getBoundingClientRect();
  const area = { x: x - SLIP, y: y - SLIP, width: width + 2 * SLIP, height: height + 2 * SLIP };
  const press = { control: event.currentTarget, area };
  justPressed.add(press);
  const lowerShield = raiseShield(area);

  function countDown(steps: number) {
    if (steps > 0) return void setTimeout(() => countDown(steps - 1), STEP_MS);
    justPressed.delete(press);
    lowerShield();
  }
  countDown(STEPS);
}
