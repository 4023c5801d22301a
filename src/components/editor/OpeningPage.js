import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { common, palette } from '../../styles/theme';
import OpeningMessage from './OpeningMessage';
import ToolButton from './ToolButton';

// Stands in for the workspace until there is a session, so that opening can always be left.
export default function OpeningPage({ onBack }) {
    return (
        <View style={common.darkPage}>
            <SafeAreaView edges={['top', 'left', 'right']} style={styles.bar}>
                <ToolButton label="Back" icon="arrow-left" onPress={onBack} />
            </SafeAreaView>
            <OpeningMessage />
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { ...common.row, padding: 6, backgroundColor: palette.charcoalRaised },
});
