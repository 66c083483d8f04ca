import AsyncStorage from '@react-native-async-storage/async-storage';

/** Where the signed-in user, their company and their cached lists wait for the next start. */
export const sessionCache: Pick<typeof AsyncStorage, 'getItem' | 'setItem' | 'removeItem'> =
  AsyncStorage;
