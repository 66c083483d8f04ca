import type { members as english } from '../en/members';

export const members: typeof english = {
  invite: 'Undang anggota',
  sendInvitation: 'Kirim undangan',
  invitationSent: email => `Undangan sedang dikirim ke ${email}.`,
  invited: 'Diundang',
  expired: 'Undangan kedaluwarsa',
  expiredAdvice: 'Tautannya sudah kedaluwarsa. Kirim ulang undangan untuk memberinya tautan baru.',
  yourNewRole: role => `Peran Anda sekarang ${role}.`,
  you: name => `${name} (Anda)`,
  role: 'Peran',
  abilities: {
    admin: 'Mengelola anggota dan meterai, mengirim, dan menandatangani',
    sender: 'Mendaftarkan penanda tangan, mengirim, dan menandatangani',
    signer: 'Menandatangani dokumen yang ditujukan kepadanya',
    viewer: 'Membaca dokumen dan statusnya'
  },
  saveRole: 'Ubah peran',
  resend: 'Kirim ulang undangan',
  remove: 'Keluarkan dari perusahaan',
  removeQuestion: name => `Keluarkan ${name}?`,
  removeActive:
    'Aksesnya langsung berakhir dan sertifikatnya dicabut. Dokumen yang sudah ia tanda tangani tetap sah.',
  removeSelf:
    'Akses Anda langsung berakhir dan sertifikat Anda dicabut. Hanya admin lain yang dapat mengundang Anda kembali.',
  demoteQuestion: (name, role) => `Ubah ${name} menjadi ${role}?`,
  demoteOther: 'Peran baru langsung berlaku.',
  demoteSelf:
    'Anda tidak lagi mengelola anggota dan meterai. Hanya admin lain yang dapat menjadikan Anda admin kembali.',
  documents: {
    waiting: count => `${count} dokumen menunggu anggota ini`,
    heldUp:
      'Penandatanganan tertahan sampai pengirim menggantinya. Pengirim diberi tahu lewat email.',
    stillSigns: 'Ia tetap dapat menandatangani.',
    sent: count => `${count} dokumen kirimannya masih berjalan`,
    adminsTakeOver: 'Penandatanganan berlanjut, dan admin mengambil alih tugas pengirim.',
    stillManages: 'Ia tetap menjadi pengirimnya.',
    none: 'Tidak ada dokumen berjalan yang menunggu atau dikirim oleh anggota ini.'
  },
  removeInvited: 'Tautan undangannya tidak akan berlaku lagi.'
};
