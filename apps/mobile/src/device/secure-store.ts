import * as SecureStore from 'expo-secure-store';

// Never synced or restored to another device.
const options = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

/** The keychain or keystore. Keys may hold letters, digits, ".", "-" and "_". */
export const secureStore = {
  read: (key: string) => SecureStore.getItemAsync(key, options),
  write: (key: string, value: string) => SecureStore.setItemAsync(key, value, options),
  remove: (key: string) => SecureStore.deleteItemAsync(key, options),
  /** Hears when another copy of the app replaces a value. A phone runs only one. */
  follow: (() => undefined) as (key: string, onReplaced: (value: string) => void) => void
};
