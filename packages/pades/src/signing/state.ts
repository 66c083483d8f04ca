import type { PageFrame } from '../geometry';
import type { LastSection } from '../reading/cross-reference';
import { openPdf } from '../reading/open';
import { pageNumbered, readPages } from '../reading/pages';
import type { Page } from '../reading/pages';
import type { PdfFile } from '../reading/pdf-file';
import { Malformed } from '../syntax/malformed';
import { PdfRef } from '../syntax/objects';
import type { PdfDict, PdfValue } from '../syntax/objects';
import { serialize, serializeEntries } from '../syntax/serialize';
import type { Revision } from '../types';
import { startHash } from './running-hash';

/** Ours, then hash-wasm's: a saved hash belongs to the version that saved it. */
const FORMAT = '1/4.13.0';

/** An object's text, cut at the end of the list that each signature adds to. */
export interface OpenList {
  id: number;
  generation: number;
  before: string;
  after: string;
}

interface PageState {
  number: number;
  frame: PageFrame;
  annotations: OpenList;
}

interface SigningState {
  format: string;
  size: number;
  sha256: string;
  savedHash: string;
  lastSection: LastSection;
  nextId: number;
  /** The entries that every trailer repeats. */
  trailer: string;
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
    fields: openFields(file),
    pages: [...new Set([HIDDEN_SIGNATURE_PAGE, ...pageNumbers])]
      .sort((one, other) => one - other)
      .map(number => {
        const { ref, dict, frame } = pageAt(number);
        return { number, frame, annotations: openList(file, ref, dict, 'Annots') };
      })
  });
}

const entry = (key: string, value: PdfValue | undefined): [string, PdfValue][] =>
  value ? [[key, value]] : [];

const entriesExcept = (dict: PdfDict, key: string) => serializeEntries(dict, undefined, key);

/** The list is always written inside its owner: as an object of its own, it may be shared. */
function openList(file: PdfFile, ref: PdfValue | undefined, dict: PdfDict, key: string): OpenList {
  if (!(ref instanceof PdfRef)) throw new Malformed(`The owner of ${key} is not an object`);
  const items = file.array(dict.get(key)).map(item => `${serialize(item)} `);
  const before = `<<${entriesExcept(dict, key)}/${key} [${items.join('')}`;
  return { id: ref.id, generation: ref.generation, before, after: ']>>' };
}

/** Only Fields may differ: validators take any other change to a signed form for tampering. */
function openFields(file: PdfFile): OpenList {
  const value = file.catalog.get('AcroForm');
  const form = file.dict(value);
  if (form && value instanceof PdfRef) return openList(file, value, form, 'Fields');

  const inner = openList(file, file.trailer.get('Root'), form ?? new Map(), 'Fields');
  const before = `<<${entriesExcept(file.catalog, 'AcroForm')}/AcroForm ${inner.before}`;
  return { ...inner, before, after: `${inner.after}>>` };
}
