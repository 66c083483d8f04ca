import { getStringAsync, setStringAsync } from 'expo-clipboard';

export const clipboard = {
  /** Empty when the user, or their browser, does not allow pasting. */
  read: () => getStringAsync().catch(() => ''),
  write: (text: string) => setStringAsync(text)
};
