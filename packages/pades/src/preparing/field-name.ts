import { decodeHex } from '../syntax/filters';
import { PdfString } from '../syntax/objects';
import { textString } from '../syntax/serialize';

const ESCAPES: Record<string, string> = { n: '\n', r: '\r', t: '\t', b: '\b', f: '\f' };

/** A field's partial name, and a way to spell another in the same encoding. */
export function readFieldName({ spelling }: PdfString) {
  const bytes = Buffer.from(
    spelling.startsWith('<') ? decodeHex(spelling) : Buffer.from(unescape(spelling), 'latin1')
  );
  if (bytes[0] === 0xfe && bytes[1] === 0xff && bytes.length % 2 === 0) {
    return { name: bytes.swap16().toString('utf16le', 2), spell: textString };
  }
  const spell = (name: string) => new PdfString(`<${Buffer.from(name, 'latin1').toString('hex')}>`);
  return { name: bytes.toString('latin1'), spell };
}

function unescape(literal: string): string {
  return literal
    .slice(1, -1)
    .replace(/\\(?:([0-7]{1,3})|\r\n?|\n|(.))/gs, (_, octal?: string, character?: string) =>
      octal
        ? String.fromCharCode(parseInt(octal, 8))
        : (ESCAPES[character ?? ''] ?? character ?? '')
    );
}
