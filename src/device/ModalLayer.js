import { useEffect } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';

// A plain view, because iOS cannot present a dialog or the share sheet while a Modal is closing.
export default function ModalLayer({ label, onDismiss, children }) {
    useEffect(() => {
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            onDismiss?.();
            return true;
        });
        return () => subscription.remove();
    }, [onDismiss]);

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
