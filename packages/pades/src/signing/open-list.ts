import type { PdfFile } from '../reading/pdf-file';
import { Malformed } from '../syntax/malformed';
import { PdfRef } from '../syntax/objects';
import type { PdfDict, PdfValue } from '../syntax/objects';
import { serialize, serializeEntries } from '../syntax/serialize';

/** An object's text, cut at the end of the list that each signature adds to. */
export interface OpenList extends PdfRef {
  before: string;
  after: string;
}

/** What JSON has left of a reference, as one again. */
export const refOf = ({ id, generation }: PdfRef) => new PdfRef(id, generation);

export function requireRef(value: PdfValue | undefined, what: string): PdfRef {
  if (!(value instanceof PdfRef)) throw new Malformed(`${what} is not an object`);
  return value;
}

export const itemsOf = (file: PdfFile, list: PdfValue | undefined) =>
  file
    .array(list)
    .map(item => `${serialize(item)} `)
    .join('');

export const entriesExcept = (dict: PdfDict, ...keys: string[]) =>
  serializeEntries(new Map([...dict].filter(([key]) => !keys.includes(key))));

/** The list is always written inside its owner: as an object of its own, it may be shared. */
export function openList(
  file: PdfFile,
  ref: PdfValue | undefined,
  dict: PdfDict,
  key: string
): OpenList {
  const { id, generation } = requireRef(ref, `The owner of ${key}`);
  const before = `<<${entriesExcept(dict, key)}/${key} [${itemsOf(file, dict.get(key))}`;
  return { id, generation, before, after: ']>>' };
}
