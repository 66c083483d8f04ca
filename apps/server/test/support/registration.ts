import { formOf } from './forms';

export const NATIONAL_ID = '3171010190000001';

/** The body of POST /signers. Its photos suit the in-memory server, which does not look at them. */
export const registration = (changes: Record<string, string | Uint8Array> = {}) =>
  formOf({
    fullName: 'Budi Santoso',
    email: 'budi@mitra.test',
    phone: '081234567890',
    nationalId: NATIONAL_ID,
    consent: 'true',
    idPhoto: Buffer.from('the card'),
    selfie: Buffer.from('the selfie'),
    ...changes
  });
