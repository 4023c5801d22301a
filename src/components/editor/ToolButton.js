import { Pressable, StyleSheet } from 'react-native';
import useToolbarFit from '../../hooks/useToolbarFit';
import { common, palette, TOUCH_TARGET } from '../../styles/theme';
import Icon from '../Icon';
import Words from '../Words';

// A label under an `icon`, or under `children`. The tutorial points at one with `isMarked`.
export default function ToolButton({
    label,
    icon,
    isLit,
    isOpen,
    isMarked,
    role = 'button',
    disabled,
    onPress,
    style,
    children,
    ...pressProps
}) {
    const { isCompact } = useToolbarFit();
    const color = isLit ? palette.charcoal : palette.white;

    // A browser presses only buttons with the space bar.
    function pressOnSpace({ key, repeat }) {
        if (role !== 'button' && key === ' ' && !repeat) onPress();
    }

    return (
        <Pressable
            role={role}
            aria-label={label}
            aria-expanded={isOpen}
            disabled={disabled}
            onPress={onPress}
            onKeyDown={pressOnSpace}
            style={({ pressed }) => [
                styles.button,
                isCompact && styles.compact,
                style,
                (pressed || isOpen) && styles.pressed,
                isLit && styles.lit,
                isMarked && styles.marked,
                disabled && common.disabled,
            ]}
            {...pressProps}
        >
            {children ?? <Icon name={icon} color={color} />}
            <Words
                kind="caption"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.3}
                style={isCompact ? styles.compactLabel : styles.label}
            >
                {label}
            </Words>
        </Pressable>
    );
}

const styles = StyleSheet.create({
    button: {
        ...common.centred,
        flexShrink: 1,
        minWidth: 56,
        minHeight: 52,
        paddingHorizontal: 7,
        borderRadius: 10,
        userSelect: 'none',
    },
    compact: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, paddingHorizontal: 4 },
    label: { fontSize: 13 },
    compactLabel: { fontSize: 12, lineHeight: 16 },
    pressed: { backgroundColor: palette.charcoalPressed },
    lit: { backgroundColor: palette.white },
    marked: { boxShadow: `inset 0 0 0 2px ${palette.charcoalRaised}, 0 0 0 3px ${palette.pollen}` },
});
