import type { PdfErrorCode } from '@esign/domain';
import { inspectPdf } from '@esign/pades/inspect';
import { files } from '@/device/files';
import { randomUUID } from '@/device/random';
import type { DraftFile } from './drafts/draft';
import { draftFileKey } from './drafts/draft-store';

/** Checks what can be checked of a file without the server, and keeps a copy of one that passes. */
export async function takeIn(
  name: string,
  bytes: Uint8Array<ArrayBuffer> | null,
  draftId: string
): Promise<DraftFile | PdfErrorCode> {
  if (!bytes) return 'file_too_large';
  const verdict = inspectPdf(bytes);
  if (!verdict.ok) return verdict.code;

  const key = draftFileKey(draftId, `${randomUUID()}.pdf`);
  await files.write(key, bytes);
  // A mark as large as most of its page is a watermark, and avoiding it would leave no room.
  const takenAreas = verdict.takenAreas.filter(({ w, h }) => w * h < 0.5);
  return {
    key,
    name,
    size: bytes.length,
    pages: verdict.pages,
    signed: verdict.signed,
    takenAreas
  };
}

/** Whether this very file, under this name, has been picked before. */
export async function isAmong(kept: readonly DraftFile[], name: string, bytes: Uint8Array) {
  for (const file of kept) {
    if (file.refusal || file.name !== name || file.size !== bytes.length) continue;
    if ((await files.readBytes(file.key)).every((byte, at) => byte === bytes[at])) return true;
  }
  return false;
}
