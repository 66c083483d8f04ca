import type { Language } from './language';
import type { Role } from './rules/roles';
import type { DocumentStatus, FieldState } from './rules/turn';
import type { CertificateState, Verification } from './wire/signers';

/** What the app, the portal, mail and PDFs all call each of a set of values. */
type Names<Value extends string> = Record<Language, Record<Value, string>>;

export const ROLE_NAMES: Names<Role> = {
  en: { admin: 'Admin', sender: 'Sender', signer: 'Signer', viewer: 'Viewer' },
  id: { admin: 'Admin', sender: 'Pengirim', signer: 'Penanda tangan', viewer: 'Pemantau' }
};

export const STATUS_NAMES: Names<DocumentStatus> = {
  en: {
    draft: 'Draft',
    sent: 'Sent',
    in_progress: 'In progress',
    completed: 'Completed',
    expired: 'Expired',
    cancelled: 'Cancelled',
    rejected: 'Rejected'
  },
  id: {
    draft: 'Draf',
    sent: 'Terkirim',
    in_progress: 'Dalam proses',
    completed: 'Selesai',
    expired: 'Kedaluwarsa',
    cancelled: 'Dibatalkan',
    rejected: 'Ditolak'
  }
};

export const FIELD_STATE_NAMES: Names<FieldState> = {
  en: { waiting: 'Waiting', ready: 'Their turn', signed: 'Signed', rejected: 'Rejected' },
  id: { waiting: 'Menunggu', ready: 'Gilirannya', signed: 'Ditandatangani', rejected: 'Menolak' }
};

export const VERIFICATION_NAMES: Names<Verification> = {
  en: { pending: 'Pending', verified: 'Verified', rejected: 'Rejected' },
  id: { pending: 'Menunggu', verified: 'Terverifikasi', rejected: 'Ditolak' }
};

export const CERTIFICATE_STATE_NAMES: Names<CertificateState> = {
  en: {
    none: 'No certificate',
    requested: 'Requested',
    active: 'Active',
    expired: 'Expired',
    revoked: 'Revoked'
  },
  id: {
    none: 'Belum ada sertifikat',
    requested: 'Diajukan',
    active: 'Aktif',
    expired: 'Kedaluwarsa',
    revoked: 'Dicabut'
  }
};
