import { MARK_NAMES } from '../appearance/marks';
import { dictsIn } from '../reading/annotations';
import type { PdfFile } from '../reading/pdf-file';
import { PdfString } from '../syntax/objects';
import type { PdfDict, PdfValue } from '../syntax/objects';
import { decodeText, stringBytes } from '../syntax/strings';
import { CONTEXT, membersOf, readBer } from './der';
import { restatedAppearances } from './restated-appearances';
import type { CopiedObject } from './restated-appearances';
import { SIGNATURE_TIMESTAMP } from './timestamp';

const MAX_DEPTH = 32;

/** What the fields that are already in a file leave for us to do. */
export interface LooseEnds {
  /** The full names of the fields whose values no signature has locked. */
  unlockedFields: string[];
  unlockedAppearances: CopiedObject[];
  /** What the names of our own fields have to begin with. */
  namePrefix: string;
  hasDocumentTimestamp: boolean;
  /** For each signature that has no timestamp, its certificates in base64. */
  untimedSignatures: string[][];
}

export function readLooseEnds(file: PdfFile): LooseEnds {
  const fields = readFields(file);
  const signatures = fields.flatMap(({ type, dict }) =>
    type === 'Sig' ? (file.dict(dict.get('V')) ?? []) : []
  );
  const locked = new Set(signatures.flatMap(signature => lockedBy(file, signature)));
  // An empty signature field stays open, for whoever countersigns.
  const unlocked = fields.filter(
    ({ type, name, isTerminal }) => type !== 'Sig' && isTerminal && name && !locked.has(name)
  );
  const names = unlocked.map(({ name }) => name);
  const isTimestamp = (signature: PdfDict) =>
    file.resolve(signature.get('SubFilter')) === 'ETSI.RFC3161';
  return {
    hasDocumentTimestamp: signatures.some(isTimestamp),
    unlockedFields: [...new Set(names)],
    unlockedAppearances: restatedAppearances(
      file,
      unlocked.map(({ ref }) => ref)
    ),
    namePrefix: prefixClearOf([...names, ...locked]),
    untimedSignatures: signatures.flatMap(signature => {
      const value = file.resolve(signature.get('Contents'));
      if (isTimestamp(signature) || !(value instanceof PdfString)) return [];
      const cms = stringBytes(value);
      return cms.includes(Buffer.from(SIGNATURE_TIMESTAMP)) ? [] : [certificatesIn(cms)];
    })
  };
}

/** pyHanko extends a lock on a field named "Signature" to every name that begins so. */
function prefixClearOf(lockedNames: string[]): string {
  const overlaps = (ours: string) =>
    lockedNames.some(name => ours.startsWith(name) || name.startsWith(ours));
  const isClear = (prefix: string) => !MARK_NAMES.some(name => overlaps(`${prefix}${name}-`));
  return ['', '_', '~'].find(isClear) ?? '';
}

function textsOf(file: PdfFile, values: (PdfValue | undefined)[]): string[] {
  return values
    .map(file.resolve)
    .flatMap(value => (value instanceof PdfString ? decodeText(stringBytes(value)) : []));
}

function readFields(file: PdfFile) {
  const found = new Map<PdfDict, { ref: PdfValue; path: string[]; type?: PdfValue }>();
  function visit(list: PdfValue | undefined, parentPath: string[], parentType?: PdfValue) {
    for (const ref of file.array(list)) {
      const dict = file.dict(ref);
      if (!dict || found.has(dict) || parentPath.length > MAX_DEPTH) continue;
      const path = [...parentPath, ...textsOf(file, [dict.get('T')])];
      found.set(dict, { ref, path, type: file.resolve(dict.get('FT')) ?? parentType });
    }
  }
  visit(file.dict(file.catalog.get('AcroForm'))?.get('Fields'), []);
  // The loop also reaches what is added to the map on its way.
  for (const [dict, { path, type }] of found) visit(dict.get('Kids'), path, type);
  return [...found].map(([dict, { ref, path, type }]) => {
    const isTerminal = file.array(dict.get('Kids')).length === 0;
    return { ref, dict, type, isTerminal, name: path.join('.') };
  });
}

function lockedBy(file: PdfFile, signature: PdfDict): string[] {
  return dictsIn(file, signature.get('Reference')).flatMap(reference => {
    const lock = file.dict(reference.get('TransformParams'));
    const isList = file.resolve(lock?.get('Action')) === 'Include';
    return isList ? textsOf(file, file.array(lock?.get('Fields'))) : [];
  });
}

function certificatesIn(cms: Uint8Array): string[] {
  const [, content] = membersOf(readBer(cms));
  const certificates = membersOf(membersOf(content)[0]).find(
    ({ idBlock }) => idBlock.tagClass === CONTEXT && idBlock.tagNumber === 0
  );
  return membersOf(certificates).map(({ valueBeforeDecodeView }) =>
    Buffer.from(valueBeforeDecodeView).toString('base64')
  );
}
