import type { Role, Wording } from '@esign/domain';

export const ROLE_NAMES: Record<Role, Wording> = {
  admin: { en: 'Admin', id: 'Admin' },
  sender: { en: 'Sender', id: 'Pengirim' },
  signer: { en: 'Signer', id: 'Penanda tangan' },
  viewer: { en: 'Viewer', id: 'Pembaca' }
};
