import type { tutorial as english } from '../en/tutorial';

export const tutorial: typeof english = {
  practice: 'Latihan: tidak ada yang ditandatangani',
  skip: 'Lewati',
  place: (page, pages) => `${page} dari ${pages}`,
  showMe: 'Tunjukkan',
  yourMove: 'Silakan coba',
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
    limit: limit => `Jika daftarnya panjang, Pilih semua mengambil ${limit} dokumen teratas.`,
    hint: 'Pilih semua mencentang tiap dokumen yang bisa Anda tanda tangani.',
    more: 'Centang paling tidak tiga supaya terasa bedanya.',
    notYourTurn: name => `${name} tanda tangan lebih dulu. Setelah itu, baru giliran Anda.`,
    outcome: count => `${count} dipilih. Yang belum giliran Anda tidak ikut.`
  },
  review: {
    title: 'Baca dulu, baru tanda tangan',
    instruction: 'Ada satu faktur yang keliru totalnya. Temukan, lalu hapus centangnya.',
    openHint: 'Ketuk ikon mata untuk melihat isi faktur.',
    addsUp: 'Yang ini sudah cocok. Periksa faktur berikutnya.',
    notAnInvoice: 'Yang ini aman. Tutup, lalu buka salah satu faktur.',
    untickHint: 'Rinciannya 7 juta, tetapi totalnya 70 juta. Hapus centangnya.',
    closeHint: 'Betul, yang ini. Sekarang tutup pratinjaunya.',
    nothingWrong: 'Yang itu tidak bermasalah. Centang lagi jika ingin ikut ditandatangani.',
    outcome: 'Jeli sekali: nolnya kelebihan satu. Centang lainnya tetap utuh.'
  },
  confirm: {
    title: 'Konfirmasi sekali saja',
    instruction: 'Periksa perusahaan dan jumlahnya, lalu konfirmasi identitas Anda.',
    confirmHint: 'Ketuk “Konfirmasi dan tanda tangani”. Tenang, ini hanya latihan.',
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
    running: 'Tidak perlu mengetuk apa pun. Hasilnya muncul di tiap baris.',
    carryingOn: 'Ada yang gagal, tetapi prosesnya berlanjut.',
    again: 'Putar ulang',
    outcome: 'Selesai. Berikutnya, kita urus yang gagal.'
  },
  recover: {
    title: 'Kalau ada yang gagal',
    instruction: 'Alasannya selalu tertulis. Coba lagi dokumen yang koneksinya terputus.',
    hint: 'Ketuk Coba lagi. Tidak perlu konfirmasi ulang.',
    retrying: 'Sedang dicoba lagi dengan konfirmasi yang tadi.',
    worthRetrying: 'Bisa dicoba lagi',
    final: 'Tidak bisa diulang',
    finalExample: 'Tidak bisa diulang (contoh)',
    askSender: 'Masih diperlukan? Minta pengirimnya mengirim ulang.',
    outcome: 'Berhasil, tanpa konfirmasi ulang. Yang dibatalkan cukup dibiarkan.'
  },
  ready: {
    title: 'Semudah itu',
    instruction: 'Ini hasil latihan Anda, dan yang diperlukan untuk tanda tangan sungguhan.',
    selected: 'dipilih',
    prompts: 'konfirmasi',
    signed: 'berhasil',
    caught: 'Anda menemukan faktur yang keliru.',
    leftOut: 'Faktur yang keliru tidak ikut ditandatangani.',
    missed: 'Faktur yang keliru ikut terpilih. Nanti, periksa dulu isinya.',
    recovered: 'Koneksi yang terputus beres dengan Coba lagi.',
    unrecovered: 'Satu dokumen masih perlu dicoba lagi.',
    readiness: 'Sudah siap yang sungguhan?',
    viewer: 'Peran Anda di perusahaan ini tidak menandatangani. Hubungi admin jika perlu.',
    unknown: 'Belum diperiksa',
    checking: 'Memeriksa',
    identity: 'Identitas',
    identities: {
      none: 'Belum diverifikasi',
      pending: 'Sedang ditinjau',
      verified: 'Terverifikasi',
      rejected: 'Ditolak'
    },
    certificate: 'Sertifikat',
    certificates: {
      none: 'Belum ada',
      requested: 'Sudah diajukan',
      active: 'Aktif',
      expired: 'Kedaluwarsa',
      revoked: 'Dicabut'
    },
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
    sign: count => `Tanda tangani ${count} dokumen Anda`
  }
};
