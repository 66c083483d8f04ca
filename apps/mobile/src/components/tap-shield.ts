import type { LayoutRectangle } from 'react-native';

/** On a phone a view would be mounted too late to catch the tap, so controls only ignore it. */
export function raiseShield(_area: LayoutRectangle): () => void {
  return () => undefined;
}
