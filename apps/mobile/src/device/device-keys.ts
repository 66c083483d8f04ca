import type { DeviceKey } from '@/types/biometrics';
import { secureStore } from './secure-store';

const ENTRY = 'device-keys';
/** Some keychains refuse a value over 2 KB. Whoever drops off the end signs with a code again. */
const MOST_KEYS = 5;

/** The keys of everyone who turned biometrics on here, the latest first. They outlive sign-out. */
export async function readDeviceKeys(): Promise<DeviceKey[]> {
  // A keystore that was reset cannot be read, which is the same as holding no key.
  const stored = await secureStore.read(ENTRY).catch(() => null);
  return stored ? (JSON.parse(stored) as DeviceKey[]) : [];
}

async function keysOfOthers(userId: string) {
  return (await readDeviceKeys()).filter(key => key.userId !== userId);
}

export async function saveDeviceKey(key: DeviceKey) {
  const keys = [key, ...(await keysOfOthers(key.userId))].slice(0, MOST_KEYS);
  await secureStore.write(ENTRY, JSON.stringify(keys));
}

export async function forgetDeviceKey(userId: string) {
  await secureStore.write(ENTRY, JSON.stringify(await keysOfOthers(userId)));
}

export function forgetAllDeviceKeys() {
  return secureStore.remove(ENTRY);
}
