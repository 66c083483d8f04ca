import { z } from 'zod';
import { problem } from './errors/field-problems';
import type { Language } from './language';

/** The grids that a signature and initials are drawn on, from the top left, and the pen's width there. */
export const PADS = {
  signature: { width: 1000, height: 500, pen: 9, mostPoints: 2000 },
  initials: { width: 500, height: 400, pen: 9, mostPoints: 600 }
} as const;

/** A pad keeps a point once the finger has moved this far. */
export const PAD_STEP = 5;

export type PadName = keyof typeof PADS;

/** Strokes, each a list of [x, y]. A stroke of one point is a dot. */
export type Drawing = [x: number, y: number][][];

function drawingOn({ width, height, mostPoints }: (typeof PADS)[PadName]) {
  const point = z.tuple([z.int().min(0).max(width), z.int().min(0).max(height)]);
  return z
    .array(z.array(point).min(1))
    .min(1, problem('required'))
    .refine(strokes => strokes.flat().length <= mostPoints, { ...problem('too_long'), abort: true })
    .refine(isMoreThanADot, problem('required'));
}

/** PUT /me/drawn-signature */
export const drawnSignatureSchema = z.object({
  signature: drawingOn(PADS.signature),
  initials: drawingOn(PADS.initials).nullable().default(null)
});
export type DrawnSignature = z.infer<typeof drawnSignatureSchema>;

/** GET /me/drawn-signature */
export const ownDrawnSignatureSchema = z.object({ drawn: drawnSignatureSchema.nullable() });

/** The box around the middle of the ink. Half the pen's width lies outside it. */
export function drawingBounds(drawing: Drawing) {
  const points = drawing.flat();
  const [xs, ys] = [points.map(([x]) => x), points.map(([, y]) => y)];
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}

/** A stray touch, blown up to fill a signature box, would be a blot. */
export function isMoreThanADot(drawing: Drawing): boolean {
  const { width, height } = drawingBounds(drawing);
  return Math.max(width, height) >= 40;
}

/**
 * SVG path data, of M, L and Q alone, to be stroked with round caps and joins. It curves through the
 * midpoints of the sampled points, so that a quick stroke has no corners.
 */
export function drawingPath(drawing: Drawing): string {
  const strokes = drawing.map(stroke =>
    stroke.map(([x, y], index) => {
      const next = stroke[index + 1];
      const start = index === 0 ? `M${x} ${y}` : '';
      return start + (next ? `Q${x} ${y} ${(x + next[0]) / 2} ${(y + next[1]) / 2}` : `L${x} ${y}`);
    })
  );
  return strokes.flat().join('');
}

const en = {
  title: 'Drawn signature',
  intro:
    'Draw with your finger. It appears in your box on what you sign from now on, above your name and the time.',
  pads: { signature: 'Signature', initials: 'Initials (optional)' },
  here: 'Draw here',
  clear: 'Clear',
  full: 'The pad is full. Clear it to start again.',
  tooSmall: 'Draw it a little larger.',
  save: 'Save signature',
  saved: 'Your signature is saved.',
  erase: 'Use my typed name instead',
  erased: 'Your boxes will show your name in type.'
};

/** The app's pad and the portal's say the same. */
export const DRAWING_WORDS: Record<Language, typeof en> = {
  en,
  id: {
    title: 'Gambar tanda tangan',
    intro:
      'Gambar dengan jari. Mulai sekarang, gambar ini tampil di kotak Anda pada dokumen yang Anda tanda tangani, di atas nama dan waktu.',
    pads: { signature: 'Tanda tangan', initials: 'Paraf (opsional)' },
    here: 'Gambar di sini',
    clear: 'Ulangi',
    full: 'Bidang gambar sudah penuh. Ulangi dari awal.',
    tooSmall: 'Gambar sedikit lebih besar.',
    save: 'Simpan tanda tangan',
    saved: 'Tanda tangan Anda tersimpan.',
    erase: 'Pakai nama ketikan saja',
    erased: 'Kotak Anda akan menampilkan nama dalam ketikan.'
  }
};
