import { View } from 'react-native';
import ModalLayer from '../device/ModalLayer';
import useTapShield from '../hooks/useTapShield';
import { common, palette } from '../styles/theme';

// Dims the screen and takes every touch. `onDismiss` is for Android's Back and for Escape.
export default function Overlay({ label, style, onDismiss, onTouchOutside, children }) {
    useTapShield(label);
    return (
        <ModalLayer label={label} onDismiss={onDismiss}>
            <View style={[common.fill, style]}>
                <View
                    onStartShouldSetResponder={() => true}
                    onResponderRelease={(event) => {
                        // Or a browser would go on to click whatever lies underneath.
                        event.preventDefault();
                        onTouchOutside?.();
                    }}
                    style={[common.cover, { backgroundColor: palette.backdrop }]}
                />
                {children}
            </View>
        </ModalLayer>
    );
}
