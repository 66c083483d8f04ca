import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { tidyLine } from './text';

/** The number in E.164, read as Indonesian unless it names its country; undefined if invalid. */
export function toE164(typed: string): string | undefined {
  const dialled = tidyLine(typed).normalize('NFKC').replace(/^\(\+/, '+(');
  const phone = parsePhoneNumberFromString(dialled, { defaultCountry: 'ID', extract: false });
  return phone?.isValid() ? phone.number : undefined;
}
