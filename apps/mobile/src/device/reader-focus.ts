import { AccessibilityInfo, type View } from 'react-native';

/** Moves the screen reader to a view, which must be `accessible` with a `tabIndex` of -1. */
export function moveReaderTo(view: View | null): void {
  if (view) AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}
