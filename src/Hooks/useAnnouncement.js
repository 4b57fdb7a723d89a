import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useIpMask } from './useIpMask';

/** Announces message to screen readers each time it changes to a non-empty string. */
export function useAnnouncement(message) {
  const navigation = useNavigation();
  const maskIps = useIpMask();
  const maskedMessage = maskIps(message);

  useEffect(() => {
    // Screens stay mounted under the focused one and would interrupt its messages.
    if (maskedMessage && navigation.isFocused()) {
      AccessibilityInfo.announceForAccessibility(maskedMessage);
    }
  }, [maskedMessage, navigation]);
}
