export const TEXT = {
  en: {
    email: 'Email',
    fullName: 'Full name',
    phone: 'Phone',
    password: 'New password',
    confirmation: 'Confirm password',
    rules: {
      length: 'At least 8 characters',
      upperCase: 'An upper-case letter',
      digit: 'A digit',
      symbol: 'A symbol'
    },
    openApp: 'Open the app',
    join: (company: string) => `Join ${company}`,
    role: 'Role',
    accept: 'Accept invitation',
    keepsPassword: 'You already have an account, and its password stays the same.',
    joined: (company: string) => `You have joined ${company}`,
    signInAs: (email: string) => `Sign in to the app as ${email}.`,
    reset: 'Set a new password',
    save: 'Save password',
    saved: 'Your password is changed',
    signedOut: 'You have been signed out everywhere, and biometrics must be turned on again.',
    forgot: 'Forgot your password?',
    send: 'Send me a link',
    sent: 'Check your mail',
    sentIfKnown: {
      reset: 'If this address has an account, a link is on its way. It works for one hour.',
      invite:
        'If this address is still invited, a new link is on its way. If none comes, ask the company’s admin to invite you again.'
    },
    used: 'You have already used this link',
    usedAdvice:
      'It worked, and there is nothing more to do here. Sign in to the app with your password.',
    spent: 'This link no longer works',
    newLink: 'Get a new link'
  },
  id: {
    email: 'Email',
    fullName: 'Nama lengkap',
    phone: 'Nomor telepon',
    password: 'Kata sandi baru',
    confirmation: 'Ulangi kata sandi',
    rules: {
      length: 'Minimal 8 karakter',
      upperCase: 'Satu huruf besar',
      digit: 'Satu angka',
      symbol: 'Satu simbol'
    },
    openApp: 'Buka aplikasi',
    join: (company: string) => `Bergabung dengan ${company}`,
    role: 'Peran',
    accept: 'Terima undangan',
    keepsPassword: 'Anda sudah punya akun, dan kata sandinya tidak berubah.',
    joined: (company: string) => `Anda telah bergabung dengan ${company}`,
    signInAs: (email: string) => `Masuk ke aplikasi sebagai ${email}.`,
    reset: 'Buat kata sandi baru',
    save: 'Simpan kata sandi',
    saved: 'Kata sandi Anda telah diganti',
    signedOut: 'Anda telah dikeluarkan dari semua perangkat, dan biometrik perlu diaktifkan lagi.',
    forgot: 'Lupa kata sandi?',
    send: 'Kirim tautan',
    sent: 'Periksa email Anda',
    sentIfKnown: {
      reset: 'Jika alamat ini punya akun, tautan sedang dikirim. Tautan berlaku satu jam.',
      invite:
        'Jika alamat ini masih diundang, tautan baru sedang dikirim. Jika tidak datang, minta admin perusahaan mengundang Anda lagi.'
    },
    used: 'Tautan ini sudah Anda pakai',
    usedAdvice: 'Prosesnya sudah berhasil. Masuk ke aplikasi dengan kata sandi Anda.',
    spent: 'Tautan ini tidak berlaku lagi',
    newLink: 'Minta tautan baru'
  }
};
