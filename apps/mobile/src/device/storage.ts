import AsyncStorage from '@react-native-async-storage/async-storage';

/** Small JSON values that outlive the app and a sign-out. Secrets go to `secureStore`. */
export const storage = {
  async read<T>(key: string): Promise<T | null> {
    const json = await AsyncStorage.getItem(key);
    return json === null ? null : (JSON.parse(json) as T);
  },
  write: (key: string, value: unknown) => AsyncStorage.setItem(key, JSON.stringify(value)),
  remove: (key: string) => AsyncStorage.removeItem(key),
  keys: async (prefix: string) =>
    (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(prefix))
};
