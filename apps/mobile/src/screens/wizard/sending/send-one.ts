import { ApiFailure, refusalOf } from '@/api';
import { sendHeldUpload, sendWithFile } from '@/api/send-document';
import type { DraftFile } from '../drafts/draft';

/** From the server's copy of the file if it still has one, and otherwise from the device's. */
export async function sendFile(
  { key, uploadId }: DraftFile,
  sending: Parameters<typeof sendWithFile>[1]
) {
  try {
    sending.onProgress(uploadId ? 1 : 0);
    if (uploadId) return await sendHeldUpload(uploadId, sending);
  } catch (error) {
    if (!refusalOf(error, 'upload_not_held')) throw error;
  }
  return sendWithFile(key, sending);
}

/** After silence, Stop or a server's own fault, the document may have been made all the same. */
export function madeNothing(error: unknown) {
  if (!(error instanceof ApiFailure)) return true;
  // Another tab has used this draft's key, and only the server can say to what end.
  if (refusalOf(error, 'idempotency_key_reused', 'send_withdrawn')) return false;
  return (error.status ?? 500) < 500 || error.code === 'storage_full';
}
