import { LIMITS } from '@esign/domain';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { PickedFile } from '@/types/picked-file';

/** Hands `take` the chosen files, or none if the user backs out. They last only until it is done. */
export async function pickPdfs<T>(multiple: boolean, take: (picked: PickedFile[]) => Promise<T>) {
  // Chat and mail apps often save a PDF with no type.
  const { assets } = await getDocumentAsync({
    type: ['application/pdf', 'application/octet-stream'],
    multiple
  });
  const copies = (assets ?? []).map(({ name, uri }) => ({ name, copy: new File(uri) }));
  try {
    return await take(
      copies.map(({ name, copy }) => ({
        name,
        read: async () => (copy.size > LIMITS.pdfBytes ? null : copy.bytes())
      }))
    );
  } finally {
    copies.forEach(({ copy }) => copy.delete());
  }
}
