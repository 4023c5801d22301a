import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useAnnouncement from '../hooks/useAnnouncement';
import { common, palette } from '../styles/theme';
import Overlay from './Overlay';
import Words from './Words';

export default function DialogCard({ title, children, ...dismissal }) {
    const { top, bottom } = useSafeAreaInsets();
    useAnnouncement(title);
    return (
        <Overlay label={title} style={styles.layer} {...dismissal}>
            <View style={[styles.bands, { marginTop: top, marginBottom: bottom }]}>
                <ScrollView
                    style={styles.stripes}
                    contentContainerStyle={styles.content}
                    alwaysBounceVertical={false}
                >
                    <Words kind="heading" role="heading">
                        {title}
                    </Words>
                    {children}
                </ScrollView>
            </View>
        </Overlay>
    );
}

const styles = StyleSheet.create({
    layer: { ...common.centred, padding: 12 },
    bands: {
        ...common.overCanvas,
        width: '100%',
        maxWidth: 460,
        flexShrink: 1,
        paddingVertical: 18,
        borderRadius: 10,
        backgroundColor: palette.violet,
    },
    stripes: {
        borderTopWidth: 5,
        borderBottomWidth: 5,
        borderColor: palette.pollen,
        backgroundColor: palette.white,
    },
    content: { padding: 24, gap: 12 },
});
