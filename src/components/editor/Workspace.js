import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { common } from '../../styles/theme';
import { shieldLastTouch } from '../../utilities/lastTouch';
import BrushPanel from './BrushPanel';
import ExportSheet from './ExportSheet';
import PhotoCanvas from './PhotoCanvas';
import Toolbar from './Toolbar';

// The toolbar, the canvas and their panels, for a draft and for the tutorial alike.
export default function Workspace({ session, title, marks, banner, footer, onBack }) {
    const [isBrushOpen, setIsBrushOpen] = useState(false);
    const [isExporting, setIsExporting] = useState(false);
    const brushRef = useRef(null);
    const shareRef = useRef(null);
    const insets = useSafeAreaInsets();
    const closeBrush = () => setIsBrushOpen(false);

    function toggleBrush() {
        shieldLastTouch();
        setIsBrushOpen(!isBrushOpen);
    }

    function openExport() {
        closeBrush();
        setIsExporting(true);
    }

    return (
        <View style={common.darkPage}>
            <Toolbar
                session={session}
                markedTool={marks?.tool}
                brushButton={{ ref: brushRef, isOpen: isBrushOpen, onPress: toggleBrush }}
                shareRef={shareRef}
                onBack={onBack}
                onExport={openExport}
            />
            <View style={common.fill}>
                <PhotoCanvas
                    session={session}
                    insets={footer ? { ...insets, bottom: 0 } : insets}
                    markedPath={marks?.path}
                />
                <View style={styles.banner}>{banner}</View>
                {footer}
                {isBrushOpen && (
                    <BrushPanel session={session} buttonRef={brushRef} onClose={closeBrush} />
                )}
            </View>
            {isExporting && (
                <ExportSheet
                    session={session}
                    title={title}
                    shareRef={shareRef}
                    onClose={() => setIsExporting(false)}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    // Over the canvas, since resizing it would cut the stroke short. Touches pass through.
    banner: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
