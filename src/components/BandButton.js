import { Pressable, StyleSheet } from 'react-native';
import { common, palette, TOUCH_TARGET } from '../styles/theme';
import Icon from './Icon';
import Words from './Words';

// An action in the title band. With an icon, the label is only spoken.
export default function BandButton({ label, icon, onPress }) {
    return (
        <Pressable
            role="button"
            aria-label={label}
            onPress={onPress}
            style={({ pressed }) => [styles.button, pressed && styles.pressed]}
        >
            {icon ? (
                <Icon name={icon} color={palette.white} size={28} />
            ) : (
                <Words kind="label" color={palette.white}>
                    {label}
                </Words>
            )}
        </Pressable>
    );
}

const styles = StyleSheet.create({
    button: {
        ...common.centred,
        minWidth: TOUCH_TARGET,
        minHeight: TOUCH_TARGET,
        paddingHorizontal: 10,
        borderRadius: 10,
    },
    pressed: { backgroundColor: palette.violetPressed },
});
