import type { wizard as english } from '../en/wizard';

export const wizard: typeof english = {
  steps: {
    file: 'Dokumen baru',
    signers: 'Penanda tangan',
    copies: 'Penerima salinan',
    placement: 'Atur posisi',
    review: 'Tinjau dan kirim'
  },
  stepOf: (step, count) => `Langkah ${step} dari ${count}`,
  allSteps: 'Semua langkah',
  forbiddenTitle: 'Peran Anda tidak dapat mengirim dokumen',
  forbidden: 'Minta admin perusahaan ini menjadikan Anda pengirim.',
  draftGoneTitle: 'Draf ini sudah tidak ada',
  draftGone: 'Draf sudah dikirim atau dihapus, atau milik perusahaan lain.',
  startAnother: 'Buat dokumen baru',
  notSaved:
    'Draf ini tidak dapat disimpan di perangkat. Kosongkan ruang penyimpanan, atau kirim sebelum keluar.',
  leaveTitle: 'Lanjutkan nanti?',
  leaveMessage: 'Sudah tersimpan di perangkat ini. Buka lagi dari Dokumen, di bagian Draf.',
  keepDraft: 'Simpan draf',
  file: {
    pickTitle: 'Mulai dari berkas PDF Anda',
    pickMessage:
      'Pilih PDF maksimal 20 MB tanpa kata sandi. Berkas tetap di perangkat ini sampai Anda mengirimnya.',
    pick: 'Pilih PDF',
    replace: 'Pilih PDF lain',
    unreadable:
      'Berkas ini tidak dapat dibaca atau disimpan. Pastikan ruang penyimpanan cukup, lalu coba lagi.',
    missing: 'PDF draf ini sudah tidak ada di perangkat. Pilih kembali berkasnya.',
    pages: count => `${count} halaman`,
    alreadySigned: 'PDF ini sudah memiliki tanda tangan. Tanda tangan itu tetap utuh.',
    title: 'Judul',
    titleHint: 'Penanda tangan melihatnya di daftar dokumen dan di email.'
  },
  signers: {
    search: 'Cari penanda tangan',
    noneTitle: 'Belum ada penanda tangan',
    none: 'Daftarkan orang yang akan menandatangani agar muncul di sini.',
    noMatchTitle: 'Tidak ada yang cocok',
    noMatch: 'Coba nama atau email lain, atau daftarkan orangnya.',
    register: 'Daftarkan penanda tangan',
    chosen: count => `Lanjut (${count} orang)`,
    chooseSome: 'Pilih orangnya',
    add: 'Tambah penanda tangan',
    external: 'Lewat tautan email',
    pendingWarning: names =>
      `${names} baru dapat menandatangani setelah identitasnya terverifikasi. Dokumen tetap dapat dikirim.`,
    order: 'Urutan tanda tangan',
    orders: { serial: 'Berurutan', parallel: 'Paralel' },
    orderHints: {
      serial: 'Satu per satu, sesuai urutan di bawah.',
      parallel: 'Semua dapat langsung menandatangani.'
    },
    hide: 'Sembunyikan',
    hideFor: name => `Sembunyikan tanda tangan ${name}`,
    hiddenHint: 'Tanda tangan tersembunyi sama sahnya, tetapi tidak tampak di halaman.',
    earlier: name => `Majukan ${name}`,
    later: name => `Mundurkan ${name}`,
    drop: name => `Hapus ${name}`
  },
  copies: {
    intro:
      'Opsional. Mereka tidak menandatangani, tetapi menerima salinan lewat email setelah dokumen selesai.',
    field: 'Alamat email',
    hint: 'Anda dapat menempel banyak alamat sekaligus.',
    add: 'Tambah penerima',
    count: count => `${count} penerima`
  },
  placement: {
    fields: 'Kolom',
    signatureOf: name => `Tanda tangan ${name}`,
    stampNumber: number => `Meterai ${number}`,
    qr: 'Kode QR',
    shortPage: page => `hlm. ${page}`,
    whereabouts: (name, page, left, top) =>
      `${name}, halaman ${page}, ${left}% dari kiri, ${top}% dari atas`,
    addStamp: 'Tambah meterai',
    removeStamp: 'Hapus meterai',
    hint: 'Seret kolom untuk memindahkannya, atau ketuk untuk memakai tombol.',
    emptyPageHint: 'Halaman ini tanpa kolom. Pilih satu di atas untuk dipindahkan ke sini.',
    bringHere: 'Pindah ke sini',
    showOn: page => `Buka hlm. ${page}`,
    left: 'Geser ke kiri',
    right: 'Geser ke kanan',
    up: 'Geser ke atas',
    down: 'Geser ke bawah',
    smaller: 'Perkecil kotak',
    larger: 'Perbesar kotak',
    noRoom: 'Tidak ada ruang. Pindahkan atau perkecil kolom lain dahulu.'
  },
  review: {
    hidden: 'Tanda tangan tersembunyi',
    boxOnPage: page => `Tanda tangan di halaman ${page}`,
    signersInOrder: { serial: 'Penanda tangan, berurutan', parallel: 'Penanda tangan, paralel' },
    extras: 'Turut disertakan',
    stamps: 'Meterai',
    stampsOn: (count, pages) => `${count} di halaman ${pages}`,
    stampsLeft: count => `Kuota: ${count}`,
    qrOnPage: page => `Di halaman ${page}, untuk memeriksa dokumen`,
    nothing: 'Tidak ada',
    expiry: 'Batas waktu',
    lastDay: 'Hari terakhir',
    days: count => `${count} hari`,
    endsAt: zone => `Penandatanganan ditutup pada akhir hari itu, waktu ${zone}.`,
    staleDay: 'Tanggal ini terlalu dekat atau sudah lewat. Pilih tanggal lain.',
    send: 'Kirim',
    uploading: percent => `Mengunggah: ${percent}%`,
    preparing: 'Menyiapkan dokumen untuk penanda tangan',
    uploadProgress: 'Unggahan',
    stop: 'Hentikan',
    unanswered:
      'Kami belum dapat memastikan dokumen ini terkirim. Silakan kirim lagi: dokumen tidak akan terkirim dua kali.',
    sentTitle: 'Dokumen ini ternyata sudah terkirim',
    sentMessage:
      'Percobaan sebelumnya sampai ke server, sehingga perubahan Anda sesudahnya mungkin tidak ikut terkirim.',
    openSent: 'Buka dokumen terkirim',
    keepChanges: 'Simpan perubahan sebagai draf baru'
  },
  drafts: {
    noneTitle: 'Belum ada draf',
    none: 'Dokumen yang Anda tinggalkan sebelum dikirim tersimpan di sini.',
    noMatchTitle: 'Tidak ada draf yang cocok',
    noMatch: 'Coba kata lain dari judulnya.',
    mayBeSent: 'Mungkin sudah terkirim',
    discard: 'Hapus',
    discardDraft: 'Hapus draf',
    discardNamed: title => `Hapus draf ${title}`,
    discardTitle: 'Hapus draf ini?',
    discardMessage: title =>
      `“${title}” dihapus dari perangkat ini. Berkas asli Anda tidak berubah.`
  }
};
