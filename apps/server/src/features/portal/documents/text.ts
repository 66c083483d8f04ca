import type { Language } from '@esign/domain';

const en = {
  status: {
    draft: 'Draft',
    sent: 'Awaiting signatures',
    in_progress: 'In progress',
    completed: 'Completed',
    expired: 'Expired',
    cancelled: 'Cancelled',
    rejected: 'Rejected'
  },
  state: { waiting: 'Not signed', ready: 'Their turn', signed: 'Signed', rejected: 'Rejected' },
  signers: 'Signers',
  hidden: 'Hidden signature',
  details: 'Document',
  company: 'Company',
  sender: 'Sent by',
  sentAt: 'Sent on',
  expiresAt: 'Sign by',
  pages: 'Pages',
  stamp: 'Platform stamp (not an e-Meterai)',
  hash: 'SHA-256 of the file',
  check: 'Check your copy',
  checkHow:
    'A QR code can be copied onto any page. Choose the PDF that you hold to see whether it is this document, unchanged. The file is not kept.',
  checkFile: 'PDF file',
  checkButton: 'Check this file',
  comparison: {
    same: 'Your file is this document, unchanged.',
    earlier:
      'Your file is an earlier version of this document. It is unchanged, but lacks the signatures or stamps added since.',
    different: 'Your file does not match. It is another document, or it was changed or saved again.'
  },
  read: 'Read the document (PDF)',
  download: 'Download the signed copy',
  linkUntil: 'This link works until',
  signAs: 'You are signing as',
  consent:
    'I have read this document and agree to sign it electronically, under a certificate that eSign Business issues in my name.',
  consentNeeded: 'Tick the box to continue.',
  sendCode: 'Email me a code',
  resendCode: 'Send a new code',
  codeSent: 'We sent a 6-digit code to your email. Signing cannot be undone.',
  code: 'Code',
  sign: 'Sign',
  reject: 'Reject this document',
  reason: 'Reason',
  rejectButton: 'Reject',
  youSigned: 'You have signed this document.',
  comeBack: 'Once it is completed, you can download the signed copy on this page.',
  youRejected: 'You rejected this document. The sender has been told.',
  unverified:
    'Your identity has not been verified yet, so you cannot sign. Ask the sender, then open this link again.'
};

export const TEXT: Record<Language, typeof en> = {
  en,
  id: {
    status: {
      draft: 'Draf',
      sent: 'Menunggu tanda tangan',
      in_progress: 'Dalam proses',
      completed: 'Selesai',
      expired: 'Kedaluwarsa',
      cancelled: 'Dibatalkan',
      rejected: 'Ditolak'
    },
    state: { waiting: 'Belum', ready: 'Gilirannya', signed: 'Ditandatangani', rejected: 'Menolak' },
    signers: 'Penanda tangan',
    hidden: 'Tanda tangan tersembunyi',
    details: 'Dokumen',
    company: 'Perusahaan',
    sender: 'Pengirim',
    sentAt: 'Dikirim pada',
    expiresAt: 'Batas waktu',
    pages: 'Jumlah halaman',
    stamp: 'Meterai platform (bukan e-Meterai)',
    hash: 'SHA-256 berkas',
    check: 'Periksa salinan Anda',
    checkHow:
      'Kode QR dapat disalin ke halaman mana pun. Pilih PDF yang Anda pegang untuk memastikan bahwa itu dokumen ini, tanpa perubahan. Berkas tidak disimpan.',
    checkFile: 'Berkas PDF',
    checkButton: 'Periksa berkas ini',
    comparison: {
      same: 'Berkas Anda adalah dokumen ini, tanpa perubahan.',
      earlier:
        'Berkas Anda adalah versi terdahulu dokumen ini. Isinya tidak diubah, tetapi belum memuat tanda tangan atau meterai yang ditambahkan kemudian.',
      different: 'Berkas Anda tidak cocok. Itu dokumen lain, atau telah diubah atau disimpan ulang.'
    },
    read: 'Baca dokumen (PDF)',
    download: 'Unduh salinan bertanda tangan',
    linkUntil: 'Tautan ini berlaku hingga',
    signAs: 'Anda menandatangani sebagai',
    consent:
      'Saya telah membaca dokumen ini dan setuju menandatanganinya secara elektronik, dengan sertifikat yang diterbitkan eSign Business atas nama saya.',
    consentNeeded: 'Centang kotak untuk melanjutkan.',
    sendCode: 'Kirim kode ke email saya',
    resendCode: 'Kirim kode baru',
    codeSent: 'Kami mengirim kode 6 digit ke email Anda. Tanda tangan tidak dapat dibatalkan.',
    code: 'Kode',
    sign: 'Tanda tangani',
    reject: 'Tolak dokumen ini',
    reason: 'Alasan',
    rejectButton: 'Tolak',
    youSigned: 'Anda telah menandatangani dokumen ini.',
    comeBack: 'Setelah dokumen selesai, Anda dapat mengunduh salinannya di halaman ini.',
    youRejected: 'Anda menolak dokumen ini. Pengirim telah diberi tahu.',
    unverified:
      'Identitas Anda belum diverifikasi, sehingga Anda belum dapat menandatangani. Hubungi pengirim, lalu buka kembali tautan ini.'
  }
};
