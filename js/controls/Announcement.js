import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Has a screen reader say the text when it appears. No role does that on a phone, and iOS has no live regions. */
export function useAnnouncement(text) {
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}
