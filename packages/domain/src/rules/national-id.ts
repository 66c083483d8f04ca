export function isNationalId(digits: string): boolean {
  return /^\d{16}$/.test(digits);
}

/** The first twelve digits encode a birthplace and birth date, so only the last four show. */
export function maskNationalId(digits: string): string {
  return digits.slice(-4).padStart(digits.length, '•');
}
