import type { AxiosProgressEvent } from 'axios';
import { Platform } from 'react-native';

/**
 * How many bytes of an upload the socket has taken. React Native's ProgressRequestBody on Android
 * counts each byte alone and again with its block. axios caps that count, so the raw event is read.
 */
export function uploadedBytes({ event }: AxiosProgressEvent) {
  const { loaded } = event as ProgressEvent;
  return Platform.OS === 'android' ? loaded / 2 : loaded;
}
