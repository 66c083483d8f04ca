import { PdfString } from './objects';

const ESCAPES: Record<string, string> = { n: '\n', r: '\r', t: '\t', b: '\b', f: '\f' };

/** Any Unicode text, in a form where no character can be taken for syntax. */
export const textString = (text: string) =>
  new PdfString(`<feff${Buffer.from(text, 'utf16le').swap16().toString('hex')}>`);

export const byteString = (bytes: Buffer) => new PdfString(`<${bytes.toString('hex')}>`);

export function stringBytes({ spelling }: PdfString): Buffer {
  const inner = spelling.slice(1, -1);
  // A last digit by itself stands for that digit and a zero.
  if (spelling.startsWith('<')) return Buffer.from(`${inner}0`, 'hex');
  const unescaped = inner.replace(
    /\\(?:([0-7]{1,3})|\r\n?|\n|(.))/gs,
    (_, octal?: string, character: string = '') =>
      octal ? String.fromCharCode(parseInt(octal, 8)) : (ESCAPES[character] ?? character)
  );
  return Buffer.from(unescaped, 'latin1');
}
