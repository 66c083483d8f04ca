import { PdfReal, PdfRef, PdfStream, PdfString } from './objects';
import type { PdfDict, PdfValue } from './objects';

const NEEDS_ESCAPE = /[^!-~]|[#%()/<>[\]{}]/g;

type WriteRef = (ref: PdfRef) => string;

const refAsItIs: WriteRef = ref => `${ref.id} ${ref.generation} R`;

/** PDF has no exponents, and no use for more than five decimals. */
export const decimal = (number: number) => String(Math.round(number * 1e5) / 1e5);

export const decimals = (...numbers: number[]) => numbers.map(decimal).join(' ');

/** Any Unicode text, in a form where no character can be taken for syntax. */
export const textString = (text: string) =>
  new PdfString(`<feff${Buffer.from(text, 'utf16le').swap16().toString('hex')}>`);

/** Gives one character for each byte. A stream's data is left to the caller. */
export function serialize(value: PdfValue, writeRef = refAsItIs): string {
  if (typeof value === 'string') return `/${value.replace(NEEDS_ESCAPE, escapeInName)}`;
  if (typeof value === 'number') return Number.isInteger(value) ? String(value) : decimal(value);
  if (value === null || typeof value === 'boolean') return String(value);
  if (value instanceof PdfRef) return writeRef(value);
  if (value instanceof PdfReal || value instanceof PdfString) return value.spelling;
  if (Array.isArray(value)) return `[${value.map(item => serialize(item, writeRef)).join(' ')}]`;
  const dict =
    value instanceof PdfStream ? new Map(value.dict).set('Length', value.data.length) : value;
  return `<<${serializeEntries(dict, writeRef)}>>`;
}

export function serializeEntries(dict: PdfDict, writeRef = refAsItIs): string {
  let text = '';
  for (const [key, value] of dict) text += `${serialize(key)} ${serialize(value, writeRef)}`;
  return text;
}

function escapeInName(character: string): string {
  return `#${character.charCodeAt(0).toString(16).padStart(2, '0')}`;
}
