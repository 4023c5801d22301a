import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import useToolbarFit from '../../hooks/useToolbarFit';
import useWindowControlsRoom from '../../hooks/useWindowControlsRoom';
import { common, palette } from '../../styles/theme';
import ToolButton from './ToolButton';

// The Editor's top bar: a row of Back and `children`, over an optional `secondRow`.
export default function BackBar({ onBack, children, secondRow }) {
    const controlsRoom = useWindowControlsRoom();
    // As tall empty as with its tools, so that Back stays put when they arrive.
    const minHeight = useToolbarFit().isCompact ? 54 : 58;
    return (
        <SafeAreaView edges={['top', 'left', 'right']} style={styles.bar}>
            <View style={[common.row, controlsRoom, { minHeight }]}>
                <ToolButton label="Back" icon="arrow-left" onPress={onBack} />
                {children}
            </View>
            {secondRow}
        </SafeAreaView>
    );
}

const styles = StyleSheet.create({
    bar: { padding: 6, backgroundColor: palette.charcoalRaised },
});
