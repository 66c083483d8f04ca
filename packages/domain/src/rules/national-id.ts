export function isNationalId(digits: string): boolean {
  return /^\d{16}$/.test(digits);
}

/** The first twelve digits encode a birthplace and birth date, so only the last four show. */
export function maskNationalId(digits: string): string {
  return digits.slice(-4).padStart(digits.length, '•');
}

const PROVINCE = /^(1[1-9]|21|3[1-6]|5[1-3]|6[1-5]|7[1-6]|8[12]|9[1-7])/;
const LONGEST_MONTHS = [31, 29, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

/** Province, regency, district, a birth date with 40 added to a woman's day, and a serial. */
export function isPlausibleNationalId(digits: string): boolean {
  const part = (start: number, length = 2) => Number(digits.slice(start, start + length));
  const day = part(6) > 40 ? part(6) - 40 : part(6);
  const isDate = day >= 1 && day <= (LONGEST_MONTHS[part(8) - 1] ?? 0);
  return PROVINCE.test(digits) && part(2) > 0 && part(4) > 0 && isDate && part(12, 4) > 0;
}
