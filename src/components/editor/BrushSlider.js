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
                <Words color={palette.silver}>{`${value}${unit}`}</Words>
            </View>
            <Slider
                accessibilityLabel={label}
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
                onValueChange={(next) => onChange(Math.round(next))}
                minimumTrackTintColor={palette.white}
                maximumTrackTintColor={palette.hairline}
                thumbTintColor={palette.white}
                style={styles.slider}
            />
            {hint && (
                <Words kind="caption" color={palette.silver}>
                    {hint}
                </Words>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    heading: { ...common.row, justifyContent: 'space-between' },
    slider: { height: TOUCH_TARGET },
});
