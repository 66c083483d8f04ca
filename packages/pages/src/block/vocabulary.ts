// The words of signature blocks, in Indonesian and English. Each is tried on folded text.

const anyOf = (words: string) => `(${words.trim().split(/,\s*/).join('|')})`;
const containing = (words: string) => new RegExp(`\\b${anyOf(words)}\\b`);
/** Text that has no other words than these. */
const onlyOf = (words: string) => new RegExp(`^\\P{L}*(${anyOf(words)}(\\P{L}+|$))+$`, 'u');

/** A position or a party, as printed over or under a name. */
export const ROLE = containing(`
  direktur, director, direksi, komisaris, commissioner, manajer, manager, kepala, head, ketua,
  chair(man|woman)?, presiden(t)?, sekretaris, secretary, bendahara, treasurer, officer, ceo, cfo, coo,
  cto, hrd?, staf{1,2}, supervisor, partner, pemilik, owner, pimpinan, notaris, notary, jabatan, title,
  signatory, position, nip, pihak, party, karyawan, pegawai, pekerja, perusahaan, pengusaha, employee, employer,
  company, saksi, witness, penyewa, tenant, landlord, lessor, lessee, penjual, pembeli, seller, buyer,
  pemberi, penerima, pemohon, konsultan, consultant, contractor, vendor, supplier, klien, client`);

/** What is printed over the gap that someone signs in. */
export const LEAD_IN = containing(`
  hormat, salam, mengetahui, menyetujui, disetujui, diketahui, dibuat, diperiksa, diterima, menyatakan,
  pernyataan, atas nama, sincerely, regards, faithfully, truly, signed, behalf, approved, accepted,
  agreed, acknowledged, prepared, pt, cv, ltd, inc, llc`);

/** What comes before a name on a cover or in an address. */
export const INTRODUCTION = onlyOf(
  'antara, dengan, dan, kepada, yth, untuk, between, and, with, to, attn'
);

const SIGNATURE_WORDS = 'tanda ?tangan, ttd, signature, signed, sign, by, oleh';
const STAMP_WORDS = 'm[ae]t[ae]?rai, duty stamp, stamp duty';
const FILLERS = `e, rp, idr, tempel, elektronik, cap, stempel, dan, and, di ?sini, here, affix, tempat,
  authori[sz]ed, nama jelas`;

/** Says where to sign or to put a stamp, and so stands inside the gap. */
export const PLACEHOLDER = onlyOf(`${SIGNATURE_WORDS}, ${STAMP_WORDS}, ${FILLERS}`);
export const SIGNATURE = containing('tanda ?tangan, ttd, signature');
export const STAMP = containing(STAMP_WORDS);

/** What is listed under a name where a party is introduced. */
export const PARTICULARS = containing(
  'alamat, address, lahir, birth, ktp, kelamin, pekerjaan, bertindak'
);

export const NAME_LABEL = /^(\d+\. )?(nama( \p{L}+)?|(\p{L}+ )?name)[ :]*$/u;
export const ANNEX = new RegExp(
  `^${anyOf('lampiran, annex(ure)?, appendix, schedule, exhibit, attachment')}\\b(?! *:)`
);
