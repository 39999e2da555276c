import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Makes VoiceOver read `message` when it changes, because `aria-live` has no effect on iOS. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message === undefined || Platform.OS !== 'ios') return;
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
}
