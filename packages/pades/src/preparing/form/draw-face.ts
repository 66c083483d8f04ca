import type { PageSize } from '@esign/domain';
import type { Rect } from '../../geometry';
import { dictOf, numberOf, PdfStream } from '../../syntax/objects';
import { decimals } from '../../syntax/serialize';
import { setText } from './set-text';
import type { Widget } from './widget';

const FONT_AND_SIZE = /\/(\S+)\s+([\d.]+)\s+Tf/;
const FILL_COLOUR = /(?<![\d.])(?:[\d.]+\s+g|(?:[\d.]+\s+){3}rg|(?:[\d.]+\s+){4}k)\b/;
const FILL_OPERATORS: Partial<Record<number, string>> = { 1: 'g', 3: 'rg', 4: 'k' };
/** Fits a square of one point around the origin. */
const TICK = '-.36 0 m -.26 .1 l -.1 -.08 l .28 .34 l .38 .24 l -.1 -.3 l';

/** Draws a widget from its value and its looks, unless no font has the value's letters. */
export async function drawFace(widget: Widget, rect: Rect): Promise<PdfStream | undefined> {
  const angle = ((numberOf(widget.look('R')) ?? 0) * Math.PI) / 180;
  const [cos, sin] = [Math.round(Math.cos(angle)), Math.round(Math.sin(angle))];
  const [across, up] = [rect[2] - rect[0], rect[3] - rect[1]];
  const face = sin === 0 ? { width: across, height: up } : { width: up, height: across };
  const dict = dictOf({
    Subtype: 'Form',
    BBox: [0, 0, face.width, face.height],
    Matrix: [cos, sin, -sin, cos, 0, 0],
    Resources: new Map()
  });

  const style = widget.textOf(widget.get('DA'));
  let content = `q\n${frame(widget, face)}Q ${FILL_COLOUR.exec(style)?.[0] ?? ''}\n`;
  if (widget.kind === 'toggle' && widget.state !== 'Off') content += mark(widget, face);
  if (widget.text.trim()) {
    const { file } = widget;
    const [, fontName = '', size] = FONT_AND_SIZE.exec(style) ?? [];
    const font = file.dict(file.dict(widget.get('DR'))?.get('Font'))?.get(fontName);
    // Few uploads have a value to draw, and the fonts' measures take a while to load.
    const { typefaceFor } = await import('./typeface');
    const typeface = await typefaceFor(file, font, widget.text);
    if (!typeface) return undefined;
    dict.set('Resources', typeface.resources);
    content += setText(widget, typeface, Number(size) || 0, face);
  }
  return new PdfStream(dict, Buffer.from(content, 'latin1'));
}

/** The background and the border. */
function frame(widget: Widget, face: PageSize): string {
  const { file } = widget;
  const colour = (key: string) => {
    const parts = file.array(widget.look(key)).map(part => file.number(part) ?? 0);
    const operator = FILL_OPERATORS[parts.length];
    return operator && `${decimals(...parts)} ${operator}`;
  };
  const border = file.dict(widget.dict.get('BS'));
  const thickness = file.number(border?.get('W') ?? file.array(widget.dict.get('Border'))[2]) ?? 1;
  const inset = thickness / 2;
  const outline = widget.is('radio')
    ? circle(face, Math.min(face.width, face.height) / 2 - inset)
    : `${decimals(inset, inset, face.width - thickness, face.height - thickness)} re`;
  const underline = `${decimals(0, inset)} m ${decimals(face.width, inset)} l`;
  const line = border?.get('S') === 'U' ? underline : outline;
  const dashes = border?.get('S') === 'D' ? '[3] 0 d' : '';

  const [fill, stroke] = [colour('BG'), thickness > 0 && colour('BC')?.toUpperCase()];
  return (
    (fill ? `${fill} ${outline} f\n` : '') +
    (stroke ? `${stroke} ${decimals(thickness)} w ${dashes} ${line} S\n` : '')
  );
}

function mark(widget: Widget, face: PageSize): string {
  const side = Math.min(face.width, face.height);
  return widget.is('radio')
    ? `${circle(face, side / 4)} f\n`
    : `${decimals(side, 0, 0, side, face.width / 2, face.height / 2)} cm ${TICK} f\n`;
}

/** In the middle of the face, as four curves. */
function circle({ width, height }: PageSize, radius: number): string {
  const handle = 0.5523;
  const at = (x: number, y: number) => decimals(width / 2 + x * radius, height / 2 + y * radius);
  const quarter = (x: number, y: number) =>
    `${at(x - handle * y, y + handle * x)} ${at(handle * x - y, handle * y + x)} ${at(-y, x)} c`;
  return `${at(1, 0)} m ${quarter(1, 0)} ${quarter(0, 1)} ${quarter(-1, 0)} ${quarter(0, -1)}`;
}
