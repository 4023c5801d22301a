import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { common } from '../../styles/theme';
import BrushPanel from './BrushPanel';
import ExportSheet from './ExportSheet';
import PhotoCanvas from './PhotoCanvas';
import Toolbar from './Toolbar';

// The toolbar, the canvas and their panels, for a draft and for the tutorial alike.
export default function Workspace({ session, title, marks, banner, footer, onBack }) {
    const [panel, setPanel] = useState(null);
    const [toolbarHeight, setToolbarHeight] = useState(0);
    const shareRef = useRef(null);
    const closePanel = () => setPanel(null);

    return (
        <View style={common.darkPage}>
            <Toolbar
                session={session}
                markedTool={marks?.tool}
                shareRef={shareRef}
                onBack={onBack}
                onBrush={() => setPanel('brush')}
                onExport={() => setPanel('export')}
                onLayout={({ nativeEvent }) => setToolbarHeight(nativeEvent.layout.height)}
            />
            <SafeAreaView
                edges={['bottom', 'left', 'right']}
                style={[common.fill, panel && styles.untouchable]}
            >
                <PhotoCanvas session={session} markedPath={marks?.path} />
                <View style={styles.banner}>{banner}</View>
                {footer}
            </SafeAreaView>
            {panel === 'brush' && (
                <BrushPanel session={session} top={toolbarHeight} onClose={closePanel} />
            )}
            {panel === 'export' && (
                <ExportSheet
                    session={session}
                    title={title}
                    shareRef={shareRef}
                    onClose={closePanel}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    // On Android a gesture passes through an overlay that has no background.
    untouchable: { pointerEvents: 'none' },
    // Over the canvas, since resizing it would cut the stroke short. Touches pass through.
    banner: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
