import { createHash } from 'node:crypto';
import type { Raster } from '../pdfium/pdf';
import type { Rect } from '../rect';

/** A pixel's four bytes as one signed number. */
export const WHITE = -1;
/** In pixels: taller than the stem of a letter, and no taller than the side of a table's cell. */
const SHORTEST_UPRIGHT = 24;
/** The share of the page's height from which an upright belongs to a frame or a tint. */
export const PAGE_LONG = 0.7;
const NARROWEST_SPACE = 4;

/** Rows of pixels that belong together: a line of text, a row of a table, a picture. */
export interface Band extends Rect {
  /** Of all its pixels, with each stretch of padding taken as one row. */
  hash: string;
  /** The height of each stretch of padding. */
  paddings: number[];
  /** Its runs of ink from left to right, which in text are words. */
  pieces: { left: number; right: number; hash: number }[];
}

/**
 * Equal rows in succession. `paper` holds nothing, or only what runs down the whole page.
 * `padding` holds only uprights, such as a table's borders. All else is `ink`.
 */
interface Stretch {
  top: number;
  bottom: number;
  kind: 'paper' | 'padding' | 'ink';
}

/** Cuts a page so that every pixel of it is in some band's hash, or equals the one above it. */
export function cutIntoBands(raster: Raster): Band[] {
  const grid = new Grid(raster);
  const bands: Band[] = [];
  let open: Stretch[] = [];
  const close = () => {
    if (open.length > 0) bands.push(bandOf(grid, open));
    open = [];
  };
  for (const stretch of stretchesOf(grid)) {
    if (stretch.kind === 'ink' && open.at(-1)?.kind === 'padding') close();
    if (stretch.kind !== 'paper') open.push(stretch);
    else {
      if (!grid.isWhite(stretch.top)) open.push({ ...stretch, bottom: stretch.top + 1 });
      close();
    }
  }
  close();
  return bands;
}

/** Text and borders fall on whole pixels each by itself, so padding may differ by one. */
export const lookTheSame = (one: Band, other: Band): boolean =>
  one.hash === other.hash &&
  one.paddings.every((height, index) => Math.abs(height - other.paddings[index]!) <= 1);

class Grid {
  readonly width: number;
  readonly height: number;
  readonly colours: Int32Array;
  readonly white: Int32Array;
  private readonly bytes: Buffer;

  constructor({ width, height, pixels }: Raster) {
    [this.width, this.height] = [width, height];
    this.colours = new Int32Array(pixels.buffer, pixels.byteOffset, width * height);
    this.bytes = Buffer.from(pixels.buffer, pixels.byteOffset, pixels.length);
    this.white = new Int32Array(width).fill(WHITE);
  }

  row(y: number): Buffer {
    return this.bytes.subarray(4 * this.width * y, 4 * this.width * (y + 1));
  }

  isWhite(y: number): boolean {
    return this.coloursOf(y).every(colour => colour === WHITE);
  }

  coloursOf(y: number): Int32Array {
    return this.colours.subarray(this.width * y, this.width * (y + 1));
  }

  /** Whether each change of colour along a row is the side of an upright at least that long. */
  holdsOnlyUprights(y: number, length: number): boolean {
    const { colours, width } = this;
    for (let x = 0, before = WHITE; x < width; x++) {
      const colour = colours[y * width + x]!;
      if (colour === before) continue;
      const darker = lightOf(colour) <= lightOf(before) ? x : x - 1;
      if (this.uprightThrough(darker, y) < length) return false;
      before = colour;
    }
    return true;
  }

  private uprightThrough(x: number, y: number): number {
    const { colours, width, height } = this;
    const light = lightOf(colours[y * width + x]!);
    let [top, bottom] = [y, y + 1];
    while (top > 0 && lightOf(colours[(top - 1) * width + x]!) <= light) top--;
    while (bottom < height && lightOf(colours[bottom * width + x]!) <= light) bottom++;
    return bottom - top;
  }
}

const lightOf = (colour: number) => (colour & 255) + ((colour >> 8) & 255) + ((colour >> 16) & 255);

function stretchesOf(grid: Grid): Stretch[] {
  const kindOf = (y: number): Stretch['kind'] => {
    if (!grid.holdsOnlyUprights(y, SHORTEST_UPRIGHT)) return 'ink';
    return grid.holdsOnlyUprights(y, PAGE_LONG * grid.height) ? 'paper' : 'padding';
  };
  const stretches: Stretch[] = [];
  for (let y = 0; y < grid.height; y++) {
    const last = stretches.at(-1);
    if (last && grid.row(y).equals(grid.row(y - 1))) last.bottom++;
    else stretches.push({ top: y, bottom: y + 1, kind: kindOf(y) });
  }
  return stretches;
}

function bandOf(grid: Grid, stretches: Stretch[]): Band {
  const [top, bottom] = [stretches[0]!.top, stretches.at(-1)!.bottom];
  const { colours, width } = grid;
  const hash = createHash('sha256');
  let [left, right] = [width, 0];
  for (const { kind, top: y, bottom: end } of stretches) {
    for (let x = 0; x < left; x++) if (colours[y * width + x] !== WHITE) left = x;
    for (let x = width; x > right; x--) if (colours[y * width + x - 1] !== WHITE) right = x;
    hash.update(`${kind} ${width} ${kind === 'ink' ? end - y : 1};`).update(grid.row(y));
  }
  return {
    left,
    top,
    right,
    bottom,
    hash: hash.digest('base64'),
    paddings: stretches.filter(each => each.kind === 'padding').map(each => each.bottom - each.top),
    pieces: piecesOf(grid, stretches)
  };
}

function piecesOf(grid: Grid, stretches: Stretch[]): Band['pieces'] {
  const groundRow = stretches.findLast(each => each.kind !== 'ink')?.top;
  const ground = groundRow === undefined ? grid.white : grid.coloursOf(groundRow);
  const columns = new Int32Array(grid.width);
  for (const { top } of stretches.filter(each => each.kind === 'ink')) {
    const row = grid.coloursOf(top);
    for (let x = 0; x < row.length; x++) {
      if (row[x] !== ground[x]) columns[x] = mix(columns[x]!, row[x]!);
    }
  }
  const pieces: Band['pieces'] = [];
  columns.forEach((column, x) => {
    if (column === 0) return;
    const last = pieces.at(-1);
    if (!last || x - last.right >= NARROWEST_SPACE)
      pieces.push({ left: x, right: x + 1, hash: column });
    else [last.right, last.hash] = [x + 1, mix(last.hash, column)];
  });
  return pieces;
}

const mix = (hash: number, value: number) =>
  Math.imul(hash ^ value ^ (hash >>> 15), 0x9e3779b1) | 1;
