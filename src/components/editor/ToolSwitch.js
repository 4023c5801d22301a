import { StyleSheet, View } from 'react-native';
import { palette } from '../../styles/theme';
import ToolButton from './ToolButton';

// The platform's own switch is too large for the toolbar, and would bring a color with it.
export default function ToolSwitch({ isOn = false, onChange, ...buttonProps }) {
    return (
        <ToolButton
            {...buttonProps}
            role="switch"
            aria-checked={isOn}
            onPress={() => onChange(!isOn)}
        >
            <View style={[styles.track, isOn && styles.trackOn]}>
                <View style={[styles.knob, isOn && styles.knobOn]} />
            </View>
        </ToolButton>
    );
}

const styles = StyleSheet.create({
    track: {
        width: 36,
        marginVertical: 2,
        padding: 2,
        borderRadius: 10,
        borderWidth: 2,
        borderColor: palette.silver,
    },
    trackOn: { alignItems: 'flex-end', borderColor: palette.white, backgroundColor: palette.white },
    knob: { width: 12, height: 12, borderRadius: 6, backgroundColor: palette.silver },
    knobOn: { backgroundColor: palette.charcoal, transform: [{ scale: 1.25 }] },
});
