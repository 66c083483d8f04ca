import { dictOf } from '../syntax/objects';

export const Colour = {
  ink: '0.07 0.09 0.15',
  muted: '0.33 0.36 0.43',
  brand: '0.04 0.24 0.57',
  pen: '0.05 0.14 0.42',
  black: '0 0 0',
  paper: '1 1 1'
} as const;
export type Colour = (typeof Colour)[keyof typeof Colour];

/** Close to sRGB. PDF/A allows a device's colours, grey too, only under a matching output intent. */
const CALIBRATED_RGB = [
  'CalRGB',
  dictOf({
    WhitePoint: [0.9505, 1, 1.089],
    Gamma: [2.2, 2.2, 2.2],
    Matrix: [0.4124, 0.2126, 0.0193, 0.3576, 0.7152, 0.1192, 0.1805, 0.0722, 0.9505]
  })
];

export const COLOUR_RESOURCES = { ColorSpace: dictOf({ RGB0: CALIBRATED_RGB }) };
export const USE_COLOURS = '/RGB0 cs /RGB0 CS\n';
