import { Pressable, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import useIsNarrow from '../../hooks/useIsNarrow';
import { common, palette, TOUCH_TARGET } from '../../styles/theme';
import Icon from '../Icon';
import Words from '../Words';

function Action({ label, icon, isMain, onPress }) {
    const color = isMain ? palette.ink : palette.white;
    return (
        <Pressable
            role="button"
            aria-label={label}
            onPress={onPress}
            style={({ pressed }) => [
                styles.action,
                isMain && styles.main,
                pressed && (isMain ? styles.mainPressed : styles.pressed),
            ]}
        >
            <Icon name={icon} color={color} size={isMain ? 28 : 24} />
            <Words kind={isMain ? 'heading' : 'label'} color={color} style={styles.label}>
                {label}
            </Words>
        </Pressable>
    );
}

// Each action is { label, icon, onPress }.
export default function ActionBar({ main, second, third }) {
    const isNarrow = useIsNarrow();
    return (
        <SafeAreaView
            edges={['bottom', 'left', 'right']}
            style={[styles.bar, isNarrow ? styles.stacked : styles.inOneRow]}
        >
            <View style={!isNarrow && styles.half}>
                <Action {...main} isMain />
            </View>
            <View style={[styles.others, !isNarrow && styles.half]}>
                <Action {...second} />
                <View style={styles.hairline} />
                <Action {...third} />
            </View>
        </SafeAreaView>
    );
}

const styles = StyleSheet.create({
    bar: { paddingVertical: 12, paddingHorizontal: 20, gap: 12, backgroundColor: palette.violet },
    stacked: { paddingBottom: 4, gap: 4 },
    inOneRow: { ...common.row, justifyContent: 'space-between' },
    half: { flex: 1, maxWidth: 400 },
    others: { ...common.row, gap: 6 },
    action: {
        ...common.row,
        justifyContent: 'center',
        flexGrow: 1,
        flexShrink: 1,
        minHeight: TOUCH_TARGET,
        gap: 10,
        borderRadius: 10,
    },
    label: { flexShrink: 1 },
    main: { minHeight: 56, backgroundColor: palette.pollen },
    mainPressed: { backgroundColor: palette.pollenPressed },
    pressed: { backgroundColor: palette.violetPressed },
    hairline: { width: 1, height: 32, backgroundColor: palette.hairline },
});
