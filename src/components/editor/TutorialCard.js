import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import useAnnouncement from '../../hooks/useAnnouncement';
import useIsNarrow from '../../hooks/useIsNarrow';
import { common, palette } from '../../styles/theme';
import FilledButton from '../FilledButton';
import Words from '../Words';

export default function TutorialCard({ number, count, title, text, onSkip, onNext }) {
    const isNarrow = useIsNarrow();
    const { fontScale } = useWindowDimensions();
    useAnnouncement(title);
    // The same height at every step, so that the photo above stays still.
    const height = (isNarrow ? 250 : 148) * Math.min(fontScale, 1.5);

    return (
        <View style={[styles.card, { height }, !isNarrow && styles.wide]}>
            <ScrollView aria-live="polite" contentContainerStyle={styles.text}>
                <Words kind="caption" color={palette.violet}>{`Step ${number} of ${count}`}</Words>
                <Words kind="heading" role="heading">
                    {title}
                </Words>
                <Words color={palette.inkSoft}>{text}</Words>
            </ScrollView>
            <View style={styles.buttons}>
                <FilledButton label="Skip" tone="quiet" onPress={onSkip} />
                <FilledButton label="Next" onPress={onNext} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    card: {
        alignSelf: 'center',
        width: '96%',
        maxWidth: 900,
        marginVertical: 12,
        paddingVertical: 12,
        paddingHorizontal: 20,
        gap: 12,
        borderRadius: 10,
        borderTopWidth: 5,
        borderColor: palette.pollen,
        backgroundColor: palette.white,
    },
    wide: { flexDirection: 'row', gap: 24 },
    text: { flexGrow: 1, justifyContent: 'center', gap: 2 },
    buttons: { ...common.row, justifyContent: 'flex-end', gap: 12 },
});
