import { Dimensions } from 'react-native';

const { width, height } = Dimensions.get('window');
const onTablet = Math.min(width, height) >= 600;
const roomy = (points: number) => (onTablet ? Math.round(points * 1.25) : points);
const legible = (points: number) => (onTablet ? Math.round(points * 1.15) : points);

export const gap = {
  xxs: roomy(2),
  xs: roomy(4),
  sm: roomy(8),
  md: roomy(12),
  lg: roomy(16),
  xl: roomy(24),
  xxl: roomy(32)
};

export const corner = { small: 8, control: 14, card: 20, sheet: 32, round: 999 };

export const size = {
  /** The smallest thing that can be tapped. */
  target: 48,
  row: roomy(56),
  glyph: legible(22),
  /** Content never grows wider than this, so lines stay readable on tablets. */
  column: 720
};

const typeface = {
  medium: 'Montserrat_500Medium',
  semibold: 'Montserrat_600SemiBold',
  bold: 'Montserrat_700Bold'
};

const letters = (fontFamily: string, points: number, leading: number) => ({
  fontFamily,
  fontSize: legible(points),
  lineHeight: legible(leading)
});

export const lettering = {
  display: letters(typeface.bold, 32, 38),
  headline: letters(typeface.bold, 22, 28),
  heading: letters(typeface.semibold, 17, 23),
  strong: letters(typeface.semibold, 15, 21),
  body: letters(typeface.medium, 15, 21),
  /** 16 points, below which a phone's browser zooms in on a focused field. */
  entry: letters(typeface.medium, 16, 22),
  label: letters(typeface.semibold, 13, 18),
  caption: letters(typeface.medium, 13, 18),
  micro: letters(typeface.semibold, 12, 16)
};

export type Lettering = keyof typeof lettering;
export type Tone = 'neutral' | 'info' | 'good' | 'caution' | 'bad';

const day = {
  ground: '#F2F2F7',
  card: '#FFFFFF',
  /** Sheets and the drawer, which must stand out from the ground in the dark too. */
  raised: '#F2F2F7',
  fill: '#E6E7EE',
  hairline: '#DCDDE4',
  outline: '#85899A',
  ink: '#111827',
  inkMuted: '#596071',
  /** The blue for text and icons. */
  accent: '#0A5BA8',
  /** The blue behind `onSolid` text. */
  solid: '#0A5BA8',
  solidDeep: '#08498A',
  solidBad: '#B3261E',
  onSolid: '#FFFFFF',
  onSolidMuted: '#E3EEFA',
  frost: 'rgba(255, 255, 255, 0.82)',
  scrim: 'rgba(8, 12, 22, 0.5)',
  lift: '0 2px 10px rgba(17, 24, 39, 0.08)',
  /** The tutorial's spotlight, in a colour that no control has. */
  beam: '#C26F00',
  beamGlow: 'rgba(255, 176, 32, 0.65)',
  /** Each `ink` reads on its `wash`, on a card and on the ground. */
  tones: {
    neutral: { ink: '#4B5263', wash: '#E9EAF0' },
    info: { ink: '#0A5BA8', wash: '#E0EDFA' },
    good: { ink: '#0B6B42', wash: '#DDF4E7' },
    caution: { ink: '#845000', wash: '#FDF0D3' },
    bad: { ink: '#B3261E', wash: '#FCE6E4' }
  } satisfies Record<Tone, { ink: string; wash: string }>
};

export type Palette = typeof day;

const night: Palette = {
  ground: '#000000',
  card: '#1C1C1E',
  raised: '#101012',
  fill: '#2E2E32',
  hairline: '#38383C',
  outline: '#7C7F8A',
  ink: '#F7F8FA',
  inkMuted: '#A6ABB8',
  accent: '#74B4F7',
  solid: '#1767BD',
  solidDeep: '#11529A',
  solidBad: '#C0332B',
  onSolid: '#FFFFFF',
  onSolidMuted: '#E9F2FC',
  frost: 'rgba(44, 44, 48, 0.82)',
  scrim: 'rgba(0, 0, 0, 0.66)',
  lift: '0 2px 10px rgba(0, 0, 0, 0.5)',
  beam: '#F5C462',
  beamGlow: 'rgba(245, 180, 60, 0.5)',
  tones: {
    neutral: { ink: '#C3C7D1', wash: '#2E2E32' },
    info: { ink: '#8CC2FA', wash: '#122C49' },
    good: { ink: '#6ED9A3', wash: '#10321F' },
    caution: { ink: '#F5C462', wash: '#3A2B0B' },
    bad: { ink: '#FF9A91', wash: '#431815' }
  }
};

export const palettes = { light: day, dark: night };
export type Scheme = keyof typeof palettes;

/** A PDF page is white in both schemes, and so is whatever is drawn on one. */
export const paper = {
  sheet: '#FFFFFF',
  veil: '#FFFFFFE0',
  ink: '#111827',
  inkMuted: '#596071',
  rule: '#DCDDE4',
  /** A drawn signature's ink. */
  pen: '#08498A',
  stamp: '#9A3412',
  /** A proofreader's red pen. */
  correction: '#D92D20',
  /** Laid over what differs from the document that was read. */
  highlighter: '#FFD60A4D',
  /** Laid over that document's own line, to set it back. */
  tracing: '#8A90A22E',
  /** Laid over lines that were added or removed. */
  correctionWash: '#D92D201A',
  stampWash: '#9A34121F',
  qr: '#374151',
  qrWash: '#3741511F'
};

/** Each carries white text and reads on white paper. */
const signerInks = [
  '#0A5BA8',
  '#7B2FBE',
  '#0B6B42',
  '#B4235F',
  '#0B6A78',
  '#845000',
  '#4338CA',
  '#566410'
] as const;

/** The colour of the nth signer's box: `ink` for its border and name, `wash` to tint the page. */
export function signerColour(position: number) {
  const ink = signerInks[position % signerInks.length] ?? signerInks[0];
  return { ink, wash: `${ink}1F` };
}
