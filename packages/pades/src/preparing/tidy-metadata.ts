import { SaxesParser } from 'saxes';
import type { PdfFile } from '../reading/pdf-file';
import { decodeStream } from '../syntax/filters';
import { dictOf, PdfStream } from '../syntax/objects';

const MAX_METADATA_BYTES = 32 * 1024 * 1024;
const XMP_ROOT = 'adobe:ns:meta/ xmpmeta';
const DESCRIPTIONS = /<rdf:RDF[\s>].*<\/rdf:RDF\s*>/s;

/**
 * pyHanko takes metadata for tampering, under every signature but the last, unless it is
 * well-formed XML inside `x:xmpmeta`. Older producers leave that element out, so they get one.
 * What is not well-formed is of no use to any reader, and is dropped.
 */
export function tidyMetadata(file: PdfFile): void {
  const text = readMetadata(file);
  if (rootOf(text) === XMP_ROOT) return;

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

/** Empty when there is none, or it is not UTF-8. */
function readMetadata(file: PdfFile): string {
  const stream = file.resolve(file.catalog.get('Metadata'));
  if (!(stream instanceof PdfStream)) return '';
  try {
    const bytes = decodeStream(stream, file.resolve, MAX_METADATA_BYTES);
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return '';
  }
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
