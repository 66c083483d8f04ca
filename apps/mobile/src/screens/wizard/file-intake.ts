import { LIMITS, tidyLine, type PdfErrorCode } from '@esign/domain';
import { inspectPdf } from '@esign/pades/inspect';
import { randomUUID } from 'expo-crypto';
import { files } from '@/device/files';
import type { PickedFile } from '@/types/files';
import type { DraftFile } from './drafts/draft';
import { draftFileKey } from './drafts/draft-store';

export function titleFromFileName(name: string) {
  const words = tidyLine(
    name
      .trim()
      .replace(/(\.docx?|\.xlsx?)?(\.pdf)+$/i, '')
      .replace(/_+/g, ' ')
  );
  return tidyLine(words.slice(0, LIMITS.titleLength));
}

/** Gives a picked file the server's verdict, and keeps a copy of one that passes. */
export async function takeIn(
  { name, bytes }: PickedFile,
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
