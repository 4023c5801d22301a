import { Pressable, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import useIsNarrow from '../hooks/useIsNarrow';
import { common, palette } from '../styles/theme';
import Icon from './Icon';
import Words from './Words';

export default function ActionBar({ actions }) {
    const isNarrow = useIsNarrow();
    return (
        <SafeAreaView edges={['bottom', 'left', 'right']} style={styles.bar}>
            {actions.map(({ label, icon, onPress }, index) => (
                <Pressable
                    key={label}
                    role="button"
                    aria-label={label}
                    onPress={onPress}
                    style={({ pressed }) => [
                        styles.action,
                        isNarrow && styles.stacked,
                        index > 0 && styles.divided,
                        pressed && styles.pressed,
                    ]}
                >
                    <Icon name={icon} color={palette.white} size={28} />
                    <Words kind="label" color={palette.white} style={common.centredText}>
                        {label}
                    </Words>
                </Pressable>
            ))}
        </SafeAreaView>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', backgroundColor: palette.violet },
    action: {
        ...common.row,
        justifyContent: 'center',
        flex: 1,
        minHeight: 76,
        padding: 10,
        gap: 12,
    },
    stacked: { flexDirection: 'column', justifyContent: 'flex-start', gap: 4 },
    divided: { borderLeftWidth: StyleSheet.hairlineWidth, borderColor: palette.hairline },
    pressed: { backgroundColor: palette.violetPressed },
});
