import type { View } from 'react-native';

export function moveReaderTo(view: View | null): void {
  if (view instanceof HTMLElement) view.focus({ preventScroll: true });
}
