import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import onBackKey from './backKey';

// A plain view, because iOS cannot present a dialog or the share sheet while a Modal is closing.
export default function ModalLayer({ label, onDismiss, children }) {
    useEffect(() => onBackKey(onDismiss), [onDismiss]);

    return (
        <View
            role="dialog"
            aria-modal
            aria-label={label}
            onAccessibilityEscape={onDismiss}
            style={StyleSheet.absoluteFill}
        >
            {children}
        </View>
    );
}
