import { PdfRef, PdfStream } from '../syntax/objects';
import type { PdfValue } from '../syntax/objects';
import type { PdfFile } from './pdf-file';

/** Visits each reference that can be reached from the given values, after reading its object. */
export function walkReferences(
  file: PdfFile,
  starts: (PdfValue | undefined)[],
  visit: (ref: PdfRef) => void
): void {
  const seen = new Set<number>();
  const waiting = [...starts];
  const look = (value: PdfValue | undefined) => {
    if (value instanceof PdfRef) {
      const object = file.resolve(value);
      visit(value);
      if (!seen.has(value.id)) waiting.push(object);
      seen.add(value.id);
    } else if (value instanceof PdfStream) {
      // A stream whose Length is lost is read up to its endstream.
      value.dict.forEach((item, key) => key !== 'Length' && look(item));
    } else if (value instanceof Map || Array.isArray(value)) {
      value.forEach(look);
    }
  };
  while (waiting.length > 0) look(waiting.pop());
}
