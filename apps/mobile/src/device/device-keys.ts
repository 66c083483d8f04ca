import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY
} from 'expo-secure-store';
import type { DeviceKey } from '@/types/biometrics';

const ENTRY = 'device-keys';
// Never copied to a backup or to another phone.
const THIS_DEVICE_ONLY = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

/** The keys of everyone who turned biometrics on here, the latest first. They outlive sign-out. */
export async function readDeviceKeys(): Promise<DeviceKey[]> {
  const stored = await getItemAsync(ENTRY, THIS_DEVICE_ONLY);
  return stored ? (JSON.parse(stored) as DeviceKey[]) : [];
}

export async function writeDeviceKeys(keys: DeviceKey[]): Promise<void> {
  await setItemAsync(ENTRY, JSON.stringify(keys), THIS_DEVICE_ONLY);
}

export async function forgetAllDeviceKeys(): Promise<void> {
  await deleteItemAsync(ENTRY, THIS_DEVICE_ONLY);
}
