import type { Matrix, Rect, Rotation } from '../../geometry';
import { readRect } from '../../reading/pages';
import type { PdfStream } from '../../syntax/objects';
import type { Widget } from './widget';

const STAYS_UPRIGHT = 16;

/**
 * How viewers put an appearance in its place (ISO 32000, 12.5.5): its box, once turned by its own
 * matrix, is stretched over the rectangle. Gives nothing for a face with no area.
 */
export function fitFace(
  { file, dict }: Widget,
  face: PdfStream,
  [left, bottom, right, top]: Rect,
  pageRotation: Rotation
): Matrix | undefined {
  const box = readRect(file, face.dict.get('BBox'));
  if (!box) return undefined;
  const own = file.array(face.dict.get('Matrix')).map(item => file.number(item));
  const [a = 1, b = 0, c = 0, d = 1, e = 0, f = 0] = own;
  const span = (ofX: number, ofY: number, shift: number) => {
    const corners = [box[0], box[2]].flatMap(x =>
      [box[1], box[3]].map(y => ofX * x + ofY * y + shift)
    );
    return { from: Math.min(...corners), to: Math.max(...corners) };
  };
  const [across, up] = [span(a, c, e), span(b, d, f)];
  const scaleX = (right - left) / (across.to - across.from);
  const scaleY = (top - bottom) / (up.to - up.from);

  // One that stays upright on a turned page swings around its top left corner.
  const degrees = (file.number(dict.get('F')) ?? 0) & STAYS_UPRIGHT ? pageRotation : 0;
  const [cos, sin] = [Math.cos((degrees * Math.PI) / 180), Math.sin((degrees * Math.PI) / 180)];
  const [x, y] = [-across.from * scaleX, -up.to * scaleY];
  const matrix: Matrix = [
    scaleX * cos,
    scaleX * sin,
    -scaleY * sin,
    scaleY * cos,
    left + x * cos - y * sin,
    top + x * sin + y * cos
  ];
  return matrix.every(Number.isFinite) ? matrix : undefined;
}
