import { PdfRef, PdfStream } from '../syntax/objects';
import type { PdfValue } from '../syntax/objects';
import { Descent } from './descent';
import type { PdfFile } from './pdf-file';

/** Visits each reference that can be reached from the given values, after reading its object. */
export function walkReferences(
  file: PdfFile,
  starts: (PdfValue | undefined)[],
  visit: (ref: PdfRef, isLost: boolean) => void
): void {
  const isLostById = new Map<number, boolean>();
  const descent = new Descent();
  const look = (value: PdfValue | undefined) => {
    if (value instanceof PdfRef) {
      let isLost = isLostById.get(value.id);
      if (isLost === undefined) {
        const object = file.readInPassing(value);
        isLostById.set(value.id, (isLost = object === null && file.isLost(value)));
        descent.into(() => look(object));
      }
      visit(value, isLost);
    } else if (value instanceof PdfStream) {
      // A stream whose Length is lost is read up to its endstream.
      value.dict.forEach((item, key) => key !== 'Length' && look(item));
    } else if (value instanceof Map || Array.isArray(value)) {
      value.forEach(look);
    }
  };
  starts.forEach(look);
  descent.finish();
}
