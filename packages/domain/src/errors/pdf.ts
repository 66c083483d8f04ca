import { LIMITS } from '../limits';
import type { ErrorDefinitions } from './definition';

export const pdfErrors = {
  file_too_large: {
    status: 413,
    en: 'This file is over 20 MB. Compress or split it, then try again.',
    id: 'Berkas ini lebih dari 20 MB. Kompres atau pecah berkasnya, lalu coba lagi.'
  },
  not_a_pdf: {
    status: 422,
    en: 'This file is not a PDF. Export or print it as a PDF, then try again.',
    id: 'Berkas ini bukan PDF. Ekspor atau cetak sebagai PDF, lalu coba lagi.'
  },
  pdf_encrypted: {
    status: 422,
    en: 'This PDF is encrypted. Save a copy without its password or restrictions, then try again.',
    id: 'PDF ini terenkripsi. Simpan salinan tanpa kata sandi atau pembatasan, lalu coba lagi.'
  },
  pdf_certified: {
    status: 422,
    en: 'This PDF is certified against changes, so signing it would break its signature. Ask its author for an unlocked copy.',
    id: 'PDF ini dikunci dari perubahan, sehingga menandatanganinya akan merusak tanda tangan yang ada. Minta salinan yang tidak dikunci kepada pembuatnya.'
  },
  pdf_damaged: {
    status: 422,
    en: 'This PDF is damaged. Export it again from the program that made it.',
    id: 'PDF ini rusak. Ekspor ulang dari program pembuatnya.'
  },
  pdf_signature_broken: {
    status: 422,
    en: 'This PDF was changed or damaged after it was signed, so its signature is no longer valid. Ask for the signed original, or send an unsigned copy.',
    id: 'PDF ini diubah atau rusak setelah ditandatangani, sehingga tanda tangannya tidak lagi sah. Minta berkas asli yang bertanda tangan, atau kirim salinan tanpa tanda tangan.'
  },
  pdf_dynamic_form: {
    status: 422,
    en: 'This PDF is a dynamic form whose pages only Adobe Reader can show. Print it to PDF from there, then try again.',
    id: 'PDF ini adalah formulir dinamis yang halamannya hanya tampil di Adobe Reader. Cetak sebagai PDF dari sana, lalu coba lagi.'
  },
  pdf_form_undrawable: {
    status: 422,
    en: 'A form field or comment has letters that this PDF has no font for, so signers might not see them. Print it to a new PDF, then try again.',
    id: 'Ada isian formulir atau komentar dengan huruf yang fonnya tidak ada dalam PDF ini, sehingga mungkin tidak terlihat oleh penanda tangan. Cetak menjadi PDF baru, lalu coba lagi.'
  },
  too_many_pages: {
    status: 422,
    en: `This PDF has more than ${LIMITS.pages} pages. Split it, then try again.`,
    id: `PDF ini memiliki lebih dari ${LIMITS.pages} halaman. Pecah berkasnya, lalu coba lagi.`
  }
} satisfies ErrorDefinitions;

export type PdfErrorCode = keyof typeof pdfErrors;
