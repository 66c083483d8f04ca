import { MARK_NAMES } from '../appearance/marks';
import { dictsIn } from '../reading/annotations';
import type { PdfFile } from '../reading/pdf-file';
import { PdfRef, PdfStream, PdfString } from '../syntax/objects';
import type { PdfDict, PdfValue } from '../syntax/objects';
import { serialize } from '../syntax/serialize';
import { decodeText, stringBytes } from '../syntax/strings';
import { CONTEXT, membersOf, readBer } from './der';
import { SIGNATURE_TIMESTAMP } from './timestamp';

/** An object as the file has it, with a stream's data in base64. */
export interface CopiedObject {
  ref: PdfRef;
  text: string;
  data?: string;
}

/** What the fields that are already in a file leave for us to do. */
export interface LooseEnds {
  /** The full names of the fields whose values no signature has locked. */
  unlockedFields: string[];
  /**
   * Their appearances, to be written again unchanged beside the lock. pyHanko 0.17 calls a locked
   * field changed when its appearance stands in an earlier revision.
   */
  unlockedAppearances: CopiedObject[];
  /** What the names of our own fields have to begin with. */
  namePrefix: string;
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
  return {
    unlockedFields: [...new Set(names)],
    unlockedAppearances: appearancesOf(
      file,
      unlocked.map(({ dict }) => dict)
    ),
    namePrefix: prefixClearOf([...names, ...locked]),
    untimedSignatures: signatures.flatMap(signature => {
      const value = file.resolve(signature.get('Contents'));
      const isTimestamp = file.resolve(signature.get('SubFilter')) === 'ETSI.RFC3161';
      if (isTimestamp || !(value instanceof PdfString)) return [];
      const cms = stringBytes(value);
      return cms.includes(Buffer.from(SIGNATURE_TIMESTAMP)) ? [] : [certificatesIn(cms)];
    })
  };
}

function appearancesOf(file: PdfFile, fields: PdfDict[]): CopiedObject[] {
  const refs = fields
    .filter(field => field.has('T'))
    .flatMap(field => [...(file.dict(field.get('AP'))?.values() ?? [])])
    .filter(value => value instanceof PdfRef);
  return [...new Map(refs.map(ref => [ref.id, ref])).values()].flatMap(ref => {
    const value = file.resolve(ref);
    const data =
      value instanceof PdfStream ? Buffer.from(value.data).toString('base64') : undefined;
    return value === null ? [] : { ref, text: serialize(value), data };
  });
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
  const roots = dictsIn(file, file.dict(file.catalog.get('AcroForm'))?.get('Fields'));
  const parents = new Map<PdfDict, { path: string[]; type?: PdfValue }>(
    roots.map(root => [root, { path: [] }])
  );
  const fields = [];
  // The loop also reaches what is added to the map on its way, and nothing twice.
  for (const [dict, parent] of parents) {
    const path = [...parent.path, ...textsOf(file, [dict.get('T')])];
    const type = file.resolve(dict.get('FT')) ?? parent.type;
    const kids = dictsIn(file, dict.get('Kids'));
    for (const kid of kids) parents.set(kid, { path, type });
    fields.push({ dict, type, name: path.join('.'), isTerminal: kids.length === 0 });
  }
  return fields;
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
