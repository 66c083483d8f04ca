import { Platform } from 'react-native';

/** What axios makes of a phone's progress event. Android counts each uploaded byte twice. */
export function progressEvent(way: 'upload' | 'download', fraction: number, total = 1000) {
  const counted = fraction * total * (way === 'upload' && Platform.OS === 'android' ? 2 : 1);
  const loaded = Math.min(counted, total);
  return { loaded, total, progress: loaded / total, event: { loaded: counted, total } };
}
