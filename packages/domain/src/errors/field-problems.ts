import type { z } from 'zod';
import { fillWording, type Language, type Wording } from '../language';
import { LIMITS } from '../limits';

const tooMany = (limit: number, en: string, id: string): Wording => ({
  en: `At most ${limit} ${en}.`,
  id: `Paling banyak ${limit} ${id}.`
});

const FIELD_PROBLEMS = {
  invalid: { en: 'This value is missing or not valid.', id: 'Isian ini kosong atau tidak valid.' },
  required: { en: 'This is required.', id: 'Wajib diisi.' },
  not_a_choice: {
    en: 'This must be one of: {detail}.',
    id: 'Isian ini harus salah satu dari: {detail}.'
  },
  json_invalid: {
    en: 'This is not valid JSON: {detail}',
    id: 'Ini bukan JSON yang valid: {detail}'
  },
  too_long: { en: 'This is too long.', id: 'Isian ini terlalu panjang.' },
  email_invalid: {
    en: 'Enter an email address, such as name@company.co.id.',
    id: 'Masukkan alamat email, misalnya nama@perusahaan.co.id.'
  },
  phone_invalid: {
    en: 'Enter a phone number, such as 0812 3456 7890.',
    id: 'Masukkan nomor telepon, misalnya 0812 3456 7890.'
  },
  national_id_invalid: {
    en: 'The national ID must be exactly 16 digits.',
    id: 'NIK harus tepat 16 digit.'
  },
  name_not_drawable: {
    en: 'This name has letters that a signature cannot show. Write it in Latin letters, as on the ID card.',
    id: 'Nama ini memuat huruf yang tidak dapat ditampilkan pada tanda tangan. Tulis dengan huruf Latin, sesuai KTP.'
  },
  consent_required: {
    en: 'Consent is required to check an identity.',
    id: 'Persetujuan diperlukan untuk memeriksa identitas.'
  },
  photo_unreadable: {
    en: 'This is not a whole JPEG, PNG or WebP picture.',
    id: 'Ini bukan gambar JPEG, PNG, atau WebP yang utuh.'
  },
  photo_heic: {
    en: 'HEIC photos cannot be read. Save this one as a JPEG.',
    id: 'Foto HEIC tidak dapat dibaca. Simpan foto ini sebagai JPEG.'
  },
  photo_too_many_pixels: tooMany(LIMITS.photoMegapixels, 'megapixels', 'megapiksel'),
  password_weak: {
    en: 'Use at least 8 characters, with an upper-case letter, a digit and a symbol.',
    id: 'Gunakan minimal 8 karakter, dengan huruf besar, angka, dan simbol.'
  },
  password_unchanged: {
    en: 'The new password must differ from the current one.',
    id: 'Kata sandi baru harus berbeda dari yang sekarang.'
  },
  password_wrong: { en: 'This password is wrong.', id: 'Kata sandi ini salah.' },
  password_mismatch: { en: 'The two passwords differ.', id: 'Kedua kata sandi tidak sama.' },
  code_invalid: { en: 'Enter the 6-digit code.', id: 'Masukkan kode 6 digit.' },
  quota_invalid: {
    en: `Enter a whole number from 1 to ${LIMITS.quotaTopUp}.`,
    id: `Masukkan bilangan bulat dari 1 sampai ${LIMITS.quotaTopUp}.`
  },
  instant_invalid: {
    en: 'Give a date and time with its zone, such as 2027-02-01T16:59:59Z.',
    id: 'Berikan tanggal dan waktu beserta zonanya, misalnya 2027-02-01T16:59:59Z.'
  },
  expiry_out_of_range: {
    en: 'The expiry must be 1 to 90 days after sending.',
    id: 'Batas waktu harus 1 sampai 90 hari setelah dikirim.'
  },
  expiry_not_later: {
    en: 'Choose a time after the present deadline.',
    id: 'Pilih waktu setelah batas waktu saat ini.'
  },
  expiry_too_late: {
    en: 'A document can stay open for at most 90 days from sending.',
    id: 'Dokumen dapat berlaku paling lama 90 hari sejak dikirim.'
  },
  recipient_repeated: {
    en: 'This address already gets a copy.',
    id: 'Alamat ini sudah menerima salinan.'
  },
  signers_required: {
    en: 'Add at least one signer.',
    id: 'Tambahkan setidaknya satu penanda tangan.'
  },
  signer_repeated: {
    en: 'This signer is listed twice.',
    id: 'Penanda tangan ini tercantum dua kali.'
  },
  signer_unknown: {
    en: 'This signer is not registered in this company.',
    id: 'Penanda tangan ini tidak terdaftar di perusahaan ini.'
  },
  signer_rejected: {
    en: 'This signer’s identity was rejected. Register them again first.',
    id: 'Identitas penanda tangan ini ditolak. Daftarkan ulang terlebih dahulu.'
  },
  signer_cannot_sign: {
    en: 'This member’s role cannot sign. Ask an admin to change it, or choose someone else.',
    id: 'Peran anggota ini tidak dapat menandatangani. Minta admin mengubahnya, atau pilih orang lain.'
  },
  box_not_allowed: {
    en: 'A hidden signature has no box or initials.',
    id: 'Tanda tangan tersembunyi tidak memiliki kotak atau paraf.'
  },
  page_missing: {
    en: 'The document has no such page.',
    id: 'Halaman itu tidak ada dalam dokumen.'
  },
  off_page: {
    en: 'This must lie wholly on the page.',
    id: 'Posisinya harus seluruhnya di dalam halaman.'
  },
  box_too_small: {
    en: 'This box is too small to show a signature.',
    id: 'Kotak ini terlalu kecil untuk menampilkan tanda tangan.'
  },
  box_overlaps: {
    en: 'This overlaps another box, a stamp or the QR code.',
    id: 'Posisinya menimpa kotak lain, meterai, atau kode QR.'
  },
  no_free_space: {
    en: 'There is no free space for this, and no page can be added for it. Choose its place.',
    id: 'Tidak ada ruang kosong untuk ini, dan halaman tidak dapat ditambahkan. Pilih tempatnya.'
  },
  too_long_for_initials: {
    en: `Initials can go on a document of at most ${LIMITS.initialledPages} pages.`,
    id: `Paraf hanya dapat dibubuhkan pada dokumen dengan paling banyak ${LIMITS.initialledPages} halaman.`
  },
  documents_required: { en: 'Choose at least one document.', id: 'Pilih setidaknya satu dokumen.' },
  too_many_documents: tooMany(LIMITS.bulkDocuments, 'documents at once', 'dokumen sekaligus'),
  too_many_signers: tooMany(LIMITS.signers, 'signers', 'penanda tangan'),
  too_many_boxes: tooMany(
    LIMITS.moreBoxes,
    'more boxes for one signer',
    'kotak tambahan untuk satu penanda tangan'
  ),
  too_many_marks: tooMany(
    LIMITS.marks,
    'boxes and initials in one document',
    'kotak dan paraf dalam satu dokumen'
  ),
  too_many_stamps: tooMany(LIMITS.stamps, 'stamps', 'meterai'),
  too_many_recipients: tooMany(LIMITS.copyRecipients, 'copy recipients', 'penerima salinan')
} satisfies Record<string, Wording>;

export type FieldProblem = keyof typeof FIELD_PROBLEMS;

/** Schemas carry a problem's key as their zod message; this keeps the key type-checked. */
export function problem(key: FieldProblem): { error: FieldProblem } {
  return { error: key };
}

/** A problem's key, followed by what fills in `{detail}` in its wording. */
export const problemWith = (key: FieldProblem, detail: string) => `${key}:${detail}`;

/** The problem that a zod issue stands for. A wrong choice names the allowed values. */
export function problemOfIssue(issue: z.core.$ZodIssue): string {
  return issue.code === 'invalid_value' && !(issue.message in FIELD_PROBLEMS)
    ? problemWith('not_a_choice', issue.values.map(String).join(', '))
    : issue.message;
}

/** Words a problem for a person. One that is not a key of ours reads as "not valid". */
export function fieldMessage(problem: string, language: Language): string {
  const known: Partial<Record<string, Wording>> = FIELD_PROBLEMS;
  const [key = '', ...detail] = problem.split(':');
  return fillWording(known[key] ?? FIELD_PROBLEMS.invalid, language, { detail: detail.join(':') });
}
