import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import useAnnouncement from '../../hooks/useAnnouncement';
import useIsNarrow from '../../hooks/useIsNarrow';
import { common, palette } from '../../styles/theme';
import FilledButton from '../FilledButton';
import Words from '../Words';

const WIDTH = { width: '100%', maxWidth: 900 };

export default function TutorialCard({ number, count, title, text, credit, onSkip, onNext }) {
    const screen = useWindowDimensions();
    const isStacked = useIsNarrow() && screen.height > screen.width;
    useAnnouncement(title);
    // The same height at every step, so that the photo above stays still.
    const height = (isStacked ? 200 : 124) * Math.min(screen.fontScale, 1.5);

    return (
        <SafeAreaView edges={['bottom', 'left', 'right']} style={styles.footer}>
            <View style={styles.captions}>
                <Words kind="caption" color={palette.pollen}>{`Step ${number} of ${count}`}</Words>
                <Words kind="caption" color={palette.silver} style={styles.credit}>
                    {credit}
                </Words>
            </View>
            <View style={[styles.card, { height }]}>
                <View style={styles.track}>
                    <View style={[styles.done, { width: `${(100 * number) / count}%` }]} />
                </View>
                <View style={[styles.body, !isStacked && styles.wide]}>
                    <ScrollView aria-live="polite" contentContainerStyle={styles.text}>
                        <Words kind="heading" role="heading">
                            {title}
                        </Words>
                        <Words color={palette.inkSoft}>{text}</Words>
                    </ScrollView>
                    <View style={styles.buttons}>
                        <FilledButton label="Skip" tone="quiet" onPress={onSkip} />
                        <FilledButton label="Next" disabled={!onNext} onPress={onNext} />
                    </View>
                </View>
            </View>
        </SafeAreaView>
    );
}

const styles = StyleSheet.create({
    footer: { alignItems: 'center', padding: 8, paddingTop: 0 },
    captions: { ...common.row, ...WIDTH, padding: 4, gap: 12 },
    credit: { flex: 1, fontSize: 12, textAlign: 'right' },
    card: {
        ...WIDTH,
        borderRadius: 10,
        overflow: 'hidden',
        backgroundColor: palette.white,
    },
    track: { backgroundColor: palette.rule },
    done: { height: 6, backgroundColor: palette.pollen },
    body: { flex: 1, paddingVertical: 10, paddingHorizontal: 14, gap: 8 },
    wide: { flexDirection: 'row', paddingHorizontal: 24, gap: 24 },
    text: { flexGrow: 1, justifyContent: 'center', gap: 2 },
    buttons: { ...common.row, justifyContent: 'flex-end', gap: 10 },
});
