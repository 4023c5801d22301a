import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useAnnouncement from '../hooks/useAnnouncement';
import { CLEAR_OF_ACTION_BAR, palette } from '../styles/theme';
import Words from './Words';

export default function Toast({ message }) {
    useAnnouncement(message);
    return (
        <View
            role="alert"
            style={[styles.toast, { bottom: useSafeAreaInsets().bottom + CLEAR_OF_ACTION_BAR }]}
        >
            <Words kind="label">{message}</Words>
        </View>
    );
}

const styles = StyleSheet.create({
    toast: {
        position: 'absolute',
        alignSelf: 'center',
        paddingVertical: 14,
        paddingHorizontal: 24,
        borderRadius: 10,
        backgroundColor: palette.white,
        boxShadow: `0 4px 16px ${palette.backdrop}`,
        pointerEvents: 'none',
    },
});
