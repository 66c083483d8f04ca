const en = {
  hash: 'SHA-256 of the file',
  formerHash: 'SHA-256 of the file before timestamps were added',
  check: 'Check your copy',
  checkHow:
    'A QR code can be copied onto any page. Choose the PDF that you hold to see whether it is this document, unchanged. The file is not kept.',
  checkFile: 'PDF file',
  checkButton: 'Check this file',
  comparison: {
    same: 'Your file is this document, unchanged.',
    complete:
      'Your file is this document, unchanged. It is complete, with every signature and stamp. A new download also has timestamps, which keep it valid for decades.',
    earlier:
      'Your file is an earlier version of this document. It is unchanged, but lacks the signatures or stamps added since.',
    different: 'Your file does not match. It is another document, or it was changed or saved again.'
  }
};

const id: typeof en = {
  hash: 'SHA-256 berkas',
  formerHash: 'SHA-256 berkas sebelum penanda waktu ditambahkan',
  check: 'Periksa salinan Anda',
  checkHow:
    'Kode QR dapat disalin ke halaman mana pun. Pilih PDF yang Anda pegang untuk memastikan bahwa itu dokumen ini, tanpa perubahan. Berkas tidak disimpan.',
  checkFile: 'Berkas PDF',
  checkButton: 'Periksa berkas ini',
  comparison: {
    same: 'Berkas Anda adalah dokumen ini, tanpa perubahan.',
    complete:
      'Berkas Anda adalah dokumen ini, tanpa perubahan. Isinya lengkap, dengan semua tanda tangan dan meterai. Unduhan baru juga memuat penanda waktu, yang menjaganya tetap valid selama puluhan tahun.',
    earlier:
      'Berkas Anda adalah versi terdahulu dokumen ini. Isinya tidak diubah, tetapi belum memuat tanda tangan atau meterai yang ditambahkan kemudian.',
    different: 'Berkas Anda tidak cocok. Itu dokumen lain, atau telah diubah atau disimpan ulang.'
  }
};

export const VERIFY_TEXT = { en, id };
