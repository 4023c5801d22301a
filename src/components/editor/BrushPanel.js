import { ScrollView, StyleSheet, View } from 'react-native';
import useIsNarrow from '../../hooks/useIsNarrow';
import useStore from '../../hooks/useStore';
import { BRUSH_RANGES } from '../../painting/brush';
import { common, palette } from '../../styles/theme';
import Overlay from '../Overlay';
import BrushDot from './BrushDot';
import BrushSlider from './BrushSlider';

const SLIDERS = [
    { setting: 'sizePx', label: 'Size', unit: ' px' },
    { setting: 'softness', label: 'Softness' },
    { setting: 'hardness', label: 'Hardness' },
    { setting: 'opacity', label: 'Opacity', unit: '%' },
];

const TOLERANCE = {
    setting: 'tolerance',
    label: 'Tolerance',
    hint: 'Higher reveals more shades of the color you touch. Lower keeps to the closest ones.',
};

export default function BrushPanel({ session, top, onClose }) {
    const { mode, brush } = useStore(session.tools);
    const isNarrow = useIsNarrow();
    const sliders = mode === 'smart' ? [...SLIDERS, TOLERANCE] : SLIDERS;

    return (
        <Overlay
            label="Brush settings"
            style={[styles.layer, { paddingTop: top + 8 }]}
            onDismiss={onClose}
        >
            <ScrollView
                style={styles.panel}
                contentContainerStyle={[styles.content, !isNarrow && styles.sideBySide]}
                alwaysBounceVertical={false}
            >
                <BrushDot brush={brush} isSmall={isNarrow} />
                <View style={!isNarrow && common.fill}>
                    {sliders.map(({ setting, ...text }) => (
                        <BrushSlider
                            key={setting}
                            {...text}
                            {...BRUSH_RANGES[setting]}
                            value={brush[setting]}
                            onChange={(value) => session.setBrush({ [setting]: value })}
                        />
                    ))}
                </View>
            </ScrollView>
        </Overlay>
    );
}

const styles = StyleSheet.create({
    layer: { alignItems: 'center', padding: 16 },
    panel: {
        flexGrow: 0,
        width: '100%',
        maxWidth: 680,
        borderRadius: 20,
        borderWidth: 1,
        borderColor: palette.charcoalPressed,
        backgroundColor: palette.charcoalRaised,
    },
    content: { padding: 20, gap: 20 },
    sideBySide: { flexDirection: 'row' },
});
