import { StyleSheet, View } from 'react-native';
import useAnnouncement from '../hooks/useAnnouncement';
import useIsNarrow from '../hooks/useIsNarrow';
import { common, palette } from '../styles/theme';
import FilledButton from './FilledButton';
import Icon from './Icon';
import Words from './Words';

export default function AlertBanner({ message, onRetry }) {
    useAnnouncement(message);
    const isCrowded = useIsNarrow() && Boolean(onRetry);
    return (
        <View role="alert" style={styles.banner}>
            {!isCrowded && <Icon name="alert-circle" color={palette.white} />}
            <Words color={palette.white} style={common.fill}>
                {message}
            </Words>
            {onRetry && <FilledButton label="Retry" tone="quiet" onPress={onRetry} />}
        </View>
    );
}

const styles = StyleSheet.create({
    banner: {
        ...common.row,
        gap: 12,
        paddingVertical: 10,
        paddingHorizontal: 20,
        backgroundColor: palette.danger,
    },
});
