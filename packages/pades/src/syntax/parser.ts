import { indexOfWord, isDigit, isRegular, latin1 } from './bytes';
import { Byte, Lexer } from './lexer';
import { Malformed } from './malformed';
import { numberOf, PdfReal, PdfRef, PdfStream, PdfString } from './objects';
import type { PdfDict, PdfValue, Resolve } from './objects';

const MAX_NESTING = 200;
const SPACE = 0x20;
const NUMBER = /^[+-]?(\d+\.?\d*|\.\d+)$/;

/**
 * Reads objects as forgivingly as viewers do: what is neither a value nor a delimiter counts as
 * null, and `endobj` closes whatever was left open.
 */
export class Parser extends Lexer {
  value(depth = 0): PdfValue {
    if (depth > MAX_NESTING) throw new Malformed('Objects are nested too deeply');
    const byte = this.peek();
    if (byte === undefined) throw new Malformed('An object has no end');
    if (byte === Byte.slash) return this.name();
    if (isDigit(byte)) return this.numberOrRef();
    if (byte === Byte.openArray) return this.array(depth);
    if (byte === Byte.less && this.takes('<<')) return this.dict(depth);
    if (byte === Byte.less || byte === Byte.openString) return this.string();
    if (isRegular(byte)) return this.bareWord();
    this.position++;
    return null;
  }

  /** Reads what follows `12 0 obj`. A stream's length may itself be a reference. */
  objectBody(resolve: Resolve): PdfValue {
    const value = this.value();
    if (!(value instanceof Map) || !this.takes('stream')) return value;
    return new PdfStream(value, this.streamData(numberOf(resolve(value.get('Length')))));
  }

  private name(): string {
    this.position++;
    const name = this.word();
    if (!name.includes('#')) return name;
    return name.replace(/#([\da-f]{2})/gi, (_, hex: string) =>
      String.fromCharCode(parseInt(hex, 16))
    );
  }

  private string(): PdfString {
    const start = this.position;
    this.skipString();
    const spelling = latin1(this.bytes, start, this.position);
    // Viewers skip what means nothing in a string, such as a lone backslash. Validators stop at it.
    return new PdfString(
      spelling.startsWith('<')
        ? `<${spelling.replace(/[^\da-f]/gi, '')}>`
        : spelling.replace(/(\\[nrtbf()\\0-7\r\n])|\\/g, '$1')
    );
  }

  private numberOrRef(): PdfValue {
    const start = this.position;
    const number = this.unsigned() ?? 0;
    const end = this.position;
    if (isRegular(this.bytes[end]) || !Number.isSafeInteger(number)) {
      this.position = start;
      return this.bareWord();
    }
    const generation = this.unsigned();
    if (generation !== undefined && this.takes('R')) return new PdfRef(number, generation);
    this.position = end;
    return number;
  }

  private bareWord(): PdfValue {
    const [word = ''] = this.word().split('endobj', 1);
    if (word === 'true' || word === 'false') return word === 'true';
    if (NUMBER.test(word)) return new PdfReal(word);
    // Some producers write `1e-5` or `0.0-1`, which viewers read as far as they make sense.
    const number = parseFloat(word);
    return Math.abs(number) < 1e15 ? new PdfReal(number.toFixed(6)) : null;
  }

  private array(depth: number): PdfValue[] {
    const items: PdfValue[] = [];
    this.position++;
    while (!this.takes(']') && !this.sees('endobj')) items.push(this.value(depth + 1));
    return items;
  }

  private dict(depth: number): PdfDict {
    const dict: PdfDict = new Map();
    for (;;) {
      if (this.peek() === Byte.slash) {
        const key = this.name();
        dict.set(key, this.sees('>>') ? null : this.value(depth + 1));
      } else if (this.takes('>>') || this.sees('endobj') || this.sees('stream')) {
        return dict;
      } else {
        this.value(depth + 1);
      }
    }
  }

  private streamData(declaredLength: number | undefined): Uint8Array {
    const { bytes } = this;
    let start = this.position;
    while (bytes[start] === SPACE) start++;
    if (bytes[start] === Byte.carriageReturn) start++;
    if (bytes[start] === Byte.lineFeed) start++;

    if (declaredLength !== undefined && declaredLength >= 0) {
      this.position = start + declaredLength;
      if (this.takes('endstream') || this.sees('endobj')) {
        return bytes.subarray(start, start + declaredLength);
      }
    }
    let end = indexOfWord(bytes, 'endstream', start);
    if (end < 0) throw new Malformed('A stream has no end');
    this.position = end;
    if (bytes[end - 1] === Byte.lineFeed) end--;
    return bytes.subarray(start, end);
  }
}
