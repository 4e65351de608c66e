import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Has VoiceOver speak `text` when it appears or changes. The roles `alert` and `dialog` do not do that on iOS. */
export function useAnnouncement(text: string | null): void {
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}
