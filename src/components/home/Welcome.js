import { Image, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import useIsNarrow from '../../hooks/useIsNarrow';
import { common, palette } from '../../styles/theme';
import Icon from '../Icon';
import Words from '../Words';

const STEPS = [
    { icon: 'image', text: 'Your photo turns black and white.' },
    { icon: 'gesture-tap', text: 'Touch a color to bring it back.' },
    { icon: 'share-variant', text: 'Save the picture, or share it.' },
];

// What Home shows until there is a draft. The picture takes the room that the words leave.
export default function Welcome() {
    const { width, height } = useWindowDimensions();
    const isCompact = useIsNarrow() || height < 600;
    const isSideBySide = width > height;
    const heightBeside = Math.min(480, height * (isCompact ? 0.34 : 0.54));

    return (
        <ScrollView
            tabIndex={0}
            alwaysBounceVertical={false}
            contentContainerStyle={[
                styles.page,
                isSideBySide && styles.sideBySide,
                isCompact && styles.compactPage,
            ]}
        >
            <View
                style={[
                    styles.frame,
                    isSideBySide
                        ? { height: heightBeside, maxWidth: heightBeside * 1.45 }
                        : { width: '100%', maxHeight: Math.min(480, width * 0.75) },
                ]}
            >
                <Image
                    source={require('../../../assets/photos/honey-bee-painted.jpg')}
                    accessible
                    aria-label="A bee and a flower’s yellow centre in color, with the rest in grey"
                    style={styles.picture}
                />
            </View>
            <View
                style={[
                    styles.text,
                    isSideBySide && styles.beside,
                    isCompact && styles.compactText,
                ]}
            >
                <Words kind={isCompact ? 'title' : 'display'} role="heading" aria-level={2}>
                    No drafts yet – pick a photo to start.
                </Words>
                {STEPS.map(({ icon, text }) => (
                    <View key={icon} style={styles.step}>
                        <View style={!isCompact && styles.badge}>
                            <Icon name={icon} color={palette.violet} />
                        </View>
                        <Words color={palette.inkSoft} style={common.fill}>
                            {text}
                        </Words>
                    </View>
                ))}
            </View>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    page: { ...common.centred, flexGrow: 1, padding: 40, gap: 36 },
    sideBySide: { flexDirection: 'row', gap: 56 },
    compactPage: { padding: 20, gap: 18 },
    frame: {
        flexGrow: 1,
        maxWidth: 640,
        minHeight: 120,
        borderRadius: 20,
        overflow: 'hidden',
        backgroundColor: palette.mist,
    },
    picture: { ...common.cover, width: '100%', height: '100%' },
    text: { width: '100%', maxWidth: 640, gap: 18 },
    beside: { width: '45%', maxWidth: 380 },
    compactText: { gap: 10 },
    step: { ...common.row, gap: 14 },
    badge: {
        ...common.centred,
        width: 44,
        height: 44,
        borderRadius: 22,
        backgroundColor: palette.mist,
    },
});
