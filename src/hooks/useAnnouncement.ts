import {useEffect} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';

/** Reads `message` aloud with VoiceOver, which ignores the `aria-live` that TalkBack follows. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
