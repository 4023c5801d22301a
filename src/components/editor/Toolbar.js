import { StyleSheet, View } from 'react-native';
import { changeSettings } from '../../device/settings';
import useStore from '../../hooks/useStore';
import useToolbarFit from '../../hooks/useToolbarFit';
import { common, palette } from '../../styles/theme';
import BackBar from './BackBar';
import HistoryButton from './HistoryButton';
import OriginalButton from './OriginalButton';
import ToolButton from './ToolButton';
import ToolSwitch from './ToolSwitch';

const MODES = [
    { mode: 'smart', label: 'Smart', icon: 'auto-fix' },
    { mode: 'color', label: 'Color brush', icon: 'brush' },
    { mode: 'erase', label: 'Erase', icon: 'eraser' },
];

function PaintingTools({ session, markedTool, brushButton, style }) {
    const { mode: chosenMode, brush } = useStore(session.tools);

    function setAllShades(allShades) {
        session.setBrush({ allShades });
        changeSettings({ allShades });
    }

    return (
        <View style={[styles.tools, style]}>
            <ToolButton label="Brush" icon="tune" {...brushButton} />
            <View role="radiogroup" aria-label="Mode" style={styles.modes}>
                {MODES.map(({ mode, label, icon }) => (
                    <ToolButton
                        key={mode}
                        role="radio"
                        label={label}
                        icon={icon}
                        aria-checked={mode === chosenMode}
                        isLit={mode === chosenMode}
                        isMarked={label === markedTool}
                        style={styles.mode}
                        onPress={() => session.setMode(mode)}
                    />
                ))}
            </View>
            <View style={styles.smartOnly}>
                {chosenMode === 'smart' && (
                    <ToolSwitch
                        label="All shades"
                        isOn={brush.allShades}
                        isMarked={markedTool === 'All shades'}
                        onChange={setAllShades}
                    />
                )}
            </View>
        </View>
    );
}

function HistoryTools({ session, markedTool }) {
    const { cursor, strokeCount } = useStore(session.history);
    const { isBusy, isOutpaced } = useStore(session.picture);
    return (
        <>
            <HistoryButton
                label="Undo"
                icon="undo"
                isMarked={markedTool === 'Undo'}
                cursor={cursor}
                isBusy={isBusy || isOutpaced}
                disabled={cursor === 0}
                onStep={session.undo}
            />
            <HistoryButton
                label="Redo"
                icon="redo"
                cursor={cursor}
                isBusy={isBusy}
                disabled={cursor === strokeCount}
                onStep={session.redo}
            />
        </>
    );
}

// Brush is near the edge, so that its popover leaves the middle of the photo clear.
export default function Toolbar({ session, markedTool, brushButton, shareRef, onBack, onExport }) {
    const { isOneRow } = useToolbarFit();
    const tools = { session, markedTool, brushButton };
    const divider = isOneRow && <View style={styles.divider} />;

    return (
        <BackBar
            onBack={onBack}
            secondRow={!isOneRow && <PaintingTools {...tools} style={styles.secondRow} />}
        >
            {divider}
            {isOneRow && <PaintingTools {...tools} style={styles.firstRow} />}
            <View style={common.fill} />
            <OriginalButton label="Original" icon="eye" session={session} />
            <HistoryTools session={session} markedTool={markedTool} />
            {divider}
            <ToolButton label="Save" icon="tray-arrow-down" onPress={onExport} />
            <ToolButton label="Share" icon="share-variant" ref={shareRef} onPress={onExport} />
        </BackBar>
    );
}

const styles = StyleSheet.create({
    divider: {
        width: 1,
        height: 32,
        marginHorizontal: 6,
        backgroundColor: palette.charcoalPressed,
    },
    tools: { ...common.row, flexShrink: 1, maxWidth: 420, gap: 3 },
    firstRow: { flexGrow: 10 },
    secondRow: { alignSelf: 'center', width: '100%' },
    modes: {
        ...common.row,
        flexGrow: 1,
        flexShrink: 1,
        padding: 3,
        borderRadius: 13,
        backgroundColor: palette.charcoal,
    },
    mode: { flexGrow: 1 },
    // Keeps its room when it is empty, so that a change of mode moves nothing.
    smartOnly: { width: 76 },
});
