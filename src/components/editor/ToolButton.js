import { Pressable, StyleSheet } from 'react-native';
import { common, palette } from '../../styles/theme';
import Icon from '../Icon';
import Words from '../Words';

// With `isChosen`, it is one of a set of modes. The tutorial points at one with `isMarked`.
export default function ToolButton({ label, icon, isChosen, isMarked, disabled, ...pressProps }) {
    const color = isChosen ? palette.charcoal : palette.white;
    return (
        <Pressable
            role={isChosen === undefined ? 'button' : 'radio'}
            aria-label={label}
            aria-checked={isChosen}
            disabled={disabled}
            style={({ pressed }) => [
                styles.button,
                pressed && styles.pressed,
                isChosen && styles.chosen,
                isMarked && styles.marked,
                disabled && common.disabled,
            ]}
            {...pressProps}
        >
            <Icon name={icon} color={color} />
            <Words kind="caption" color={color} maxFontSizeMultiplier={1.3}>
                {label}
            </Words>
        </Pressable>
    );
}

const styles = StyleSheet.create({
    button: {
        ...common.centred,
        minWidth: 60,
        minHeight: 56,
        paddingHorizontal: 8,
        borderRadius: 10,
        borderWidth: 3,
        borderColor: 'transparent',
        userSelect: 'none',
    },
    pressed: { backgroundColor: palette.charcoalPressed },
    chosen: { backgroundColor: palette.white },
    marked: { borderColor: palette.pollen },
});
