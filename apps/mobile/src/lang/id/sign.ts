import type { sign as english } from '../en/sign';

export const sign: typeof english = {
  readTitle: 'Baca dahulu',
  proceed: 'Lanjutkan',
  confirmTitle: 'Konfirmasi',
  noteFrom: sender => `Catatan dari ${sender}`,
  signingAs: 'Menandatangani sebagai',
  company: 'Perusahaan',
  sender: 'Dikirim oleh',
  signature: 'Tanda tangan Anda',
  visibleOn: (page, pages) => `Tampil di halaman ${page} dari ${pages}`,
  invisible: 'Tersembunyi: dibubuhkan, tetapi tidak tampil di halaman',
  agreement:
    'Dengan menandatangani, Anda menyetujui isi dokumen ini. Tanda tangan tidak dapat dibatalkan.',
  byBiometrics: method => `Berikutnya, konfirmasi dengan ${method}.`,
  byCode: 'Berikutnya, kami kirim kode 6 digit ke email Anda.',
  confirmAndSign: 'Setujui dan tanda tangani',
  signing: 'Menandatangani…',
  findingOutTitle: 'Memeriksa tanda tangan Anda',
  findingOut:
    'Jawaban server tidak sampai. Kami akan memastikan hasilnya begitu server dapat dihubungi. Anda boleh keluar: dokumen tidak akan ditandatangani dua kali.',
  notReceived: 'Koneksi terputus, dan dokumen belum ditandatangani. Silakan coba lagi.',

  signedTitle: 'Dokumen ditandatangani',
  document: 'Dokumen',
  signedBy: 'Ditandatangani oleh',
  signedAt: 'Waktu',
  nextToSign: count => `Lihat ${count} dokumen berikutnya`,
  refusedTitle: 'Tidak ditandatangani',
  backToDocument: 'Kembali ke dokumen',

  rootedTitle: 'Perangkat ini tidak dapat menandatangani',
  rootedMessage:
    'Perangkat ini telah di-root atau di-jailbreak, sehingga aplikasi lain dapat menandatangani atas nama Anda. Anda tetap dapat membaca dokumen di sini. Untuk menandatangani, gunakan ponsel lain atau peramban web.',
  understood: 'Mengerti'
};
