import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { Directory } from 'expo-file-system';
import { Dimensions } from 'react-native';

const usualWindow = Dimensions.get('window');

afterEach(() => act(async () => Dimensions.set({ window: usualWindow })));

/** A 320-point phone with its text at 200%, until the test ends. */
export const enlargeText = () =>
  Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale: 2 } });

export async function storedOnDevice() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

export function filesIn(root: Directory, name: string) {
  const folder = new Directory(root, name);
  return folder.exists ? folder.list().map(entry => entry.name) : [];
}

export const nativePages = () => screen.UNSAFE_queryAllByType('NativePdf');

/** The words that React rendered again, or for the first time, because of `change`. */
export async function redrawnBy(change: () => unknown) {
  const texts = () => screen.queryAllByText(/\S/, { includeHiddenElements: true });
  const before = new Set(texts().map(({ props }) => props));
  await change();
  return texts()
    .filter(({ props }) => !before.has(props))
    .map(text => text.children.join(''));
}
