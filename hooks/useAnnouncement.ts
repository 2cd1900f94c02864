// Makes screen readers speak a message when it appears.

import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** iOS has no live regions, so the `alert` role alone is not spoken there. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
