import { crosses, distanceBetween, grown, heightOf, union, type Rect } from '../rect';
import type { Sheet } from '../space/sheet';
import { isPlaceholder, isStampValue, type Phrase } from './phrases';
import { STAMP } from './vocabulary';

/** How far from the word its frame may be, in points. */
const FRAME_REACH = 50;

/** Where a document says "Meterai", with the value and the frame that go with the word. */
export interface StampPlace {
  page: number;
  rect: Rect;
}

/** The word by itself. In a sentence, or left over at the end of one, it marks no place. */
export function stampPlacesOn(sheet: Sheet, phrases: Phrase[]): StampPlace[] {
  return phrases
    .filter(
      each => isPlaceholder(each) && STAMP.test(each.folded) && !/^\p{Ll}.*\.$/u.test(each.text)
    )
    .map(word => {
      const label = phrases.filter(
        each =>
          each === word ||
          (distanceBetween(each, word) < heightOf(word) &&
            (isStampValue(each) || /^(tempel|elektronik)$/.test(each.folded)))
      );
      const rect = grown(label.reduce<Rect>(union, word), 2);
      const frame = frameAround(rect, sheet);
      const isOwnFrame =
        frame && phrases.every(each => label.includes(each) || !crosses(each, grown(frame, -5)));
      return { page: sheet.page, rect: isOwnFrame ? frame : rect };
    });
}

/** The first ink on each side, if there is some on all four. */
function frameAround(rect: Rect, sheet: Sheet): Rect | undefined {
  const ink = sheet.inkWithout([rect], 'grain');
  const frame = { ...rect };
  for (const [side, step] of [
    ['left', -1],
    ['top', -1],
    ['right', 1],
    ['bottom', 1]
  ] as const) {
    while (ink.isBlank({ ...rect, [side]: frame[side] })) {
      frame[side] += step;
      if (Math.abs(frame[side] - rect[side]) > FRAME_REACH) return undefined;
    }
  }
  return grown(frame, 4);
}
