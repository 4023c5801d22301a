import { StyleSheet, View } from 'react-native';
import useAnnouncement from '../hooks/useAnnouncement';
import { common, palette } from '../styles/theme';
import FilledButton from './FilledButton';
import Icon from './Icon';
import Words from './Words';

export default function AlertBanner({ message, onRetry }) {
    useAnnouncement(message);
    return (
        <View role="alert" style={styles.banner}>
            <Icon name="alert-circle" color={palette.white} />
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
        paddingHorizontal: 24,
        backgroundColor: palette.danger,
    },
});
