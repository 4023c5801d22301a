import { StyleSheet, View } from 'react-native';
import useStore from '../../hooks/useStore';
import { BRUSH_RANGES } from '../../painting/brush';
import { common, palette } from '../../styles/theme';
import Words from '../Words';
import BrushDot from './BrushDot';
import BrushSlider from './BrushSlider';
import Popover, { POPOVER_WIDTH } from './Popover';
import ToolSwitch from './ToolSwitch';

const SLIDERS = [
    { setting: 'sizePx', label: 'Size', unit: ' px', hint: 'Shown at actual size' },
    { setting: 'softness', label: 'Softness', hint: 'Spreads the edge' },
    { setting: 'hardness', label: 'Hardness', hint: 'Widens the solid core' },
    { setting: 'opacity', label: 'Opacity', unit: '%' },
];

function Tolerance({ brush, onChange }) {
    return (
        <View style={[styles.section, styles.tolerance]}>
            <View style={styles.beside}>
                <View style={common.fill}>
                    <BrushSlider
                        label="Tolerance"
                        {...BRUSH_RANGES.tolerance}
                        value={brush.tolerance}
                        onChange={(tolerance) => onChange({ tolerance, autoTolerance: false })}
                    />
                </View>
                <ToolSwitch
                    label="Auto"
                    isOn={brush.autoTolerance}
                    onChange={(autoTolerance) => onChange({ autoTolerance })}
                />
            </View>
            <Words kind="caption" color={palette.silver}>
                {brush.autoTolerance
                    ? 'Each touch chooses its own tolerance.'
                    : 'Higher reveals more nearby colors.'}
            </Words>
        </View>
    );
}

export default function BrushPanel({ session, buttonRef, onClose }) {
    const { mode, brush } = useStore(session.tools);

    return (
        <Popover label="Brush settings" buttonRef={buttonRef} onClose={onClose}>
            <BrushDot brush={brush} width={POPOVER_WIDTH} />
            <View style={styles.section}>
                {SLIDERS.map(({ setting, ...text }) => (
                    <BrushSlider
                        key={setting}
                        {...text}
                        {...BRUSH_RANGES[setting]}
                        value={brush[setting]}
                        onChange={(value) => session.setBrush({ [setting]: value })}
                    />
                ))}
            </View>
            {mode === 'smart' && <Tolerance brush={brush} onChange={session.setBrush} />}
        </Popover>
    );
}

const styles = StyleSheet.create({
    section: { paddingHorizontal: 16, paddingTop: 12 },
    tolerance: { paddingBottom: 12, borderTopWidth: 1, borderColor: palette.charcoalPressed },
    beside: { flexDirection: 'row', alignItems: 'flex-start', gap: 12, marginEnd: -8 },
});
