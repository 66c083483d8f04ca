import { isRegular } from './bytes';
import { PdfReal, PdfRef, PdfString } from './objects';
import type { PdfDict, PdfValue } from './objects';

type WriteRef = (ref: PdfRef) => string;

const refAsItIs: WriteRef = ref => `${ref.id} ${ref.generation} R`;

/** PDF has no exponents, and no use for more than five decimals. */
export const decimal = (number: number) => String(Math.round(number * 1e5) / 1e5);

export const decimals = (...numbers: number[]) => numbers.map(decimal).join(' ');

/** Gives one character for each byte. A stream's data is left to the caller. */
export function serialize(value: PdfValue, writeRef = refAsItIs): string {
  if (typeof value === 'string') return serializeName(value);
  if (typeof value === 'number') return Number.isInteger(value) ? String(value) : decimal(value);
  if (value === null || typeof value === 'boolean') return String(value);
  if (value instanceof PdfRef) return writeRef(value);
  if (value instanceof PdfReal || value instanceof PdfString) return value.spelling;
  if (Array.isArray(value)) return `[${value.map(item => serialize(item, writeRef)).join(' ')}]`;
  if (value instanceof Map) return `<<${serializeEntries(value, writeRef)}>>`;
  return `<<${serializeEntries(value.dict, writeRef, 'Length')}/Length ${value.data.length}>>`;
}

export function serializeEntries(dict: PdfDict, writeRef = refAsItIs, except?: string): string {
  let text = '';
  dict.forEach((value, key) => {
    if (key !== except) text += `${serializeName(key)} ${serialize(value, writeRef)}`;
  });
  return text;
}

const isPlainInName = (code: number) =>
  code > 0x20 && code < 0x7f && code !== 0x23 && isRegular(code);

function serializeName(name: string): string {
  for (let at = 0; at < name.length; at++) {
    if (!isPlainInName(name.charCodeAt(at))) return `/${name.replace(/./gs, escapeInName)}`;
  }
  return `/${name}`;
}

function escapeInName(character: string): string {
  const code = character.charCodeAt(0);
  return isPlainInName(code) ? character : `#${code.toString(16).padStart(2, '0')}`;
}
