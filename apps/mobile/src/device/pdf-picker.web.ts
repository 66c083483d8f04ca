import { LIMITS } from '@esign/domain';
import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from '@/types/files';

/** Null when the user backs out. */
export async function pickPdf(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type: 'application/pdf', base64: false });
  if (!assets?.[0]?.file) return null;
  const { file, uri } = assets[0];
  URL.revokeObjectURL(uri);
  const bytes = file.size > LIMITS.pdfBytes ? null : new Uint8Array(await file.arrayBuffer());
  return { name: file.name, bytes };
}
