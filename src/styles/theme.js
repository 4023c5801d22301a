import { Platform, StyleSheet } from 'react-native';

export const palette = {
    violet: '#5326C4',
    violetPressed: '#3E1A99',
    pollen: '#FFC933',
    pollenPressed: '#E5AE14',
    white: '#FFFFFF',
    mist: '#F1F0F4',
    rule: '#DAD8E0',
    ink: '#1D1B22',
    inkSoft: '#5E5A68',
    danger: '#B3261E',
    // The Editor's greys have no tint, so that the only strong color is the painted one.
    charcoal: '#1C1C1C',
    charcoalRaised: '#2C2C2C',
    charcoalPressed: '#484848',
    silver: '#C4C4C4',
    backdrop: 'rgba(0, 0, 0, 0.5)',
    pictureEdge: 'rgba(0, 0, 0, 0.1)',
    hairline: 'rgba(255, 255, 255, 0.4)',
};

export const fonts = { regular: 'DMSans_400Regular', bold: 'DMSans_700Bold' };

export const MAX_FONT_SCALE = 2;
export const TOUCH_TARGET = 48;

export const common = StyleSheet.create({
    fill: { flex: 1 },
    page: { flex: 1, backgroundColor: palette.white },
    darkPage: { flex: 1, backgroundColor: palette.charcoal },
    cover: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
    centred: { alignItems: 'center', justifyContent: 'center' },
    centredText: { textAlign: 'center' },
    row: { flexDirection: 'row', alignItems: 'center' },
    // Without a GPU, Chromium blacks out part of a canvas that lies under anything opaque.
    overCanvas: { opacity: Platform.OS === 'web' ? 0.999 : 1 },
    pressed: { opacity: 0.7 },
    disabled: { opacity: 0.35 },
});
