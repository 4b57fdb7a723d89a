import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useIpMask } from './useIpMask';

/** Announces message to screen readers each time it changes to a non-empty string. */
export function useAnnouncement(message) {
  const maskedMessage = useIpMask()(message);
  useEffect(() => {
    if (maskedMessage) {
      AccessibilityInfo.announceForAccessibility(maskedMessage);
    }
  }, [maskedMessage]);
}
