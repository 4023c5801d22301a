import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import onBackKey from '../../device/backKey';
import rectInWindow from '../../device/rectInWindow';
import useAnnouncement from '../../hooks/useAnnouncement';
import { common, palette } from '../../styles/theme';
import { lastTouch } from '../../utilities/lastTouch';

export const POPOVER_WIDTH = 304;
const MARGIN = 7;
const TOP = 11;
const ARROW = 14;

const holds = ({ x, y, width, height }, point) =>
    point.x >= x && point.x <= x + width && point.y >= y && point.y <= y + height;

// Hangs from the top left of its parent, and points at `buttonRef`. A touch anywhere else closes
// it and also does whatever it would have done.
export default function Popover({ label, buttonRef, onClose, children }) {
    const panel = useRef(null);
    const [button, setButton] = useState(null);
    const { width } = useWindowDimensions();
    const { left, bottom } = useSafeAreaInsets();
    useAnnouncement(label);

    const closeIfOutside = useEffectEvent(async () => {
        const { point } = lastTouch.get();
        const rects = await Promise.all([panel.current, buttonRef.current].map(rectInWindow));
        if (!rects.some((rect) => holds(rect, point))) onClose();
    });
    const closeByKey = useEffectEvent(() => {
        buttonRef.current.focus();
        onClose();
    });

    useEffect(() => lastTouch.subscribe(() => closeIfOutside()), []);
    useEffect(() => {
        panel.current.focus();
        return onBackKey(() => closeByKey());
    }, []);
    useEffect(() => {
        rectInWindow(buttonRef.current).then(setButton);
    }, [buttonRef, width]);

    return (
        <View style={[styles.layer, { paddingLeft: left, paddingBottom: bottom }]}>
            {button && (
                <View style={[styles.arrow, { left: button.x + (button.width - ARROW) / 2 }]} />
            )}
            <View
                ref={panel}
                role="dialog"
                aria-label={label}
                tabIndex={-1}
                onAccessibilityEscape={onClose}
                style={styles.panel}
            >
                <ScrollView style={styles.content} alwaysBounceVertical={false}>
                    {children}
                </ScrollView>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    layer: { ...common.cover, alignItems: 'flex-start', pointerEvents: 'box-none' },
    panel: {
        ...common.overCanvas,
        flexShrink: 1,
        margin: MARGIN,
        marginTop: TOP,
        borderRadius: 15,
        borderWidth: 1,
        borderColor: palette.charcoalPressed,
        backgroundColor: palette.charcoalRaised,
        boxShadow: `0 8px 24px ${palette.backdrop}`,
        outlineWidth: 0,
        outlineStyle: 'solid',
    },
    content: { width: POPOVER_WIDTH, borderRadius: 14 },
    arrow: {
        position: 'absolute',
        top: TOP - ARROW / 2 + 1,
        width: ARROW,
        height: ARROW,
        borderTopLeftRadius: 3,
        backgroundColor: palette.charcoalPressed,
        transform: [{ rotate: '45deg' }],
        pointerEvents: 'none',
    },
});
