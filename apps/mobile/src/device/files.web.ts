import { clear, createStore, delMany, get, keys, set } from 'idb-keyval';
import type { FileKey, FileStore } from '@/types/files';

const drafts = createStore('esign', 'draft-files');
// Like the session, downloads end with the tab.
const downloads = new Map<FileKey, { blob: Blob; uri: string }>();

const isDraft = (key: FileKey) => key.startsWith('drafts');
const asPdf = (bytes: Uint8Array<ArrayBuffer>) => new Blob([bytes], { type: 'application/pdf' });

export async function fileBlob(key: FileKey): Promise<Blob> {
  // Drafts are stored as bytes, because Safari's private mode refuses to store a Blob.
  const bytes = isDraft(key) ? await get<Uint8Array<ArrayBuffer>>(key, drafts) : undefined;
  const blob = bytes ? asPdf(bytes) : downloads.get(key)?.blob;
  if (!blob) throw new Error(`No file is stored as ${key}`);
  return blob;
}

export async function keepBlob(key: FileKey, blob: Blob) {
  if (isDraft(key)) await set(key, new Uint8Array(await blob.arrayBuffer()), drafts);
  else downloads.set(key, { blob, uri: URL.createObjectURL(blob) });
}

/** Only a download has one. */
export const fileUri = (key: FileKey) => downloads.get(key)?.uri ?? '';

function discard(key: FileKey) {
  URL.revokeObjectURL(fileUri(key));
  downloads.delete(key);
}

export const files: FileStore = {
  has: async key => (isDraft(key) ? (await keys(drafts)).includes(key) : downloads.has(key)),

  write: (key, bytes) => keepBlob(key, asPdf(bytes)),

  readBytes: async key => new Uint8Array(await (await fileBlob(key)).arrayBuffer()),

  readText: async key => (await fileBlob(key)).text(),

  list: keyStart => [...downloads.keys()].filter(key => key.startsWith(keyStart)),

  async remove(keyStart) {
    const matches = (key: string) => key.startsWith(keyStart);
    if (isDraft(keyStart)) await delMany((await keys<string>(drafts)).filter(matches), drafts);
    else files.list(keyStart).forEach(discard);
  },

  uploadPart: fileBlob,

  async share(key, fileName) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await fileBlob(key));
    link.download = fileName;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
  },

  clearCaches: () => files.remove('downloads/'),

  async clear() {
    await files.clearCaches();
    await clear(drafts);
  }
};
