import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads `message` out when it appears or changes. On a phone, `role="alert"` alone does not. */
export const useAnnouncement = message =>
    useEffect(() => {
        if (message) {
            AccessibilityInfo.announceForAccessibility(message);
        }
    }, [message]);
