import { Pressable, StyleSheet } from 'react-native';
import useTapShield from '../hooks/useTapShield';
import { common, palette, TOUCH_TARGET } from '../styles/theme';
import Icon from './Icon';
import Words from './Words';

const TONES = {
    main: { fill: palette.violet, text: palette.white },
    quiet: { fill: palette.mist, text: palette.ink },
    danger: { fill: palette.danger, text: palette.white },
};

export default function FilledButton({ label, icon, tone = 'main', disabled, onPress }) {
    const { fill, text } = TONES[tone];
    // Such as Retry, which gives its place to the photos that it loads.
    useTapShield(label);
    return (
        <Pressable
            role="button"
            aria-label={label}
            disabled={disabled}
            onPress={onPress}
            style={({ pressed }) => [
                styles.button,
                { backgroundColor: fill },
                pressed && common.pressed,
                disabled && common.disabled,
            ]}
        >
            {icon && <Icon name={icon} color={text} />}
            <Words kind="label" color={text}>
                {label}
            </Words>
        </Pressable>
    );
}

const styles = StyleSheet.create({
    button: {
        ...common.row,
        justifyContent: 'center',
        gap: 10,
        minWidth: 104,
        minHeight: TOUCH_TARGET,
        paddingHorizontal: 20,
        borderRadius: 10,
    },
});
