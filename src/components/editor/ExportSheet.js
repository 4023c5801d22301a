import { StyleSheet, View } from 'react-native';
import useExport from '../../hooks/useExport';
import { describeOutput } from '../../painting/outputSize';
import { palette } from '../../styles/theme';
import DialogCard from '../DialogCard';
import FilledButton from '../FilledButton';
import Words from '../Words';

export default function ExportSheet({ session, title, shareRef, onClose }) {
    const { progress, save, share } = useExport({ session, title, shareRef, onClose });
    const isWorking = progress !== null;
    const percent = Math.round(progress * 100);

    return (
        <DialogCard title="Save or share" onDismiss={isWorking ? undefined : onClose}>
            <Words color={palette.inkSoft}>{describeOutput(session.photo)}</Words>
            {isWorking ? (
                <View
                    accessible
                    role="progressbar"
                    aria-label="Preparing your picture"
                    aria-valuemin={0}
                    aria-valuemax={100}
                    aria-valuenow={percent}
                    style={[styles.bar, styles.track]}
                >
                    <View style={[styles.bar, styles.done, { width: `${percent}%` }]} />
                </View>
            ) : (
                <View style={styles.bar} />
            )}
            <FilledButton
                label="Save to Photos"
                icon="tray-arrow-down"
                disabled={isWorking}
                onPress={save}
            />
            <FilledButton
                label="Share…"
                icon="share-variant"
                disabled={isWorking}
                onPress={share}
            />
            <FilledButton label="Cancel" tone="quiet" disabled={isWorking} onPress={onClose} />
        </DialogCard>
    );
}

const styles = StyleSheet.create({
    bar: { height: 8, borderRadius: 4 },
    track: { backgroundColor: palette.rule },
    done: { backgroundColor: palette.violet },
});
