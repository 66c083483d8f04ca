import type { ErrorDefinitions } from './definition';

export const signerErrors = {
  signer_exists: {
    status: 409,
    en: 'A signer with this email is already registered.',
    id: 'Penanda tangan dengan email ini sudah terdaftar.'
  },
  signer_not_verified: {
    status: 409,
    en: 'Your identity must be verified before you can sign.',
    id: 'Identitas Anda harus diverifikasi sebelum dapat menandatangani.'
  },
  certificate_required: {
    status: 409,
    en: 'You need an active certificate to sign.',
    id: 'Anda memerlukan sertifikat aktif untuk menandatangani.'
  }
} satisfies ErrorDefinitions;
