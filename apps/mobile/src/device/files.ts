import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileKey, FileStore } from '@/types/files';

const PDF = 'application/pdf';

// The system may empty the cache folder, which suits downloads but would lose a draft.
const rootOf = (key: string) => (key.startsWith('drafts') ? Paths.document : Paths.cache);
const folder = (name: string) => new Directory(rootOf(name), name);
const fileAt = (key: FileKey) => new File(rootOf(key), key);

function discard(entry: File | Directory) {
  if (entry.exists) entry.delete();
}

export const fileUri = (key: FileKey) => fileAt(key).uri;

export const files: FileStore = {
  has: async key => fileAt(key).exists,

  async write(key, bytes) {
    // Written aside first, so that a full disk or a crash never leaves half a PDF under its key.
    const partial = fileAt(`${key}.partial`);
    try {
      partial.create({ intermediates: true, overwrite: true });
      partial.write(bytes);
    } catch (error) {
      discard(partial);
      throw error;
    }
    await partial.move(fileAt(key), { overwrite: true });
  },

  async remove(keyStart) {
    const [area = '', nameStart = ''] = keyStart.split('/');
    const entries = folder(area).exists ? folder(area).list() : [];
    entries.filter(entry => entry.name.startsWith(nameStart)).forEach(discard);
  },

  // React Native's FormData streams a file that is described like this.
  uploadPart: async key =>
    ({ uri: fileUri(key), name: 'document.pdf', type: PDF }) as unknown as Blob,

  async share(key, fileName) {
    // The receiving app may read the copy after the sheet closes, so it stays until the next one.
    const outgoing = folder('downloads/shared');
    discard(outgoing);
    outgoing.create({ intermediates: true });
    const copy = new File(outgoing, fileName);
    await fileAt(key).copy(copy);
    await shareAsync(copy.uri, { mimeType: PDF, UTI: 'com.adobe.pdf', dialogTitle: fileName });
  },

  async clear() {
    ['drafts', 'downloads', 'DocumentPicker', 'Camera'].map(folder).forEach(discard);
  }
};
