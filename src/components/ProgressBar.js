import { StyleSheet, View } from 'react-native';
import { palette } from '../styles/theme';

export const PROGRESS_BAR_HEIGHT = 8;

// `progress` runs from 0 to 1.
export default function ProgressBar({ label, progress }) {
    const percent = Math.round(progress * 100);
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={[styles.bar, styles.track]}
        >
            <View style={[styles.bar, styles.done, { width: `${percent}%` }]} />
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { height: PROGRESS_BAR_HEIGHT, borderRadius: PROGRESS_BAR_HEIGHT / 2 },
    track: { backgroundColor: palette.rule },
    done: { backgroundColor: palette.violet },
});
