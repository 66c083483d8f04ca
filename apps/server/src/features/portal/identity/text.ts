import type { Language } from '@esign/domain';

const en = {
  title: 'Verify your identity',
  asks: (company: string, sender: string | null) =>
    `${sender ? `${sender} of ${company}` : company} asks you to verify your identity, so that you can sign their documents electronically. You do this once.`,
  company: 'Company',
  sender: 'Asked by',
  email: 'Your email',
  rejected: 'We could not verify you',
  tryAgain: 'You can try again below.',
  details: 'Your details',
  fullName: 'Full name',
  fullNameHint: 'As on your ID card. It appears in your signature.',
  phone: 'Phone',
  nationalId: 'National ID',
  nationalIdHint: 'The 16-digit NIK on your ID card.',
  photosHeading: 'Two photos',
  photos: {
    idPhoto: {
      name: 'ID card photo',
      guide: 'Fill the frame with the front of the card, without glare.'
    },
    selfie: { name: 'Selfie', guide: 'Only your face, in good light, at arm’s length.' }
  },
  take: 'Take photo',
  retake: 'Retake',
  kept: 'Your earlier photo is kept.',
  photosNote: 'The photos are stored encrypted, and only the company’s admins can see them.',
  consent: (company: string) =>
    `I consent to ${company} storing my details and photos, and using them to check my identity.`,
  submit: 'Submit',
  checking: 'Checking the photos…',
  noAnswer: 'No answer came. Check your connection, then submit again. Nothing here is lost.',
  waitingTitle: 'Your identity is being checked',
  waiting: 'We will email you as soon as that is done. You can close this page.',
  verifiedTitle: 'Your identity is verified',
  verified: 'Each document to sign comes to your email, with a link of its own.',
  stoppedTitle: 'This link cannot be used',
  locked: 'A wrong national ID was entered too many times. The sender has been told.',
  expiredTitle: 'This link has expired',
  expired: 'We can send a new one to the same address.',
  registerFirst: 'The document opens once your identity is verified.',
  sendLink: 'Email me a link',
  linkSent: 'A link is on its way to your email.',
  confirmTitle: 'Confirm that it is you',
  confirm:
    'To open the document, enter the national ID that you were registered with. You do this once.',
  wrongId: (left: number) => `That is not the registered national ID. Tries left: ${left}.`,
  open: 'Open the document',
  ended: 'This document no longer needs your signature.'
};

export const TEXT: Record<Language, typeof en> = {
  en,
  id: {
    title: 'Verifikasi identitas Anda',
    asks: (company, sender) =>
      `${sender ? `${sender} dari ${company}` : company} meminta Anda memverifikasi identitas agar dapat menandatangani dokumennya secara elektronik. Cukup sekali saja.`,
    company: 'Perusahaan',
    sender: 'Diminta oleh',
    email: 'Email Anda',
    rejected: 'Verifikasi belum berhasil',
    tryAgain: 'Anda dapat mencoba lagi di bawah ini.',
    details: 'Data Anda',
    fullName: 'Nama lengkap',
    fullNameHint: 'Sesuai KTP. Nama ini tampil pada tanda tangan Anda.',
    phone: 'Nomor telepon',
    nationalId: 'NIK',
    nationalIdHint: '16 digit, seperti tertera pada KTP.',
    photosHeading: 'Dua foto',
    photos: {
      idPhoto: {
        name: 'Foto KTP',
        guide: 'Penuhi bingkai dengan sisi depan kartu, tanpa pantulan cahaya.'
      },
      selfie: { name: 'Swafoto', guide: 'Hanya wajah Anda, di tempat terang, sejauh lengan.' }
    },
    take: 'Ambil foto',
    retake: 'Ambil ulang',
    kept: 'Foto sebelumnya tetap dipakai.',
    photosNote: 'Foto disimpan terenkripsi dan hanya dapat dilihat oleh admin perusahaan.',
    consent: company =>
      `Saya setuju ${company} menyimpan data dan foto saya, dan menggunakannya untuk memeriksa identitas saya.`,
    submit: 'Ajukan',
    checking: 'Memeriksa foto…',
    noAnswer: 'Tidak ada jawaban. Periksa koneksi Anda, lalu ajukan lagi. Isian Anda tidak hilang.',
    waitingTitle: 'Identitas Anda sedang diperiksa',
    waiting: 'Kami akan mengirim email begitu selesai. Halaman ini boleh ditutup.',
    verifiedTitle: 'Identitas Anda terverifikasi',
    verified:
      'Setiap dokumen untuk ditandatangani dikirim ke email Anda, dengan tautannya sendiri.',
    stoppedTitle: 'Tautan ini tidak dapat dipakai',
    locked: 'NIK yang salah sudah terlalu sering dimasukkan. Pengirim telah diberi tahu.',
    expiredTitle: 'Tautan ini sudah kedaluwarsa',
    expired: 'Kami dapat mengirim tautan baru ke alamat yang sama.',
    registerFirst: 'Dokumen dapat dibuka setelah identitas Anda terverifikasi.',
    sendLink: 'Kirim tautan ke email saya',
    linkSent: 'Tautan sedang dikirim ke email Anda.',
    confirmTitle: 'Pastikan ini Anda',
    confirm:
      'Untuk membuka dokumen, masukkan NIK yang dipakai saat Anda didaftarkan. Cukup sekali saja.',
    wrongId: left => `NIK tidak sama dengan yang terdaftar. Sisa percobaan: ${left}.`,
    open: 'Buka dokumen',
    ended: 'Dokumen ini tidak lagi memerlukan tanda tangan Anda.'
  }
};
