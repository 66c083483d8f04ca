import { LIMITS } from '@esign/domain';
import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from '@/types/picked-file';

export async function pickPdfs<T>(multiple: boolean, take: (picked: PickedFile[]) => Promise<T>) {
  const { assets } = await getDocumentAsync({ type: 'application/pdf', base64: false, multiple });
  assets?.forEach(({ uri }) => URL.revokeObjectURL(uri));
  return take(
    (assets ?? [])
      .flatMap(({ file }) => file ?? [])
      .map(file => ({
        name: file.name,
        read: async () =>
          file.size > LIMITS.pdfBytes ? null : new Uint8Array(await file.arrayBuffer())
      }))
  );
}
