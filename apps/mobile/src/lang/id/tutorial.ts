import type { tutorial as english } from '../en/tutorial';

export const tutorial: typeof english = {
  practice: 'Latihan: tidak ada yang ditandatangani',
  skip: 'Lewati',
  place: (page, pages) => `${page} dari ${pages}`,
  showMe: 'Tunjukkan',
  yourMove: 'Silakan coba',
  tickedForYou: count => `Kami centangkan ${count} dokumen untuk Anda.`,
  backToList: 'Tutup pratinjau untuk kembali ke daftar.',

  intro: {
    title: 'Setumpuk dokumen, sekali konfirmasi',
    instruction: 'Cukup konfirmasi satu kali, lalu tiap dokumen ditandatangani tersendiri.',
    picture: 'Tumpukan lima dokumen',
    sensor: 'Konfirmasi sekali',
    hint: 'Ketuk tombol bulat di bawah tumpukan.',
    outcome: 'Satu konfirmasi, lima tanda tangan. Geser untuk mulai berlatih.',
    viewer: 'Sebagai pemantau, peran Anda tidak menandatangani. Anda tetap boleh ikut berlatih.'
  },
  select: {
    title: 'Pilih dokumennya',
    instruction: 'Centang beberapa baris atau ketuk Pilih semua, lalu lihat jumlahnya.',
    limit: limit =>
      `Daftar sungguhan bisa dicari. Pilih semua lalu mengambil hasilnya, paling banyak ${limit}.`,
    hint: 'Pilih semua mencentang tiap dokumen yang bisa Anda tanda tangani.',
    more: 'Centang paling tidak tiga supaya terasa bedanya.',
    notYourTurn: name => `${name} tanda tangan lebih dulu. Setelah itu, baru giliran Anda.`,
    outcome: count => `${count} dipilih. Yang belum giliran Anda tidak ikut.`
  },
  review: {
    title: 'Baca bedanya saja',
    untickIt: 'Satu faktur keliru totalnya. Temukan, lalu hapus centangnya.',
    pointAtIt: 'Satu faktur yang tidak dicentang keliru totalnya. Temukan, lalu ketuk total itu.',
    done: 'Faktur yang keliru totalnya sudah Anda temukan, dan tidak dicentang.',
    readHint: 'Baca dulu faktur pertama seluruhnya.',
    addsUp: 'Yang ini cocok. Tutup, lalu periksa yang lain.',
    untickHint: 'Sepuluh kursi itu 7 juta, bukan 70. Hapus centangnya.',
    pointHint: 'Sepuluh kursi itu 7 juta, bukan 70. Ketuk totalnya.',
    nothingWrong: 'Yang itu tidak bermasalah. Centang lagi jika ingin ikut ditandatangani.',
    outcome: count => `Jeli sekali: nolnya kelebihan satu. Kini ${count} dipilih.`
  },
  confirm: {
    title: 'Konfirmasi sekali saja',
    instruction: 'Periksa daftarnya, lalu konfirmasi identitas Anda.',
    done: 'Dokumen-dokumen ini sudah Anda konfirmasi.',
    confirmHint: 'Ketuk tombol biru. Tenang, ini hanya latihan.',
    simulated: 'Simulasi',
    prompt: method => `Konfirmasi dengan ${method}`,
    promptFor: count => `untuk menandatangani ${count} dokumen`,
    touch: 'Ketuk untuk mencoba',
    sensorHint: 'Ketuk gambar sensornya. Sensor asli tidak dipakai.',
    backedOut: 'Tidak apa-apa. Sebelum Anda konfirmasi, tidak ada yang ditandatangani.',
    mailFrom: 'Email · baru saja',
    mail: 'Kode tanda tangan Anda',
    codeHint: 'Ketik enam angka dari email itu.',
    wrongCode: code => `Belum tepat, kodenya ${code}. Kode sungguhan boleh dicoba tiga kali.`,
    confirmed: 'Beres',
    covers: (count, minutes) =>
      `Konfirmasi ini berlaku untuk ${count} dokumen selama ${minutes} menit.`,
    tryCode: 'Coba dengan kode',
    tryBiometrics: method => `Coba dengan ${method}`,
    outcome: 'Cukup sekali itu, sebanyak apa pun dokumennya.'
  },
  watch: {
    title: 'Tinggal dipantau',
    instruction: 'Dokumen ditandatangani satu per satu. Jika ada yang gagal, sisanya jalan terus.',
    unconfirmed: 'Anda melewati konfirmasi, yang sebenarnya wajib. Beginilah kelanjutannya.',
    running: 'Tidak perlu mengetuk apa pun. Hasilnya muncul di tiap baris.',
    carryingOn: 'Ada yang gagal, tetapi prosesnya berlanjut.',
    again: 'Putar ulang',
    outcome: failed =>
      failed > 0
        ? `Selesai, dengan ${failed} dokumen gagal.`
        : 'Selesai, semuanya sudah ditandatangani.'
  },
  recover: {
    title: 'Kalau ada yang gagal',
    instruction: 'Alasannya selalu tertulis. Coba lagi dokumen yang koneksinya terputus.',
    hint: 'Ketuk Coba lagi. Tidak perlu konfirmasi baru.',
    done: 'Alasannya selalu tertulis. Yang koneksinya terputus sudah Anda ulangi.',
    retrying: 'Sedang dicoba lagi, tanpa konfirmasi baru.',
    example: 'Pesanan bulan lalu',
    worthRetrying: 'Bisa dicoba lagi',
    final: 'Tidak bisa diulang',
    finalExample: 'Tidak bisa diulang (contoh)',
    askSender: 'Masih diperlukan? Minta pengirimnya mengirim ulang.',
    outcome: 'Berhasil, tanpa konfirmasi baru. Yang dibatalkan cukup dibiarkan.'
  },
  ready: {
    title: 'Semudah itu',
    instruction: 'Ini hasil latihan Anda, dan yang diperlukan untuk tanda tangan sungguhan.',
    selected: 'dipilih',
    failed: 'gagal',
    signed: 'berhasil',
    caught: 'Anda menemukan faktur yang keliru.',
    leftOut: 'Faktur yang keliru tidak dicentang, meski belum Anda temukan.',
    missed: 'Faktur yang keliru ikut ditandatangani. Nanti, periksa dulu perbedaannya.',
    nearlyMissed:
      'Faktur yang keliru ikut dicentang, dan hanya tertahan oleh koneksi yang terputus.',
    recovered: 'Koneksi yang terputus beres dengan Coba lagi.',
    unrecovered: 'Satu dokumen masih perlu dicoba lagi.',
    readiness: 'Sudah siap yang sungguhan?',
    viewer: 'Peran Anda di perusahaan ini tidak menandatangani. Hubungi admin jika perlu.',
    unknown: 'Belum diperiksa',
    checking: 'Memeriksa',
    identity: 'Identitas',
    unverified: 'Belum diverifikasi',
    certificate: 'Sertifikat',
    biometrics: 'Biometrik',
    biometricsOn: 'Aktif',
    biometricsOff: 'Nonaktif: kode dikirim lewat email',
    biometricsAbsent: 'Tidak tersedia di sini: kode dikirim lewat email',
    fixes: {
      verify: 'Verifikasi',
      view: 'Lihat',
      request: 'Ajukan',
      renew: 'Perbarui',
      setUp: 'Atur'
    },
    steps: {
      browse: 'Buka Dokumen',
      bulkSign: 'Buka tanda tangan massal',
      verify: 'Verifikasi identitas saya',
      follow: 'Pantau verifikasi saya',
      request: 'Ajukan sertifikat',
      renew: 'Perbarui sertifikat saya'
    },
    sign: count => `Tanda tangani ${count} dokumen`
  }
};
