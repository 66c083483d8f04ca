import { inherited } from '../../reading/annotations';
import type { PdfFile } from '../../reading/pdf-file';
import { listOf, numberOf, PdfStream, PdfString } from '../../syntax/objects';
import type { PdfDict, PdfValue } from '../../syntax/objects';
import { decodeText, stringBytes } from '../../syntax/strings';
import { decodeContent } from '../page-content';

const FLAG_BITS = { multiline: 13, password: 14, radio: 16, pushButton: 17, combo: 18, comb: 25 };
export const flagOf = (flag: keyof typeof FLAG_BITS) => 1 << (FLAG_BITS[flag] - 1);

/** One place where a field shows, with all that it takes from the field and the form. */
export class Widget {
  constructor(
    readonly file: PdfFile,
    readonly dict: PdfDict,
    readonly form: PdfDict
  ) {}

  get(key: string): PdfValue {
    return inherited(this.file, this.dict, key) ?? this.file.resolve(this.form.get(key));
  }

  /** An entry of its own looks: border, background, turn or caption. */
  look(key: string): PdfValue {
    return this.file.resolve(this.file.dict(this.dict.get('MK'))?.get(key));
  }

  is(flag: keyof typeof FLAG_BITS): boolean {
    return Boolean((numberOf(this.get('Ff')) ?? 0) & flagOf(flag));
  }

  get kind() {
    const type = this.get('FT');
    if (type === 'Btn') return this.is('pushButton') ? 'button' : 'toggle';
    if (type === 'Ch') return this.is('combo') ? 'text' : 'list';
    return type === 'Tx' ? 'text' : 'blank';
  }

  /** Which of a check box's or radio button's appearances shows. */
  get state(): string {
    const state = this.file.resolve(this.dict.get('AS')) ?? this.get('V');
    return (typeof state === 'string' ? state : this.textOf(state)) || 'Off';
  }

  /** A choice's options, as people read them. */
  get options(): { label: string; isChosen: boolean }[] {
    const chosen = listOf(this.get('V')).map(value => this.textOf(value));
    return this.file.array(this.get('Opt')).map(option => {
      const [value, label = value] = listOf(this.file.resolve(option));
      return { label: this.textOf(label), isChosen: chosen.includes(this.textOf(value)) };
    });
  }

  /** The words that it shows. */
  get text(): string {
    if (this.kind === 'button') return this.textOf(this.look('CA'));
    if (this.kind === 'list') return this.options.map(({ label }) => label).join('\n');
    if (this.kind !== 'text') return '';
    const option = this.options.find(({ isChosen }) => isChosen);
    const text = option?.label ?? this.textOf(listOf(this.get('V'))[0]);
    return this.is('password') ? '*'.repeat(text.length) : text;
  }

  textOf(value: PdfValue | undefined): string {
    const text = this.file.resolve(value);
    const bytes =
      text instanceof PdfString
        ? stringBytes(text)
        : text instanceof PdfStream && decodeContent(this.file, [text]);
    return (bytes ? decodeText(bytes) : '')
      .normalize('NFC')
      .replace(/\r\n?|[\u2028\u2029]/g, '\n')
      .replace(/[^\S\n]/g, ' ')
      .replace(/(?!\n)[\p{Cc}\p{Cf}]/gu, '');
  }
}
