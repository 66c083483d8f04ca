import type { Page } from '../reading/pages';
import type { PdfFile } from '../reading/pdf-file';
import { dictOf, PdfString } from '../syntax/objects';
import type { PdfDict, PdfRef, PdfValue } from '../syntax/objects';
import { byteString, stringBytes, textString } from '../syntax/strings';

const SIGNED_AND_APPEND_ONLY = 3;
const MAX_FIELD_DEPTH = 64;
/** The bytes that PDFDocEncoding gives a meaning. */
const PDF_DOC_TEXT = /^[\t\n\r -~\x80-\x9e\xa0-\xac\xae-\xff]*$/;

/**
 * Gives the file a form that signatures can join. Validators compare the form before and after
 * each signature, and give up on one that bends the standard, so this mends it without changing
 * what any field holds or shows.
 */
export function tidyForm(file: PdfFile, pages: Page[]): void {
  const form = new Map(file.dict(file.catalog.get('AcroForm')));
  const fields = new FieldTree(file).tidy(form.get('Fields'), undefined, undefined, 0);
  form.set('Fields', fields).set('SigFlags', SIGNED_AND_APPEND_ONLY);
  file.catalog.set('AcroForm', file.add(form));

  // The flag has viewers redraw fields on opening. Where there are some, it decides how they look.
  const isWidget = (annotation: PdfValue) => file.dict(annotation)?.get('Subtype') === 'Widget';
  if (!pages.some(({ dict }) => file.array(dict.get('Annots')).some(isWidget))) {
    form.delete('NeedAppearances');
  }
}

/** The fields under one parent, and the names that they have taken. */
interface Family {
  parent: PdfRef | undefined;
  members: PdfValue[];
  names: Set<string>;
  /** The parents made here for names with periods. */
  groups: Map<string, Family>;
}

const familyOf = (parent: PdfRef | undefined): Family => ({
  parent,
  members: [],
  names: new Set(),
  groups: new Map()
});

class FieldTree {
  private readonly seen = new Set<PdfDict>();

  constructor(private readonly file: PdfFile) {}

  tidy(
    list: PdfValue | undefined,
    parent: PdfRef | undefined,
    inheritedType: string | undefined,
    depth: number
  ) {
    const { file } = this;
    const family = familyOf(parent);
    for (const item of file.array(list)) {
      const field = file.dict(item);
      if (!field || this.seen.has(field)) continue;
      this.seen.add(field);
      const ref = file.indirect(item);

      const [title, ownType] = [file.resolve(field.get('T')), file.resolve(field.get('FT'))];
      if (title instanceof PdfString) field.set('T', title);
      else field.delete('T');
      if (typeof ownType === 'string') field.set('FT', ownType);
      else field.delete('FT');
      const type = typeof ownType === 'string' ? ownType : inheritedType;
      // The file is unsigned, so this is a blank or no signature at all.
      if (type === 'Sig') field.delete('V');
      if (field.has('Kids') && depth < MAX_FIELD_DEPTH) {
        field.set('Kids', this.tidy(field.get('Kids'), ref, type, depth + 1));
      }
      this.tidyAppearances(field);
      // With neither a type nor children, it is not a field.
      if (type || file.array(field.get('Kids')).length > 0) this.join(family, field, ref);
    }
    return family.members;
  }

  /**
   * A name with periods becomes the nesting that it stands for. A repeated one gets a number,
   * and one that is text in no encoding of PDF's is spelled as Unicode.
   */
  private join(family: Family, field: PdfDict, ref: PdfRef): void {
    const title = field.get('T');
    let home = family;
    if (title instanceof PdfString) {
      const { name, spell, isText } = readFieldName(title);
      const path = name.split('.');
      const own = path.pop() ?? '';
      for (const step of path) home = home.groups.get(step) ?? this.addGroup(home, step, spell);
      const unique = takeName(home, own);
      if (unique !== name || !isText) field.set('T', spell(unique));
    }
    if (home !== family && home.parent) field.set('Parent', home.parent);
    home.members.push(ref);
  }

  private addGroup(family: Family, name: string, spell: (name: string) => PdfString): Family {
    const dict = dictOf({ T: spell(takeName(family, name)) });
    const ref = this.file.add(dict);
    const group = familyOf(ref);
    dict.set('Kids', group.members);
    if (family.parent) dict.set('Parent', family.parent);
    family.members.push(ref);
    family.groups.set(name, group);
    return group;
  }

  /** Each field gets its own AP, and a check box's set of states becomes an object. */
  private tidyAppearances(field: PdfDict): void {
    const appearances = this.file.dict(field.get('AP'));
    if (!appearances) {
      field.delete('AP');
      return;
    }
    const entries = [...appearances].filter(([, value]) => this.file.resolve(value) !== null);
    field.set('AP', new Map(entries.map(([key, value]) => [key, this.file.indirect(value)])));
  }
}

function takeName({ names }: Family, name: string): string {
  let unique = name;
  for (let number = 2; names.has(unique); number++) unique = `${name} (${number})`;
  names.add(unique);
  return unique;
}

/** A field's partial name, and a way to spell another in the same encoding. */
function readFieldName(title: PdfString) {
  const bytes = stringBytes(title);
  const raw = bytes.toString('latin1');
  if (raw.startsWith('\xfe\xff')) {
    const name = new TextDecoder('utf-16be').decode(bytes);
    return { name, spell: textString, isText: !name.includes('\ufffd') };
  }
  if (!PDF_DOC_TEXT.test(raw)) return { name: raw, spell: textString, isText: false };
  const spell = (name: string) => byteString(Buffer.from(name, 'latin1'));
  return { name: raw, spell, isText: true };
}
