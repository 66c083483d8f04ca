import { indexOfWord, isDigit, isRegular, latin1 } from './bytes';
import { Byte, Lexer } from './lexer';
import { Malformed } from './malformed';
import { numberOf, PdfReal, PdfRef, PdfStream, PdfString } from './objects';
import type { PdfDict, PdfValue, Resolve } from './objects';

const MAX_NESTING = 200;
const NUMBER = /^[+-]?(\d+\.?\d*|\.\d+)$/;
const PLAIN_NAME = /^[!-"$-~]*$/;

/** Syntax that viewers read past and validators stop at. */
export interface Flaw {
  cause: string;
  /** Ordinary producers write it, and not every validator minds. */
  minor?: boolean;
}

/**
 * Reads objects as forgivingly as viewers do: what is neither a value nor a delimiter counts as
 * null, and `endobj` closes whatever was left open.
 */
export class Parser extends Lexer {
  /** The worst that had to be forgiven so far. */
  flaw: Flaw | undefined;

  forgive(cause: string, minor = false): void {
    if (!this.flaw || this.flaw.minor) this.flaw = { cause, minor };
  }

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
    this.forgive('a stray delimiter');
    return null;
  }

  /** Reads what follows `12 0 obj`. A stream's length may itself be a reference. */
  objectBody(resolve: Resolve): PdfValue {
    const value = this.value();
    const isStream = value instanceof Map && this.takes('stream');
    const body = isStream
      ? new PdfStream(value, this.streamData(numberOf(resolve(value.get('Length')))))
      : value;
    if (!this.sees('endobj')) this.forgive('no endobj', true);
    return body;
  }

  private name(): string {
    this.position++;
    const name = this.word();
    if (PLAIN_NAME.test(name)) return name;
    if (/[^!-~]|#(?![\da-f]{2})/i.test(name)) this.forgive('an unescaped byte in a name', true);
    return name.replace(/#([\da-f]{2})/gi, (_, hex: string) =>
      String.fromCharCode(parseInt(hex, 16))
    );
  }

  private string(): PdfString {
    const start = this.position;
    this.skipString();
    const spelling = latin1(this.bytes, start, this.position);
    if (spelling.startsWith('<')) {
      if (/[^\da-f\0\t\n\f\r ]/i.test(spelling.slice(1, -1)))
        this.forgive('a bad hexadecimal string');
      return new PdfString(`<${spelling.replace(/[^\da-f]/gi, '')}>`);
    }
    return new PdfString(spelling.includes('\\') ? this.withSoundEscapes(spelling) : spelling);
  }

  /** Spells the same string without lone backslashes, or octal escapes that run into a digit. */
  private withSoundEscapes(spelling: string): string {
    const sound = spelling.replace(/\\(?:([0-7]{1,3})([89]?)|([nrtbf()\\\r\n]))?/g, soundEscape);
    if (sound !== spelling) this.forgive('an odd escape in a string', true);
    return sound;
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
    if (generation !== undefined && this.takes('R')) {
      if (this.bytes[end] === 0 || this.bytes[this.position - 2] === 0) {
        this.forgive('a zero byte in a reference', true);
      }
      if (number > 0) return new PdfRef(number, generation);
      this.forgive('a reference to object 0');
      return null;
    }
    this.position = end;
    return number;
  }

  private bareWord(): PdfValue {
    const whole = this.word();
    if (NUMBER.test(whole)) return new PdfReal(whole);
    const [word = ''] = whole.split('endobj', 1);
    if (word === 'true' || word === 'false') return word === 'true';
    if (word === 'null') return null;
    if (NUMBER.test(word)) return new PdfReal(word);
    this.forgive('a word that is no value');
    // Some producers write `1e-5` or `0.0-1`, which viewers read as far as they make sense.
    const number = parseFloat(word);
    return Math.abs(number) < 1e15 ? new PdfReal(number.toFixed(6)) : null;
  }

  private array(depth: number): PdfValue[] {
    const items: PdfValue[] = [];
    this.position++;
    while (!this.takes(']') && !this.endsEarlyAt('endobj')) items.push(this.value(depth + 1));
    return items;
  }

  private endsEarlyAt(word: string): boolean {
    const ends = this.sees(word);
    if (ends) this.forgive(`an early ${word}`);
    return ends;
  }

  private dict(depth: number): PdfDict {
    const dict: PdfDict = new Map();
    for (;;) {
      if (this.peek() === Byte.slash) {
        const key = this.name();
        dict.set(key, this.endsEarlyAt('>>') ? null : this.value(depth + 1));
      } else if (this.takes('>>') || this.endsEarlyAt('endobj') || this.endsEarlyAt('stream')) {
        return dict;
      } else {
        this.forgive('a key that is no name');
        this.value(depth + 1);
      }
    }
  }

  private streamData(declaredLength: number | undefined): Uint8Array {
    const { bytes } = this;
    let start = this.position;
    while (bytes[start] === Byte.space) start++;
    if (bytes[start] === Byte.carriageReturn) start++;
    if (bytes[start] === Byte.lineFeed) start++;

    if (declaredLength !== undefined && declaredLength >= 0) {
      this.position = start + declaredLength;
      if (this.takes('endstream') || this.endsEarlyAt('endobj')) {
        return bytes.subarray(start, start + declaredLength);
      }
    }
    let end = indexOfWord(bytes, 'endstream', start);
    if (end < 0) throw new Malformed('A stream has no end');
    this.position = end + 'endstream'.length;
    // ReportLab used to count one byte too many, and validators allow for it.
    if (declaredLength !== end - start + 1) this.forgive('a wrong stream length');
    if (bytes[end - 1] === Byte.lineFeed) end--;
    return bytes.subarray(start, end);
  }
}

function soundEscape(escape: string, octal?: string, digit = '', letter?: string): string {
  if (octal === undefined) return letter === undefined ? '' : escape;
  const isSound = octal.length === 3 ? octal < '400' : digit === '';
  return isSound ? escape : `\\${(parseInt(octal, 8) % 256).toString(8).padStart(3, '0')}${digit}`;
}
