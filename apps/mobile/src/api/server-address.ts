import { storage } from '@/device/storage';
import { createStore, useStore } from './store';

const STORAGE_KEY = 'server-address';
const LOOPBACK = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/;

/** Reads an address as people type or paste it. Plain HTTP is for this device only. */
export function parseServerAddress(
  typed: string
): { origin: string } | { problem: 'malformed' | 'insecure' } {
  const text = typed.trim();
  const hasScheme = /^[a-z][a-z\d+.-]*:\/\//i.test(text);
  let url: URL;
  try {
    url = new URL(hasScheme ? text : `https://${text}`);
  } catch {
    return { problem: 'malformed' };
  }
  const host = url.host.toLowerCase();
  const isLoopback = LOOPBACK.test(url.hostname.toLowerCase());
  if (!/^https?:$/.test(url.protocol) || url.username || !/^[\w.:[\]-]+$/.test(host)) {
    return { problem: 'malformed' };
  }
  if (url.protocol === 'http:' && !isLoopback) return { problem: 'insecure' };
  return { origin: `${!hasScheme && isLoopback ? 'http:' : url.protocol}//${host}` };
}

function builtInAddress() {
  const page = process.env.EXPO_OS === 'web' ? location.origin : '';
  const address = parseServerAddress(process.env.EXPO_PUBLIC_SERVER_URL || page);
  return 'origin' in address ? address.origin : null;
}

/** The server's origin, or null in a build that names none, until the user does. */
export const serverAddress = createStore<string | null>(null);

export async function restoreServerAddress() {
  serverAddress.set((await storage.read<string>(STORAGE_KEY)) ?? builtInAddress());
}

export async function saveServerAddress(origin: string) {
  await storage.write(STORAGE_KEY, origin);
  serverAddress.set(origin);
}

/** The server's address as it is shown to people. */
export function useServerHost() {
  return useStore(serverAddress)?.replace(/^https?:\/\//, '');
}
