import { fillWording, type Language, type Wording } from '../language';
import type { ErrorDefinitions } from './definition';

export const signerErrors = {
  signer_exists: {
    status: 409,
    en: 'A signer with this email is already registered.',
    id: 'Penanda tangan dengan email ini sudah terdaftar.'
  },
  signer_not_verified: {
    status: 409,
    en: 'Your identity must be verified before you can sign.',
    id: 'Identitas Anda harus diverifikasi sebelum dapat menandatangani.'
  },
  certificate_required: {
    status: 409,
    en: 'You need an active certificate to sign.',
    id: 'Anda memerlukan sertifikat aktif untuk menandatangani.'
  },
  signer_left: {
    status: 409,
    en: 'You left this company after the document was sent, so you can no longer sign it.',
    id: 'Anda keluar dari perusahaan ini setelah dokumen dikirim, sehingga tidak dapat lagi menandatanganinya.'
  },
  signer_in_use: {
    status: 409,
    en: 'This person has signed a document, or one is waiting on them, so their record must stay.',
    id: 'Orang ini pernah menandatangani dokumen, atau ada dokumen yang menunggunya, sehingga datanya tidak dapat dihapus.'
  },
  address_not_shown: {
    status: 403,
    en: 'First open your link and enter your national ID.',
    id: 'Buka tautan Anda dan masukkan NIK terlebih dahulu.'
  },
  photo_checks_spent: {
    status: 429,
    en: 'There have been too many tries. Ask the sender for a new invitation.',
    id: 'Sudah terlalu banyak percobaan. Minta undangan baru kepada pengirim.'
  },
  photo_too_large: {
    status: 413,
    en: 'A photo is larger than 10 MB. Take it again at a lower resolution.',
    id: 'Ada foto yang lebih besar dari 10 MB. Ambil ulang dengan resolusi lebih rendah.'
  },
  identity_check_busy: {
    status: 503,
    retryable: true,
    en: 'The photos could not be checked just now, so nothing was saved. Try again in a moment.',
    id: 'Foto belum dapat diperiksa, jadi tidak ada yang disimpan. Coba lagi sebentar lagi.'
  },
  review_not_open: {
    status: 409,
    en: 'This registration is not waiting for your review. Open it again to see where it stands.',
    id: 'Pendaftaran ini tidak sedang menunggu tinjauan Anda. Buka lagi untuk melihat statusnya.'
  },
  review_by_another_admin: {
    status: 403,
    en: 'Another admin must review this registration, because you submitted it or it is your own.',
    id: 'Pendaftaran ini harus ditinjau admin lain, karena Anda yang mengajukannya atau ini milik Anda.'
  }
} satisfies ErrorDefinitions;

export const REJECT_CODES = [
  'selfie_no_face',
  'selfie_several_faces',
  'selfie_too_far',
  'selfie_not_live',
  'card_no_face',
  'faces_differ',
  'registry_mismatch',
  'admin_rejected',
  'address_not_shown'
] as const;
export type RejectCode = (typeof REJECT_CODES)[number];

const REJECT_REASONS: Record<RejectCode, Wording> = {
  selfie_no_face: {
    en: 'No face was found in the selfie. Face the camera in good light.',
    id: 'Tidak ada wajah pada swafoto. Hadap ke kamera di tempat yang terang.'
  },
  selfie_several_faces: {
    en: 'The selfie shows more than one face. Take it with nobody else in view.',
    id: 'Swafoto memuat lebih dari satu wajah. Ambil tanpa orang lain di dalam bingkai.'
  },
  selfie_too_far: {
    en: 'The face in the selfie is too small to check. Move closer to the camera.',
    id: 'Wajah pada swafoto terlalu kecil untuk diperiksa. Dekatkan wajah ke kamera.'
  },
  selfie_not_live: {
    en: 'The selfie failed the liveness check: it looks like a photo of a print or a screen. Take it live, facing the camera.',
    id: 'Swafoto tidak lolos uji keaslian: tampak seperti foto dari cetakan atau layar. Ambil secara langsung, menghadap kamera.'
  },
  card_no_face: {
    en: 'No face was found on the ID card. Fill the frame with the card and avoid glare.',
    id: 'Tidak ada wajah pada foto KTP. Penuhi bingkai dengan kartu dan hindari pantulan cahaya.'
  },
  faces_differ: {
    en: 'The face in the selfie does not match the one on the ID card.',
    id: 'Wajah pada swafoto tidak cocok dengan wajah pada KTP.'
  },
  registry_mismatch: {
    en: 'The population registry does not match this name, national ID and face.',
    id: 'Nama, NIK, dan wajah ini tidak cocok dengan data kependudukan.'
  },
  admin_rejected: { en: 'Rejected by an admin: {note}', id: 'Ditolak oleh admin: {note}' },
  address_not_shown: {
    en: 'A wrong national ID was typed five times on the emailed link. The email address or the registered ID may be mistyped.',
    id: 'NIK yang salah dimasukkan lima kali pada tautan email. Alamat email atau NIK yang didaftarkan mungkin salah ketik.'
  }
};

export function rejectMessage(code: RejectCode, language: Language, note: string | null): string {
  return fillWording(REJECT_REASONS[code], language, { note });
}
