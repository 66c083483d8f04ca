import { releaseUpload } from '@/api/send-document';
import { files } from '@/device/files';
import { storage } from '@/device/storage';
import type { FileKey } from '@/types/files';
import { unsentOf, type Draft, type DraftFile } from './draft';
import { upgraded, type StoredDraft } from './upgrade';

// One entry per draft, so that two browser tabs never overwrite each other's.
const PREFIX = 'draft:';
const listeners = new Set<() => void>();
const announce = () => listeners.forEach(listener => listener());

/** Where a draft's PDFs are kept. Each file that is picked gets a `name` of its own. */
export const draftFileKey = (draftId: string, name = ''): FileKey => `drafts/${draftId}.${name}`;

export function watchDrafts(listener: () => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export async function readDraft(id: string) {
  const stored = await storage.read<StoredDraft>(PREFIX + id);
  return stored && upgraded(stored);
}

/** The drafts on this device, or one user's, newest first. */
export async function readDrafts(userId?: string): Promise<Draft[]> {
  const keys = await storage.keys(PREFIX);
  const drafts = await Promise.all(keys.map(key => readDraft(key.slice(PREFIX.length))));
  return drafts
    .filter(draft => draft !== null)
    .filter(draft => userId === undefined || draft.userId === userId)
    .sort((a, b) => b.savedAt.localeCompare(a.savedAt));
}

export async function saveDraft(draft: Draft) {
  await storage.write(PREFIX + draft.id, draft);
  announce();
}

/** For a file that has left its draft: removes it from the device and from the server. */
export function forgetFile({ key, uploadId }: DraftFile) {
  releaseUpload(uploadId);
  return files.remove(key);
}

async function removeFromDevice({ id }: Draft) {
  await storage.remove(PREFIX + id);
  announce();
  await files.remove(draftFileKey(id));
}

export async function deleteDraft(draft: Draft) {
  await removeFromDevice(draft);
  unsentOf(draft).forEach(({ file }) => releaseUpload(file.uploadId));
}

/** For signing out: removes one user's drafts, in every company, and nobody else's. */
export async function clearDrafts(userId: string) {
  await Promise.all((await readDrafts(userId)).map(removeFromDevice));
}
