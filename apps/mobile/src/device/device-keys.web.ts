import type { DeviceKey } from '@/types/biometrics';

// A browser has no biometrics to guard a key with, so it never holds one.

export function readDeviceKeys(): Promise<DeviceKey[]> {
  return Promise.resolve([]);
}

export function writeDeviceKeys(): Promise<void> {
  return Promise.resolve();
}

export function forgetAllDeviceKeys(): Promise<void> {
  return Promise.resolve();
}
