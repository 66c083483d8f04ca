import { hasWordAt, isDigit, isRegular, isWhiteSpace, latin1 } from './bytes';
import { Malformed } from './malformed';
import { PdfRef } from './objects';

export const Byte = {
  lineFeed: 0x0a,
  carriageReturn: 0x0d,
  space: 0x20,
  percent: 0x25,
  openString: 0x28,
  closeString: 0x29,
  slash: 0x2f,
  less: 0x3c,
  greater: 0x3e,
  openArray: 0x5b,
  backslash: 0x5c,
  closeArray: 0x5d
} as const;

/** A file is the same few names over and over, and making each anew is much of reading it. */
const recentWords = new Array<string | undefined>(4096).fill(undefined);
const MAX_RECENT_LENGTH = 24;

/** A cursor over PDF syntax, shared by the readers of objects, tables and page content. */
export class Lexer {
  constructor(
    readonly bytes: Uint8Array,
    public position = 0
  ) {}

  /** Moves past white space and comments, and gives the byte that follows. */
  peek(): number | undefined {
    const { bytes } = this;
    for (let inComment = false; ; this.position++) {
      const byte = bytes[this.position];
      if (byte === undefined) return undefined;
      if (byte === Byte.lineFeed || byte === Byte.carriageReturn) inComment = false;
      else if (byte === Byte.percent) inComment = true;
      else if (!inComment && !isWhiteSpace(byte)) return byte;
    }
  }

  sees(word: string): boolean {
    this.peek();
    return hasWordAt(this.bytes, word, this.position);
  }

  takes(word: string): boolean {
    const seen = this.sees(word);
    if (seen) this.position += word.length;
    return seen;
  }

  /** Takes a run of digits, if that is what follows. */
  unsigned(): number | undefined {
    let byte = this.peek();
    if (!isDigit(byte)) return undefined;
    let value = 0;
    for (; isDigit(byte); byte = this.bytes[++this.position]) value = value * 10 + byte - 0x30;
    return value;
  }

  skipWord(): void {
    while (isRegular(this.bytes[this.position])) this.position++;
  }

  word(): string {
    const { bytes, position: start } = this;
    let slot = 0;
    for (let byte = bytes[start]; isRegular(byte); byte = bytes[++this.position]) {
      slot = (slot * 31 + byte) & (recentWords.length - 1);
    }
    const recent = recentWords[slot];
    if (recent?.length === this.position - start && hasWordAt(bytes, recent, start)) return recent;
    const word = latin1(bytes, start, this.position);
    if (word.length <= MAX_RECENT_LENGTH) recentWords[slot] = word;
    return word;
  }

  /** Moves past the literal or hexadecimal string that starts here. */
  skipString(): void {
    const { bytes } = this;
    if (bytes[this.position] === Byte.less) {
      const end = bytes.indexOf(Byte.greater, this.position);
      if (end < 0) throw new Malformed('A string has no end');
      this.position = end + 1;
      return;
    }
    let depth = 0;
    do {
      const byte = bytes[this.position++];
      if (byte === undefined) throw new Malformed('A string has no end');
      if (byte === Byte.backslash) this.position++;
      else if (byte === Byte.openString) depth++;
      else if (byte === Byte.closeString) depth--;
    } while (depth > 0);
  }

  /** Takes `12 0 obj`. */
  objectHeader(): PdfRef | undefined {
    const id = this.unsigned();
    const generation = this.unsigned();
    if (id === undefined || generation === undefined || !this.takes('obj')) return undefined;
    return new PdfRef(id, generation);
  }
}
