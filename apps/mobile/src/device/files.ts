import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type { FileKey, FileStore } from '@/types/files';

const PDF = 'application/pdf';

// The system may empty the cache folder, which suits downloads but would lose a draft.
const rootOf = (key: string) => (key.startsWith('drafts') ? Paths.document : Paths.cache);
const folder = (name: string) => new Directory(rootOf(name), name);
const fileAt = (key: FileKey) => new File(rootOf(key), key);

function discard(entry: File | Directory) {
  if (entry.exists) entry.delete();
}

// iOS copies this folder, and so the drafts, to iCloud. The call puts `file://` before its path.
if (Platform.OS === 'ios')
  void BlobUtil.ios.excludeFromBackupKey(Paths.document.uri.replace('file://', ''));

function entriesAt(keyStart: FileKey) {
  const nameAt = keyStart.lastIndexOf('/') + 1;
  const parent = keyStart.slice(0, nameAt) as FileKey;
  const entries = folder(parent).exists ? folder(parent).list() : [];
  return { parent, entries: entries.filter(({ name }) => name.startsWith(keyStart.slice(nameAt))) };
}

let partials = 0;

/**
 * Lends `fill` a file to write, which takes the key's place only when `keep` is called. So a full
 * disk, a cut connection or a crash never leaves half a file under a key.
 */
export async function writeAside<Result>(
  key: FileKey,
  fill: (partial: File, keep: () => Promise<void>) => Promise<Result>
) {
  const aside: FileKey = `downloads/partial/${++partials}`;
  const target = fileAt(key);
  try {
    fileAt(aside).create({ intermediates: true, overwrite: true });
    return await fill(fileAt(aside), async () => {
      target.parentDirectory.create({ intermediates: true, idempotent: true });
      await fileAt(aside).move(target, { overwrite: true });
    });
  } finally {
    discard(fileAt(aside));
  }
}

export const fileUri = (key: FileKey) => fileAt(key).uri;

export const files: FileStore = {
  has: async key => fileAt(key).exists,

  write: (key, bytes) =>
    writeAside(key, (partial, keep) => {
      partial.write(bytes);
      return keep();
    }),

  readBytes: key => fileAt(key).bytes(),

  readText: key => fileAt(key).text(),

  list(keyStart) {
    const { parent, entries } = entriesAt(keyStart);
    return entries.map(({ name }): FileKey => `${parent}${name}`);
  },

  remove: async keyStart => entriesAt(keyStart).entries.forEach(discard),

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

  async clearCaches() {
    ['downloads', 'DocumentPicker', 'Camera'].map(folder).forEach(discard);
  },

  async clear() {
    discard(folder('drafts'));
    await files.clearCaches();
  }
};
