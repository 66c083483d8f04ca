import type { PdfFile } from '../reading/pdf-file';
import { PdfRef, PdfStream } from '../syntax/objects';
import type { PdfDict } from '../syntax/objects';
import { serialize } from '../syntax/serialize';
import { fingerprint } from './cms';
import { entriesExcept, itemsOf } from './open-list';

const LISTS = ['Certs', 'CRLs'] as const;

/** Certificates and revocation lists, in DER. */
export type ValidationData = Record<(typeof LISTS)[number], Uint8Array[]>;

/** The document security store (DSS), where a validator finds what it would otherwise fetch. */
export interface SecurityStore extends Record<keyof ValidationData, string> {
  ref: PdfRef;
  /** What else an upload's own store holds. */
  otherEntries: string;
  /** The fingerprints of what we have put in. */
  held: string[];
}

/** The file's own store, or an empty one under an object number that is taken for it here. */
export function openSecurityStore(file: PdfFile): SecurityStore {
  const value = file.catalog.get('DSS');
  const dict: PdfDict = file.dict(value) ?? new Map<string, never>();
  return {
    ref: value instanceof PdfRef && file.dict(value) ? value : new PdfRef(file.nextId++),
    otherEntries: entriesExcept(dict, ...LISTS),
    Certs: itemsOf(file, dict.get('Certs')),
    CRLs: itemsOf(file, dict.get('CRLs')),
    held: []
  };
}

/** Adds what the store lacks. Gives its new text, or nothing if it had everything. */
export function addToStore(
  store: SecurityStore,
  data: ValidationData,
  addStream: (stream: PdfStream) => PdfRef
): string | undefined {
  const heldBefore = store.held.length;
  for (const list of LISTS) {
    for (const der of data[list]) {
      if (store.held.includes(fingerprint(der))) continue;
      store.held.push(fingerprint(der));
      store[list] += `${serialize(addStream(new PdfStream(new Map(), der)))} `;
    }
  }
  if (store.held.length === heldBefore) return undefined;
  return `<<${store.otherEntries}/Certs [${store.Certs}]/CRLs [${store.CRLs}]>>`;
}
