import { Pressable, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { common, palette, TOUCH_TARGET } from '../../styles/theme';
import Words from '../Words';

export default function Footnote({ note, onShowLicences }) {
    return (
        <SafeAreaView edges={['left', 'right']} style={styles.line}>
            <Words kind="caption" color={palette.inkSoft} style={common.fill}>
                {note}
            </Words>
            <Pressable
                role="link"
                onPress={onShowLicences}
                style={({ pressed }) => [styles.link, pressed && common.pressed]}
            >
                <Words kind="caption" color={palette.violet} style={styles.underlined}>
                    Licences
                </Words>
            </Pressable>
        </SafeAreaView>
    );
}

const styles = StyleSheet.create({
    line: { ...common.row, paddingLeft: 20, backgroundColor: palette.mist },
    link: { ...common.centred, minHeight: TOUCH_TARGET, paddingHorizontal: 20 },
    underlined: { textDecorationLine: 'underline' },
});
