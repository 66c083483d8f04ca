import { HELD_UPLOADS } from '../limits';
import type { ErrorDefinitions } from './definition';

const { files, megabytes } = HELD_UPLOADS;

export const sendingErrors = {
  upload_not_held: {
    status: 404,
    en: 'The server does not hold this file. Upload it again.',
    id: 'Berkas ini tidak tersimpan di server. Unggah lagi.'
  },
  upload_allowance_exceeded: {
    status: 409,
    en: `The server holds at most ${files} of your unsent files, ${megabytes} MB in all. Send or discard some first.`,
    id: `Server menyimpan paling banyak ${files} berkas Anda yang belum dikirim, seluruhnya ${megabytes} MB. Kirim atau buang sebagian terlebih dahulu.`
  },
  send_withdrawn: {
    status: 409,
    en: 'This send was stopped, and made no document. Send it again with a new key.',
    id: 'Pengiriman ini dihentikan dan tidak menghasilkan dokumen. Kirim lagi dengan kunci baru.'
  }
} satisfies ErrorDefinitions;
