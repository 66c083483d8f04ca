import { LIMITS } from '@esign/domain';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { PickedFile } from '@/types/files';

/** Null when the user backs out. */
export async function pickPdf(): Promise<PickedFile | null> {
  // Chat and mail apps often save a PDF with no type.
  const { assets } = await getDocumentAsync({
    type: ['application/pdf', 'application/octet-stream']
  });
  if (!assets?.[0]) return null;
  const copy = new File(assets[0].uri);
  try {
    return { name: assets[0].name, bytes: copy.size > LIMITS.pdfBytes ? null : await copy.bytes() };
  } finally {
    copy.delete();
  }
}
