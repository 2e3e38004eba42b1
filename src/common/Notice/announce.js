import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Has a screen reader say this. */
export const announce = text =>
  AccessibilityInfo.announceForAccessibility(text);

/** Says the text whenever it changes. iOS has no live regions to do so. */
export const useAnnouncement = text => {
  useEffect(() => {
    if (text) {
      announce(text);
    }
  }, [text]);
};
