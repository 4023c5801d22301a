import { StyleSheet, Text } from 'react-native';
import { fonts, MAX_FONT_SCALE, palette } from '../styles/theme';

export default function Words({ kind = 'body', color = palette.ink, style, ...textProps }) {
    return (
        <Text
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[styles[kind], { color }, style]}
            {...textProps}
        />
    );
}

const styles = StyleSheet.create({
    display: { fontFamily: fonts.bold, fontSize: 34, lineHeight: 42 },
    title: { fontFamily: fonts.bold, fontSize: 25 },
    heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
    label: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
    body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
    caption: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 18 },
});
