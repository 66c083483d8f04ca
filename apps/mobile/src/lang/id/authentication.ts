import type { authentication as english } from '../en/authentication';

export const authentication: typeof english = {
  methods: {
    face: 'pindai wajah',
    fingerprint: 'sidik jari',
    iris: 'pindai iris',
    biometrics: 'biometrik'
  },
  signDocuments: count =>
    count === 1 ? 'Tanda tangani dokumen ini' : `Tanda tangani ${count} dokumen`,
  signIn: 'Masuk ke eSign Business',
  withCode: 'Gunakan kode saja',
  withPassword: 'Gunakan kata sandi',

  codeTitle: 'Periksa email Anda',
  codeLabel: 'Kode 6 digit',
  sending: 'Mengirim kode Anda',
  sentTo: (email, minutes) =>
    `Masukkan kode 6 digit yang kami kirim ke ${email}. Kode berlaku ${minutes} menit.`,
  checking: 'Memeriksa…',
  paste: 'Tempel',
  nothingToPaste: 'Tidak ada kode untuk ditempel. Salin dari email, atau ketik kodenya.',
  resend: 'Kirim kode baru',
  resendIn: seconds => `Kode baru: ${seconds} dtk`,
  spent: 'Kode ini sudah kedaluwarsa atau percobaannya habis. Minta kode baru.',
  tooSoonTitle: 'Tunggu sebentar',
  tooSoon: seconds =>
    `Kode lain dikirim kurang dari semenit lalu. Kode baru akan kami kirim dalam ${seconds} detik.`,

  settingTitle: 'Biometrik',
  settingHint: method => `Masuk dan tanda tangani dokumen dengan ${method}`,
  unavailable: 'Belum diatur di perangkat ini. Anda menandatangani dengan kode dari email.',
  enrolTitle: method => `Aktifkan ${method}`,
  enrolIntro: method =>
    `Masukkan kata sandi Anda, lalu kami kirim kode lewat email. Siapa pun yang dapat membuka perangkat ini dengan ${method} akan dapat menandatangani atas nama Anda.`,
  password: 'Kata sandi',
  sendCode: 'Kirim kode',
  turnOffTitle: method => `Nonaktifkan ${method}?`,
  turnOffMessage: 'Anda akan masuk dengan kata sandi dan menandatangani dengan kode dari email.',
  turnOff: 'Nonaktifkan'
};
