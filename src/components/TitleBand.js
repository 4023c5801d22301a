import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import useWindowControlsRoom from '../hooks/useWindowControlsRoom';
import { common, palette, TOUCH_TARGET } from '../styles/theme';
import BandButton from './BandButton';
import Words from './Words';

export default function TitleBand({ title, emblem, onBack, action }) {
    const controlsRoom = useWindowControlsRoom();
    return (
        <SafeAreaView edges={['top', 'left', 'right']} style={styles.band}>
            <View style={[styles.row, controlsRoom]}>
                <View style={[styles.side, onBack && styles.start]}>
                    {onBack && <BandButton label="Back" icon="arrow-left" onPress={onBack} />}
                </View>
                {emblem}
                <Words
                    kind="title"
                    role="heading"
                    color={palette.white}
                    numberOfLines={1}
                    style={styles.title}
                >
                    {title}
                </Words>
                <View style={[styles.side, action && styles.end]}>
                    {action && <BandButton {...action} />}
                </View>
            </View>
        </SafeAreaView>
    );
}

const styles = StyleSheet.create({
    band: { backgroundColor: palette.violet, borderBottomWidth: 6, borderColor: palette.pollen },
    row: { ...common.row, minHeight: 72, paddingHorizontal: 12, gap: 10 },
    side: { ...common.row, flex: 1 },
    start: { minWidth: TOUCH_TARGET },
    end: { justifyContent: 'flex-end', minWidth: 88 },
    title: { flexShrink: 1 },
});
