import { View } from 'react-native';
import useExport from '../../hooks/useExport';
import { describeOutput } from '../../painting/outputSize';
import { palette } from '../../styles/theme';
import DialogCard from '../DialogCard';
import FilledButton from '../FilledButton';
import ProgressBar, { PROGRESS_BAR_HEIGHT } from '../ProgressBar';
import Words from '../Words';

export default function ExportSheet({ session, title, shareRef, onClose }) {
    const { progress, save, share } = useExport({ session, title, shareRef, onClose });
    const isWorking = progress !== null;
    const dismiss = isWorking ? undefined : onClose;

    return (
        <DialogCard title="Save or share" onDismiss={dismiss} onTouchOutside={dismiss}>
            <Words color={palette.inkSoft}>{describeOutput(session.photo)}</Words>
            {isWorking ? (
                <ProgressBar label="Preparing your picture" progress={progress} />
            ) : (
                <View style={{ height: PROGRESS_BAR_HEIGHT }} />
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
