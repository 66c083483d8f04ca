import type { EventType, Wording } from '@esign/domain';

const say = (id: string, en: string): Wording => ({ id, en });

export const WORDS = {
  title: say('Lembar bukti penandatanganan', 'Evidence sheet'),
  document: say('Dokumen', 'Document'),
  documentTitle: say('Judul', 'Title'),
  documentId: say('ID dokumen', 'Document ID'),
  company: say('Perusahaan', 'Company'),
  sender: say('Pengirim', 'Sender'),
  completed: say('Selesai', 'Completed'),
  file: say('Berkas final', 'Signed file'),
  extent: say('{pages} halaman, {bytes} bita', 'Pages: {pages}. Bytes: {bytes}'),
  hash: say('Sidik berkas (SHA-256)', 'File hash (SHA-256)'),
  stamps: say('Meterai', 'Stamps'),

  signer: say('Penanda tangan {number}', 'Signer {number}'),
  name: say('Nama dan email', 'Name and email'),
  registration: say('Pendaftaran', 'Registration'),
  registeredBy: say(
    'Foto KTP dan swafoto dikirim oleh {name}',
    'ID card photo and selfie submitted by {name}'
  ),
  registeredSelf: say(
    'Foto KTP dan swafoto dikirim sendiri melalui tautan email',
    'ID card photo and selfie submitted by the signer, through an emailed link'
  ),
  identity: say('Verifikasi identitas', 'Identity verified'),
  verifiers: {
    admin: say(
      'Pemeriksaan foto otomatis, lalu ditinjau oleh admin {name}',
      'Automatic photo check, then review by the admin {name}'
    ),
    registry: say(
      'Pemeriksaan foto otomatis, lalu dicocokkan dengan data kependudukan',
      'Automatic photo check, then a match by the population registry'
    ),
    demo: say('Data demo: pemeriksaan foto dilewati', 'Demo data: the photo check was skipped')
  },
  certificate: say('Nomor seri sertifikat', 'Certificate serial'),
  viewed: say('Pertama dilihat', 'First viewed'),
  notViewed: say(
    'Tidak tercatat membukanya sebelum menandatangani',
    'No view was recorded before signing'
  ),
  signed: say('Ditandatangani', 'Signed'),
  method: say('Cara konfirmasi', 'Method'),
  methods: {
    otp: say('Kode sekali pakai (OTP) melalui email', 'One-time code (OTP) by email'),
    biometric: say('Biometrik pada perangkat terdaftar', 'Biometrics on an enrolled device')
  },
  manner: say('Satuan atau massal', 'Single or bulk'),
  inBatch: say('Secara massal, bersama dokumen lain', 'In a batch, with other documents'),
  singly: say('Dokumen ini saja', 'This document alone'),
  notRecorded: say('Tidak tercatat', 'Not recorded'),

  timeline: say('Riwayat', 'Timeline'),
  about: say('Tentang lembar ini', 'About this sheet'),
  issued: say('Diterbitkan', 'Issued'),
  seal: say('Segel', 'Seal'),
  sealed: say(
    'Lembar ini disegel dan diberi penanda waktu oleh instalasi eSign Business ini, dengan otoritas sertifikatnya sendiri. Isinya hanya berlaku untuk berkas dengan sidik di atas.',
    'This eSign Business installation sealed and timestamped this sheet, under its own certificate authority. It speaks only of the file with the hash above.'
  )
};

export const EVENTS: Record<EventType, Wording> = {
  sent: say('Dikirim', 'Sent'),
  viewed: say('Dilihat', 'Viewed'),
  signed: WORDS.signed,
  rejected: say('Ditolak', 'Rejected'),
  stamped: say('Meterai dibubuhkan', 'Stamp affixed'),
  expired: say('Kedaluwarsa', 'Expired'),
  cancelled: say('Dibatalkan', 'Cancelled'),
  reminded: say('Pengingat dikirim', 'Reminder sent'),
  extended: say('Diperpanjang', 'Extended'),
  replaced: say('Penanda tangan diganti', 'Signer replaced'),
  copy_corrected: say('Alamat salinan diperbaiki', 'Copy address corrected'),
  copy_resent: say('Salinan dikirim ulang', 'Copy sent again')
};
