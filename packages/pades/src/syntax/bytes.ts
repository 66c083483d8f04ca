const WHITE_SPACE = 1;
const DELIMITER = 2;
const kinds = new Uint8Array(256);
for (const character of '\0\t\n\f\r ') kinds[character.charCodeAt(0)] = WHITE_SPACE;
for (const character of '()<>[]{}/%') kinds[character.charCodeAt(0)] = DELIMITER;

export const isWhiteSpace = (byte: number | undefined) =>
  byte !== undefined && kinds[byte] === WHITE_SPACE;

/** Whether the byte can be part of a name, a number or a keyword. */
export const isRegular = (byte: number | undefined): byte is number =>
  byte !== undefined && kinds[byte] === 0;

export const isDigit = (byte: number | undefined): byte is number =>
  byte !== undefined && byte >= 0x30 && byte <= 0x39;

/** One character to a byte. The phone's TextDecoder knows only UTF-8. */
export function latin1(bytes: Uint8Array, start = 0, end = bytes.length): string {
  let text = '';
  for (let at = start; at < end; at++) text += String.fromCharCode(bytes[at] ?? 0);
  return text;
}

export function hasWordAt(bytes: Uint8Array, word: string, position: number): boolean {
  for (let index = 0; index < word.length; index++) {
    if (bytes[position + index] !== word.charCodeAt(index)) return false;
  }
  return true;
}

export function indexOfWord(bytes: Uint8Array, word: string, from = 0): number {
  const first = word.charCodeAt(0);
  let at = bytes.indexOf(first, from);
  while (at >= 0 && !hasWordAt(bytes, word, at)) at = bytes.indexOf(first, at + 1);
  return at;
}

export function lastIndexOfWord(bytes: Uint8Array, word: string): number {
  const first = word.charCodeAt(0);
  let at = bytes.lastIndexOf(first);
  while (at >= 0 && !hasWordAt(bytes, word, at)) {
    at = at === 0 ? -1 : bytes.lastIndexOf(first, at - 1);
  }
  return at;
}

export function concatBytes(parts: Uint8Array[]): Uint8Array {
  const whole = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let at = 0;
  for (const part of parts) {
    whole.set(part, at);
    at += part.length;
  }
  return whole;
}
