import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import useIsNarrow from '../../hooks/useIsNarrow';
import useStore from '../../hooks/useStore';
import { common, palette } from '../../styles/theme';
import HistoryButton from './HistoryButton';
import ToolButton from './ToolButton';

const MODES = [
    { mode: 'smart', label: 'Smart', icon: 'auto-fix' },
    { mode: 'color', label: 'Color brush', icon: 'brush' },
    { mode: 'erase', label: 'Erase', icon: 'eraser' },
];

export default function Toolbar({
    session,
    markedTool,
    shareRef,
    onBack,
    onBrush,
    onExport,
    onLayout,
}) {
    const { mode: chosenMode } = useStore(session.tools);
    const { cursor, strokeCount } = useStore(session.history);
    const { isBusy } = useStore(session.picture);
    const isNarrow = useIsNarrow();
    const named = (label, icon) => ({ label, icon, isMarked: label === markedTool });

    const painting = (
        <View style={[common.row, styles.middle]}>
            <View role="radiogroup" aria-label="Mode" style={styles.modes}>
                {MODES.map(({ mode, label, icon }) => (
                    <ToolButton
                        key={mode}
                        {...named(label, icon)}
                        isChosen={mode === chosenMode}
                        onPress={() => session.setMode(mode)}
                    />
                ))}
            </View>
            <ToolButton {...named('Brush', 'tune')} onPress={onBrush} />
        </View>
    );
    const history = { cursor, isBusy };

    return (
        <SafeAreaView edges={['top', 'left', 'right']} style={styles.bar} onLayout={onLayout}>
            <View style={common.row}>
                <View style={[common.row, styles.side]}>
                    <ToolButton {...named('Back', 'arrow-left')} onPress={onBack} />
                </View>
                {!isNarrow && painting}
                <View style={[common.row, styles.end, !isNarrow && styles.side]}>
                    <HistoryButton
                        {...named('Undo', 'undo')}
                        {...history}
                        disabled={cursor === 0}
                        onStep={session.undo}
                    />
                    <HistoryButton
                        {...named('Redo', 'redo')}
                        {...history}
                        disabled={cursor === strokeCount}
                        onStep={session.redo}
                    />
                    <ToolButton {...named('Save', 'tray-arrow-down')} onPress={onExport} />
                    <ToolButton
                        {...named('Share', 'share-variant')}
                        ref={shareRef}
                        onPress={onExport}
                    />
                </View>
            </View>
            {isNarrow && painting}
        </SafeAreaView>
    );
}

const styles = StyleSheet.create({
    bar: { padding: 6, gap: 4, backgroundColor: palette.charcoalRaised },
    side: { flexGrow: 1, flexBasis: 0 },
    middle: { justifyContent: 'center', gap: 8 },
    end: { justifyContent: 'flex-end', minWidth: 248 },
    modes: { ...common.row, padding: 3, borderRadius: 13, backgroundColor: palette.charcoal },
});
