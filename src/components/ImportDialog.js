import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { common, palette } from '../styles/theme';
import DialogCard from './DialogCard';
import Words from './Words';

export default function ImportDialog() {
    return (
        <DialogCard title="Importing photo…">
            <View style={styles.row}>
                <ActivityIndicator aria-label="Importing" size="large" color={palette.violet} />
                <Words color={palette.inkSoft} style={common.fill}>
                    A large photo can take a few seconds.
                </Words>
            </View>
        </DialogCard>
    );
}

const styles = StyleSheet.create({
    row: { ...common.row, gap: 16 },
});
