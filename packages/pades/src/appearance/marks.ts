import { liesOnPage } from '@esign/domain';
import type { Box, PageSize } from '@esign/domain';
import type { Font } from 'fontkit';
import type { Appearance } from '../types';
import { Drawing } from './drawing';
import { loadFont } from './font';
import { drawHandwritten } from './handwritten';
import { drawInitials } from './initials';
import { drawPerson } from './person';
import { qrDrawing } from './qr';
import { drawStamp } from './stamp';
import { shownTime } from './time';

type Draw = (size: PageSize) => Drawing | Promise<Drawing>;

export const MARK_NAMES = ['Signature', 'Initials', 'Stamp', 'Seal', 'Timestamp'] as const;

/** One signature field: how its name begins and, unless it is hidden, what it shows where. */
export interface Mark {
  name: (typeof MARK_NAMES)[number];
  face?: { box: Box; draw: Draw };
}

/**
 * PDF 2.0 allows a signature field one widget, so each box is a field of its own. A person's main
 * box comes last, so that its signature covers their others.
 */
export function marksOf(appearance: Appearance, time: Date): Mark[] {
  if (appearance.kind === 'hidden') return [{ name: 'Signature' }];
  if (appearance.kind === 'seal') return [{ name: 'Seal' }];
  if (appearance.kind === 'qr') {
    return [visible('Seal', appearance.box, size => qrDrawing(appearance.url, size))];
  }

  const shown = shownTime(time, appearance.timeZone);
  if (appearance.kind === 'stamp') {
    const stamp = lettered((drawing, font) => drawStamp(drawing, font, appearance.serial, shown));
    return [visible('Stamp', appearance.box, stamp)];
  }

  const { name, moreBoxes = [], initials = [], drawn } = appearance;
  const paraf = lettered((drawing, font) => drawInitials(drawing, font, name, drawn?.initials));
  const signature = lettered((drawing, font) => {
    if (drawn?.signature) drawHandwritten(drawing, font, drawn.signature, name, shown);
    else drawPerson(drawing, font, name, shown);
  });
  return [
    ...initials.map(box => visible('Initials', box, paraf)),
    ...[...moreBoxes, appearance.box].map(box => visible('Signature', box, signature))
  ];
}

function visible(name: Mark['name'], box: Box, draw: Draw): Mark {
  if (!(box.w > 0 && box.h > 0 && liesOnPage(box))) {
    throw new RangeError(`The box ${JSON.stringify(box)} does not lie on its page`);
  }
  return { name, face: { box, draw } };
}

function lettered(paint: (drawing: Drawing, font: Font) => void): Draw {
  return async ({ width, height }) => {
    const drawing = new Drawing(width, height);
    paint(drawing, await loadFont());
    return drawing;
  };
}
