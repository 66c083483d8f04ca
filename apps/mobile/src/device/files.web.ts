import { clear, createStore, delMany, get, keys, set } from 'idb-keyval';
import type { FileKey, FileStore } from '@/types/files';

const drafts = createStore('esign', 'draft-files');
// Like the session, downloads end with the tab.
const downloads = new Map<FileKey, Blob>();

const isDraft = (key: FileKey) => key.startsWith('drafts');
const asPdf = (bytes: Uint8Array<ArrayBuffer>) => new Blob([bytes], { type: 'application/pdf' });

export async function fileBlob(key: FileKey): Promise<Blob> {
  // Drafts are stored as bytes, because Safari's private mode refuses to store a Blob.
  const bytes = isDraft(key) ? await get<Uint8Array<ArrayBuffer>>(key, drafts) : undefined;
  const blob = bytes ? asPdf(bytes) : downloads.get(key);
  if (!blob) throw new Error(`No file is stored as ${key}`);
  return blob;
}

export const files: FileStore = {
  has: async key => (isDraft(key) ? (await keys(drafts)).includes(key) : downloads.has(key)),

  async write(key, bytes) {
    if (isDraft(key)) await set(key, bytes, drafts);
    else downloads.set(key, asPdf(bytes));
  },

  async remove(keyStart) {
    const matches = (key: string) => key.startsWith(keyStart);
    if (isDraft(keyStart)) await delMany((await keys<string>(drafts)).filter(matches), drafts);
    else [...downloads.keys()].filter(matches).forEach(key => downloads.delete(key));
  },

  uploadPart: fileBlob,

  async share(key, fileName) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await fileBlob(key));
    link.download = fileName;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
  },

  async clear() {
    downloads.clear();
    await clear(drafts);
  }
};
