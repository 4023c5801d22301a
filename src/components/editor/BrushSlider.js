import Slider from '@react-native-community/slider';
import clamp from 'lodash/clamp';
import { StyleSheet, View } from 'react-native';
import { common, palette, TOUCH_TARGET } from '../../styles/theme';
import Words from '../Words';

const KEY_STEPS = {
    ArrowLeft: -1,
    ArrowDown: -1,
    ArrowRight: 1,
    ArrowUp: 1,
    PageDown: -10,
    PageUp: 10,
    Home: -Infinity,
    End: Infinity,
};

export default function BrushSlider({ label, unit = '', hint, min, max, value, onChange }) {
    // The library's browser slider has no keys of its own.
    function handleKey(event) {
        if (!KEY_STEPS[event.key]) return;
        event.preventDefault();
        onChange(clamp(value + KEY_STEPS[event.key], min, max));
    }

    return (
        <View>
            <View aria-hidden style={styles.heading}>
                <Words kind="label" color={palette.white}>
                    {label}
                </Words>
                <Words kind="caption" color={palette.silver} style={common.fill}>
                    {hint}
                </Words>
                <Words color={palette.white}>{`${value}${unit}`}</Words>
            </View>
            <Slider
                accessibilityLabel={label}
                accessibilityHint={hint}
                aria-valuemin={min}
                aria-valuemax={max}
                aria-valuenow={value}
                tabIndex={0}
                onKeyDown={handleKey}
                minimumValue={min}
                maximumValue={max}
                step={1}
                tapToSeek
                value={value}
                // In a browser, a finger at the window's very left edge gives NaN.
                onValueChange={(next) => onChange(Math.round(next) || min)}
                minimumTrackTintColor={palette.white}
                maximumTrackTintColor={palette.hairline}
                thumbTintColor={palette.white}
                style={styles.slider}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    heading: { flexDirection: 'row', alignItems: 'baseline', gap: 8 },
    // Its touch area reaches up under the heading, which keeps the panel short.
    slider: { height: TOUCH_TARGET, marginTop: -10 },
});
