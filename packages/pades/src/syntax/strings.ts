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

/** PDFDocEncoding from byte 0x80 to 0xa0. The rest of it is Latin-1. */
const PDF_DOC_SIGNS = '•†‡…—–ƒ⁄‹›−‰„“”‘’‚™ﬁﬂŁŒŠŸŽıłœšž €';

/** Reads the bytes of a text string, in whichever of its encodings they are. */
export function decodeText(bytes: Uint8Array): string {
  const raw = Buffer.from(bytes).toString('latin1');
  if (raw.startsWith('\xfe\xff')) return new TextDecoder('utf-16be').decode(bytes);
  if (raw.startsWith('\xff\xfe')) return new TextDecoder('utf-16le').decode(bytes);
  if (raw.startsWith('\xef\xbb\xbf')) return new TextDecoder().decode(bytes);
  return raw.replace(/[\x80-\xa0]/g, sign => PDF_DOC_SIGNS.charAt(sign.charCodeAt(0) - 0x80));
}
