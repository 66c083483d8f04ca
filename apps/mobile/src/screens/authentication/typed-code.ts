import { OTP } from '@esign/domain';

const WHOLE_CODE = /(?<!\d)(\d{3})[\s.-]?(\d{3})(?!\d)/;

/** The code in pasted text, be it the digits alone, grouped, or a mail's whole subject. */
export function findCode(text: string): string | undefined {
  return WHOLE_CODE.exec(text.normalize('NFKC'))?.slice(1).join('');
}

/** The digits to show after an edit. A whole code that is pasted replaces what was begun. */
export function digitsAfterEdit(before: string, edited: string): string {
  const added = edited.startsWith(before) ? edited.slice(before.length) : edited;
  return findCode(added) ?? edited.normalize('NFKC').replace(/\D/g, '').slice(0, OTP.digits);
}
