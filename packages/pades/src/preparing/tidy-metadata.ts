import { SaxesParser } from 'saxes';
import type { PdfFile } from '../reading/pdf-file';
import { decodeStream } from '../syntax/filters';
import { PdfStream } from '../syntax/objects';

const MAX_METADATA_BYTES = 32 * 1024 * 1024;

/**
 * Drops XMP metadata that is not well-formed XML. Readers can make no use of it, and pyHanko takes
 * it for tampering under every signature but the last.
 */
export function tidyMetadata(file: PdfFile): void {
  const metadata = file.resolve(file.catalog.get('Metadata'));
  if (!(metadata instanceof PdfStream && isWellFormed(file, metadata))) {
    file.catalog.delete('Metadata');
  }
}

function isWellFormed(file: PdfFile, metadata: PdfStream): boolean {
  try {
    const bytes = decodeStream(metadata, file.resolve, MAX_METADATA_BYTES);
    new SaxesParser().write(new TextDecoder('utf-8', { fatal: true }).decode(bytes)).close();
    return true;
  } catch {
    return false;
  }
}
