import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Says on iOS, which has no live regions, what `aria-live` says elsewhere. */
export function useAnnouncement(message: string | null) {
  useEffect(() => {
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
