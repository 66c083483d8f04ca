import type { PageSize } from '@esign/domain';
import { numberOf } from '../../syntax/objects';
import { decimals } from '../../syntax/serialize';
import type { Typeface } from './typeface';
import type { Widget } from './widget';

const PADDING = 2;
/** Sizes in points, for a field that leaves its size to the viewer by giving 0. */
const AUTO_SIZE = { lines: 12, least: 4 };
const SHRINKING = 0.95;
// In parts of the size.
const LINE_HEIGHT = 1.15;
const BASELINE_DROP = 0.9;
const CHOSEN_OPTION = '0.6 0.75 0.85 rg';

/** Operators that set a widget's words inside its face, smaller than `size` if they would be cut. */
export function setText(widget: Widget, typeface: Typeface, size: number, face: PageSize): string {
  const room = face.width - 2 * PADDING;
  const alignment = (numberOf(widget.get('Q')) ?? 0) / 2;
  const put = (text: string, x: number, top: number) =>
    `q ${decimals(size, 0, 0, size, x, top - BASELINE_DROP * size)} cm ${typeface.show(text)} Q\n`;
  const putLine = (line: string, top: number) =>
    put(line, PADDING + alignment * (room - typeface.widthOf(line) * size), top);
  const middle = () => (face.height + LINE_HEIGHT * size) / 2;
  const topOf = (row: number) =>
    Math.max(face.height - PADDING, middle()) - row * LINE_HEIGHT * size;

  if (widget.kind === 'list') {
    size ||= AUTO_SIZE.lines;
    const rows = widget.options
      .slice(numberOf(widget.get('TI')))
      .map(({ label, isChosen }, row) => {
        const band = decimals(1, topOf(row + 1), face.width - 2, LINE_HEIGHT * size);
        return (isChosen ? `q ${CHOSEN_OPTION} ${band} re f Q\n` : '') + putLine(label, topOf(row));
      });
    return rows.join('');
  }

  const { text } = widget;
  if (widget.is('multiline')) {
    const lines = () => text.split('\n').flatMap(line => wrap(line, typeface, room / size));
    const overflows = (rows: number) => rows > 1 && topOf(rows) < 0;
    size ||= AUTO_SIZE.lines;
    while (size > AUTO_SIZE.least && overflows(lines().length)) size *= SHRINKING;
    return lines()
      .map((line, row) => putLine(line, topOf(row)))
      .join('');
  }

  const line = text.replace(/\n/g, ' ');
  size ||= Math.max((face.height - PADDING) / LINE_HEIGHT, AUTO_SIZE.least);
  size = Math.min(size, Math.max(room / typeface.widthOf(line), AUTO_SIZE.least));
  const cells = widget.is('comb') && numberOf(widget.get('MaxLen'));
  if (!cells) return putLine(line, middle());
  const putInCell = (character: string, cell: number) =>
    put(
      character,
      ((cell + 0.5) * face.width) / cells - (typeface.widthOf(character) * size) / 2,
      middle()
    );
  return [...line].map(putInCell).join('');
}

/** Breaks between words, and inside one that is longer than a line. */
function wrap(paragraph: string, { widthOf }: Typeface, room: number): string[] {
  const pieces = paragraph
    .split(/(?<= )/)
    .flatMap(word => (widthOf(word.trimEnd()) > room ? [...word] : word));
  const lines: string[] = [];
  let line = '';
  for (const piece of pieces) {
    if (line && widthOf((line + piece).trimEnd()) > room) {
      lines.push(line.trimEnd());
      line = '';
    }
    line += piece;
  }
  return [...lines, line];
}
