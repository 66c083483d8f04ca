import { DRAWING_WORDS } from '@esign/domain';
import type { account as english } from '../en/account';

export const account: typeof english = {
  tagline: 'Kirim dan tanda tangani dokumen, satu per satu atau lima puluh sekaligus.',
  email: 'Email',
  password: 'Kata sandi',
  signIn: 'Masuk',
  signInWith: method => `Masuk dengan ${method}`,
  forgot: {
    open: 'Lupa kata sandi?',
    title: 'Atur ulang kata sandi',
    intro: 'Kami akan mengirim tautan ke email Anda untuk membuat kata sandi baru.',
    send: 'Kirim tautan',
    sent: email =>
      `Jika ${email} terdaftar, tautannya sedang dikirim. Buka tautan itu, buat kata sandi, lalu masuk di sini.`
  },
  server: {
    current: host => `Server: ${host}`,
    unset: 'Atur alamat server',
    title: 'Ganti server',
    field: 'Alamat server',
    hint: 'Tanyakan kepada admin Anda. Menggantinya akan mematikan biometrik di perangkat ini.',
    example: 'esign.perusahaan.co.id',
    malformed: 'Masukkan alamat, misalnya esign.perusahaan.co.id.',
    insecure: 'Alamat harus diawali https:// agar dokumen Anda terkirim secara terenkripsi.',
    silent: 'Tidak ada server eSign yang menjawab di alamat ini. Periksa alamat dan koneksi Anda.'
  },
  change: {
    title: 'Ganti kata sandi',
    overdue: 'Kata sandi Anda sudah lebih dari enam bulan. Buat yang baru untuk melanjutkan.',
    current: 'Kata sandi sekarang',
    fresh: 'Kata sandi baru',
    repeat: 'Ulangi kata sandi baru',
    consequence: 'Anda akan keluar dari perangkat lain, dan biometrik dimatikan.',
    changed: 'Kata sandi Anda telah diganti.',
    unconfirmed: 'Penggantian belum terkonfirmasi. Ingat kedua kata sandi Anda, lalu coba lagi.',
    rules: {
      length: 'Minimal 8 karakter',
      upperCase: 'Satu huruf besar',
      digit: 'Satu angka',
      symbol: 'Satu simbol, misalnya ! atau #'
    },
    met: 'terpenuhi',
    unmet: 'belum terpenuhi'
  },
  companies: {
    title: 'Pilih perusahaan',
    signedInAs: email => `Masuk sebagai ${email}`,
    current: role => `${role} · Perusahaan aktif`,
    none: 'Belum ada perusahaan',
    askForInvite: email => `Minta admin untuk mengundang ${email}.`,
    removed: company =>
      `Anda telah dikeluarkan dari ${company}. Jika ini keliru, hubungi adminnya.`,
    checkAgain: 'Periksa lagi'
  },
  drawn: DRAWING_WORDS.id,
  notDrawn: 'Belum ada. Kotak menampilkan nama ketikan',
  discardDrawing: {
    title: 'Buang gambar ini?',
    message: 'Gambar belum disimpan.',
    confirmLabel: 'Buang',
    cancelLabel: 'Lanjut menggambar'
  },
  signOut: {
    action: 'Keluar',
    question: 'Keluar dari akun?',
    consequence: 'Daftar dan berkas Anda yang tersimpan di perangkat ini akan dihapus.',
    drafts: count => `${count} draf yang belum dikirim akan dihapus.`
  }
};
