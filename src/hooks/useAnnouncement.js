import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

// On tablets a screen reader does not speak what merely appears.
export default function useAnnouncement(message) {
    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(message);
    }, [message]);
}
