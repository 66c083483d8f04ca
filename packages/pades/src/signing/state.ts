import type { PageFrame } from '../geometry';
import type { LastSection } from '../reading/cross-reference';
import { openPdf } from '../reading/open';
import { pageNumbered, readPages } from '../reading/pages';
import type { Page } from '../reading/pages';
import type { PdfFile } from '../reading/pdf-file';
import { Malformed } from '../syntax/malformed';
import { PdfRef, PdfStream } from '../syntax/objects';
import type { PdfValue } from '../syntax/objects';
import { serialize, serializeEntries } from '../syntax/serialize';
import type { Revision } from '../types';
import { readLooseEnds } from './loose-ends';
import type { LooseEnds } from './loose-ends';
import { entriesExcept, openList, requireRef } from './open-list';
import type { OpenList } from './open-list';
import { startHash } from './running-hash';
import { openSecurityStore } from './security-store';
import type { SecurityStore } from './security-store';

/** Ours, then hash-wasm's: a saved hash belongs to the version that saved it. */
const FORMAT = '2/4.13.0';

interface PageState {
  number: number;
  frame: PageFrame;
  annotations: OpenList;
}

export interface SigningState extends LooseEnds {
  format: string;
  size: number;
  sha256: string;
  savedHash: string;
  lastSection: LastSection;
  nextId: number;
  /** The entries that every trailer repeats. */
  trailer: string;
  isPdfA: boolean;
  root: PdfRef;
  /** The catalog with its new DSS entry, until an update has written it. */
  pendingCatalog?: string;
  store: SecurityStore;
  fields: OpenList;
  pages: PageState[];
}

/** A file as it is stored, and the pages that will get a box. */
export interface SignableFile {
  file: PdfFile;
  pageNumbers: number[];
  pageAt: (number: number) => Page;
}

/** Page 1 is always kept, because hidden signatures are attached to it. */
export const HIDDEN_SIGNATURE_PAGE = 1;

export function isCurrentState(state: string): boolean {
  return state.startsWith(`{"format":"${FORMAT}"`);
}

export function parseState(state: string): SigningState {
  if (!isCurrentState(state)) throw new Error('The signing state is outdated: rebuild it');
  return JSON.parse(state) as SigningState;
}

export const hasUnlockedFields = (state: string) => parseState(state).unlockedFields.length > 0;

export function revisionOf(bytes: Uint8Array, state: SigningState): Revision {
  return { bytes, state: JSON.stringify(state), sha256: state.sha256, size: state.size };
}

/** The state of a stored file with all its revisions, for signatures on the given pages. */
export async function rebuildState(wholeFile: Uint8Array, pageNumbers: number[]): Promise<string> {
  const file = openPdf(wholeFile);
  const pages = readPages(file);
  return (await readState({ file, pageNumbers, pageAt: number => pageNumbered(pages, number) }))
    .state;
}

export async function readState(signable: SignableFile): Promise<Revision> {
  const { file, pageNumbers, pageAt } = signable;
  const { bytes, lastSection, trailer } = file;
  if (!lastSection) throw new Malformed('Nothing can be appended to a file with wrong tables');
  const catalog = openCatalog(file);
  const { saved, sha256 } = await startHash(bytes);
  return revisionOf(bytes, {
    format: FORMAT,
    size: bytes.length,
    sha256,
    savedHash: saved,
    lastSection,
    nextId: file.nextId,
    trailer: serializeEntries(
      new Map(['Root', 'Info', 'ID'].flatMap(key => entry(key, trailer.get(key))))
    ),
    isPdfA: claimsPdfA(file),
    ...catalog,
    ...readLooseEnds(file),
    pages: [...new Set([HIDDEN_SIGNATURE_PAGE, ...pageNumbers])]
      .sort((one, other) => one - other)
      .map(number => {
        const { ref, dict, frame } = pageAt(number);
        return { number, frame, annotations: openList(file, ref, dict, 'Annots') };
      })
  });
}

/** Finds every PDF/A-1, whose metadata may not be compressed, but may be in UTF-16 or UTF-32. */
function claimsPdfA(file: PdfFile): boolean {
  const metadata = file.resolve(file.catalog.get('Metadata'));
  if (!(metadata instanceof PdfStream)) return false;
  return Buffer.from(metadata.data).toString('latin1').replaceAll('\0', '').includes('/pdfa/ns/id');
}

const entry = (key: string, value: PdfValue | undefined): [string, PdfValue][] =>
  value ? [[key, value]] : [];

/**
 * Only the form's Fields and the DSS may differ: validators take any other change to a signed
 * catalog for tampering.
 */
function openCatalog(file: PdfFile) {
  const root = requireRef(file.trailer.get('Root'), 'The catalog');
  const store = openSecurityStore(file);
  const catalog = new Map(file.catalog).set('DSS', store.ref);
  const value = catalog.get('AcroForm');
  const form = file.dict(value);
  if (form && value instanceof PdfRef) {
    const pendingCatalog = store.ref === file.catalog.get('DSS') ? undefined : serialize(catalog);
    return { root, store, pendingCatalog, fields: openList(file, value, form, 'Fields') };
  }

  const inner = openList(file, root, form ?? new Map(), 'Fields');
  const before = `<<${entriesExcept(catalog, 'AcroForm')}/AcroForm ${inner.before}`;
  return { root, store, fields: { ...inner, before, after: `${inner.after}>>` } };
}
