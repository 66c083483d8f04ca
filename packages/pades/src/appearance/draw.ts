import type { PageSize } from '@esign/domain';
import type { Appearance } from '../types';
import { Drawing } from './drawing';
import { loadFont } from './font';
import { drawPerson } from './person';
import { qrDrawing } from './qr';
import { drawStamp } from './stamp';
import { shownTime } from './time';

export type VisibleAppearance = Exclude<Appearance, { kind: 'hidden' }>;

export async function drawAppearance(
  appearance: VisibleAppearance,
  time: Date,
  size: PageSize
): Promise<Drawing> {
  if (appearance.kind === 'qr') return qrDrawing(appearance.url, size);
  const drawing = new Drawing(size.width, size.height);
  const font = await loadFont();
  const shown = shownTime(time, appearance.timeZone);
  if (appearance.kind === 'person') drawPerson(drawing, font, appearance.name, shown);
  else drawStamp(drawing, font, appearance.serial, shown);
  return drawing;
}

/** A process's first box costs a quarter of a second. This pays that before a signer is waiting. */
export async function loadLettering(): Promise<void> {
  const box = { page: 1, x: 0, y: 0, w: 1, h: 1 };
  const sample = { kind: 'person', name: 'Siti Rahayu', timeZone: 'Asia/Jakarta', box } as const;
  await drawAppearance(sample, new Date(), { width: 180, height: 60 });
}
