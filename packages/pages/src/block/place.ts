import type { Rect } from '../rect';

// In points.
export const GAP = { least: 18, tight: 24, roomy: 34, most: 180 };
export const SIGNING_WIDTH = 190;
export const BETWEEN_BOXES = 10;
export const TALLEST_ROW = 70;

/** One sign is common anywhere: a heading has a gap above it too. */
export const SIGNS_NEEDED = 2;
export const SIGNS_OF_A_LABEL = 3;

/** Where the bearer of a printed name would sign. */
export interface Place {
  /** The signature goes inside this, as near as it can to the middle of `anchor`'s top edge. */
  room: Rect;
  anchor: Rect;
  /** How many signs of a signature block are around it. */
  signs: number;
}

export const isSure = ({ signs }: Place) => signs >= SIGNS_NEEDED;
