import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useAnnouncement from '../hooks/useAnnouncement';
import useToolbarFit from '../hooks/useToolbarFit';
import { common, palette } from '../styles/theme';
import Words from './Words';

// Just under the toolbar, near the buttons that it answers and clear of the tutorial's card.
export default function Toast({ message }) {
    useAnnouncement(message);
    const top = useSafeAreaInsets().top + (useToolbarFit().isOneRow ? 94 : 134);
    return (
        <View style={[styles.layer, { top }]}>
            <View role="alert" style={styles.toast}>
                <Words kind="label" style={common.centredText}>
                    {message}
                </Words>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    layer: {
        position: 'absolute',
        left: 12,
        right: 12,
        alignItems: 'center',
        pointerEvents: 'none',
    },
    toast: {
        ...common.overCanvas,
        paddingVertical: 14,
        paddingHorizontal: 24,
        borderRadius: 10,
        backgroundColor: palette.white,
        boxShadow: `0 4px 16px ${palette.backdrop}`,
    },
});
