import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak each new `message`. VoiceOver ignores `alert` and `aria-live`. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message !== undefined) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
