import type { members as english } from '../en/members';

export const members: typeof english = {
  invite: 'Undang anggota',
  sendInvitation: 'Kirim undangan',
  invitationSent: email => `Undangan sedang dikirim ke ${email}.`,
  invited: 'Diundang',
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
  removeInvited: 'Tautan undangannya tidak akan berlaku lagi.'
};
