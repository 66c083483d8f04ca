import type { PdfFile } from '../reading/pdf-file';
import { PdfRef, PdfStream } from '../syntax/objects';
import type { PdfValue } from '../syntax/objects';
import { serialize } from '../syntax/serialize';

/** An object to write again under its own number, with a stream's data in base64. */
export interface CopiedObject {
  ref: PdfRef;
  text: string;
  data?: string;
}

/**
 * What to write beside a lock on these fields. It changes nothing that they hold or show. pyHanko
 * calls a locked field changed unless its AP is direct, and what that names is as new as the lock.
 */
export function restatedAppearances(file: PdfFile, fields: PdfValue[]): CopiedObject[] {
  const copies = new Map<number, CopiedObject>();
  function copy(ref: PdfValue, value = file.resolve(ref)) {
    if (!(ref instanceof PdfRef) || value === null) return;
    const data =
      value instanceof PdfStream ? Buffer.from(value.data).toString('base64') : undefined;
    copies.set(ref.id, { ref, text: serialize(value), data });
  }

  for (const ref of fields) {
    const field = file.dict(ref);
    const appearances = file.dict(field?.get('AP'));
    if (!field?.has('T') || !appearances) continue;
    if (field.get('AP') instanceof PdfRef) copy(ref, new Map(field).set('AP', appearances));
    for (const appearance of appearances.values()) copy(appearance);
  }
  return [...copies.values()];
}
