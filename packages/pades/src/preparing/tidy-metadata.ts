import { SaxesParser } from 'saxes';
import type { PdfFile } from '../reading/pdf-file';
import { decodeStream } from '../syntax/filters';
import { dictOf, PdfStream } from '../syntax/objects';

const MAX_METADATA_BYTES = 32 * 1024 * 1024;
const XMP_ROOT = 'adobe:ns:meta/ xmpmeta';
const DESCRIPTIONS = /<rdf:RDF[\s>].*<\/rdf:RDF\s*>/s;

/**
 * pyHanko takes metadata for tampering, under every signature but the last, unless it is
 * well-formed UTF-8 XML inside `x:xmpmeta`. What older producers write is brought into that form.
 * What is not well-formed is of no use to any reader, and is dropped.
 */
export function tidyMetadata(file: PdfFile): void {
  const { text, isUtf8 } = readMetadata(file);
  if (isUtf8 && rootOf(text) === XMP_ROOT) return;

  const [descriptions] = DESCRIPTIONS.exec(text) ?? [];
  const wrapped =
    '<?xpacket begin="\ufeff" id="W5M0MpCehiHzreSzNTczkc9d"?>' +
    `<x:xmpmeta xmlns:x="adobe:ns:meta/">${descriptions}</x:xmpmeta><?xpacket end="r"?>`;
  if (descriptions && rootOf(wrapped)) {
    const dict = dictOf({ Type: 'Metadata', Subtype: 'XML' });
    file.catalog.set('Metadata', file.add(new PdfStream(dict, Buffer.from(wrapped))));
  } else {
    file.catalog.delete('Metadata');
  }
}

/** The text is empty when there is none, or it cannot be decoded. */
function readMetadata(file: PdfFile): { text: string; isUtf8?: boolean } {
  const stream = file.stream(file.catalog.get('Metadata'));
  try {
    return stream
      ? decodeXml(Buffer.from(decodeStream(stream, file.resolve, MAX_METADATA_BYTES)))
      : { text: '' };
  } catch {
    return { text: '' };
  }
}

/** PDF/A-1 allows UTF-16 and UTF-32. The zeros around the first `<` tell them and their order. */
function decodeXml(bytes: Buffer) {
  const opening = bytes.indexOf('<');
  const unit = bytes.subarray(opening + 1).findIndex(byte => byte !== 0) + 1;
  const order = opening % unit === 0 ? 'LE' : 'BE';
  const character = (_: unknown, at: number) =>
    String.fromCodePoint(bytes[`readUInt32${order}`](4 * at));
  const text =
    unit === 4
      ? Array.from({ length: bytes.length / 4 }, character).join('')
      : new TextDecoder(unit === 2 ? `utf-16${order}` : 'utf-8', { fatal: true }).decode(bytes);
  return { text, isUtf8: unit === 1 };
}

/** The namespace and name of the outermost element, if the text is well-formed. */
function rootOf(xml: string): string | undefined {
  let root: string | undefined;
  const parser = new SaxesParser({ xmlns: true });
  parser.on('opentag', ({ uri, local }) => void (root ??= `${uri} ${local}`));
  try {
    parser.write(xml).close();
    return root;
  } catch {
    return undefined;
  }
}
