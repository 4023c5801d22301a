import { View } from 'react-native';
import ModalLayer from '../device/ModalLayer';
import useTapShield from '../hooks/useTapShield';
import { common } from '../styles/theme';

// Covers the screen. A touch beside its content dismisses it.
export default function Overlay({ label, backdrop, style, onDismiss, children }) {
    useTapShield(label);
    return (
        <ModalLayer label={label} onDismiss={onDismiss}>
            <View style={[common.fill, style]}>
                <View
                    onStartShouldSetResponder={() => true}
                    onResponderRelease={(event) => {
                        // Or a browser would go on to click whatever lies underneath.
                        event.preventDefault();
                        onDismiss?.();
                    }}
                    style={[common.cover, { backgroundColor: backdrop }]}
                />
                {children}
            </View>
        </ModalLayer>
    );
}
