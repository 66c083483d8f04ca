import AsyncStorage from '@react-native-async-storage/async-storage';
import { files } from '@/device/files';
import { storage } from '@/device/storage';
import type { FileKey } from '@/types/files';
import type { Draft } from './draft';

// One entry per draft, so that two browser tabs never overwrite each other's.
const PREFIX = 'draft:';
const listeners = new Set<() => void>();
const announce = () => listeners.forEach(listener => listener());

const storedKeys = async () =>
  (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(PREFIX));

/** Where a draft's PDF is kept. Each file that is picked gets a `version` of its own. */
export const draftFileKey = (draftId: string, version = ''): FileKey =>
  `drafts/${draftId}.${version}`;

export function watchDrafts(listener: () => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export const readDraft = (id: string) => storage.read<Draft>(PREFIX + id);

/** Every draft on this device, newest first. */
export async function readDrafts(): Promise<Draft[]> {
  const drafts = await Promise.all((await storedKeys()).map(key => storage.read<Draft>(key)));
  return drafts.filter(draft => draft !== null).sort((a, b) => b.savedAt.localeCompare(a.savedAt));
}

export async function saveDraft(draft: Draft) {
  await storage.write(PREFIX + draft.id, draft);
  announce();
}

export async function deleteDraft(id: string) {
  await storage.remove(PREFIX + id);
  announce();
  await files.remove(draftFileKey(id));
}

/** For signing out: removes every draft and every file that the app keeps. */
export async function clearDrafts() {
  await Promise.all([files.clear(), ...(await storedKeys()).map(storage.remove)]);
  announce();
}
