import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Reads each new `message` with VoiceOver, because `aria-live` has an effect only on Android. */
export function useErrorAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message && Platform.OS === 'ios')
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
}
