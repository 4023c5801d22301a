import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { common, palette } from '../styles/theme';
import DialogCard from './DialogCard';
import FilledButton from './FilledButton';
import ProgressBar from './ProgressBar';
import Words from './Words';

const STAGES = {
    waiting: {
        title: 'Waiting for your photo…',
        note: 'A photo that is kept in the cloud has to download first.',
    },
    downloading: { title: 'Downloading photo…', note: 'Getting the largest copy from Facebook.' },
    importing: { title: 'Importing photo…', note: 'A large photo can take a few seconds.' },
};

export default function ImportDialog({ stage, progress, onCancel }) {
    const { title, note } = STAGES[stage];
    const isMeasured = progress !== undefined;
    return (
        <DialogCard title={title} onDismiss={onCancel}>
            <View style={styles.row}>
                {!isMeasured && (
                    <ActivityIndicator aria-label={title} size="large" color={palette.violet} />
                )}
                <Words color={palette.inkSoft} style={common.fill}>
                    {note}
                </Words>
            </View>
            {isMeasured && <ProgressBar label={title} progress={progress} />}
            {onCancel && (
                <View style={styles.cancel}>
                    <FilledButton label="Cancel" tone="quiet" onPress={onCancel} />
                </View>
            )}
        </DialogCard>
    );
}

const styles = StyleSheet.create({
    row: { ...common.row, gap: 16 },
    cancel: { alignSelf: 'flex-end', marginTop: 12 },
});
