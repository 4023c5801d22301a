import clamp from 'lodash/clamp';
import { useState } from 'react';
import { Image, Pressable, StyleSheet, View } from 'react-native';
import { common, MAX_FONT_SCALE, palette } from '../styles/theme';
import Icon from './Icon';
import Words from './Words';

const NO_PICTURE = { width: 4, height: 3 };
// A longer picture lies in a frame of this shape, which is still easy to see and to touch.
const LONGEST_FRAME = 2.2;

export const captionHeight = (fontScale) => 18 + 40 * Math.min(fontScale, MAX_FONT_SCALE);

// The largest box of the picture's shape in a square.
function frameFor({ width, height }) {
    const aspectRatio = clamp(width / height, 1 / LONGEST_FRAME, LONGEST_FRAME);
    return { aspectRatio, width: `${100 * Math.min(1, aspectRatio)}%` };
}

// Fills a grid's cell with the whole of a picture, whose `shape` is { width, height }. The icon
// stands in where there is no picture, or it cannot be loaded.
export default function PhotoTile({ label, uri, shape, icon, title, caption, ...pressProps }) {
    const { disabled } = pressProps;
    // Tiles are disabled while offline, so a picture that failed then gets another try.
    const attempt = `${uri} ${disabled}`;
    const [failedAttempt, setFailedAttempt] = useState(null);

    return (
        <Pressable
            role="button"
            aria-label={label}
            style={({ pressed }) => [
                styles.tile,
                Boolean(title) && styles.captioned,
                pressed && common.pressed,
            ]}
            {...pressProps}
        >
            <View
                style={[styles.frame, frameFor(shape ?? NO_PICTURE), disabled && common.disabled]}
            >
                {uri && attempt !== failedAttempt ? (
                    <Image
                        source={{ uri }}
                        resizeMode="contain"
                        onError={() => setFailedAttempt(attempt)}
                        style={common.cover}
                    />
                ) : (
                    <Icon name={icon ?? 'image'} color={palette.inkSoft} size={44} />
                )}
                <View style={styles.edge} />
            </View>
            {Boolean(title) && (
                <View style={styles.text}>
                    <Words kind="label" numberOfLines={1} style={common.centredText}>
                        {title}
                    </Words>
                    <Words
                        kind="caption"
                        color={palette.inkSoft}
                        numberOfLines={1}
                        adjustsFontSizeToFit
                        style={common.centredText}
                    >
                        {caption}
                    </Words>
                </View>
            )}
        </Pressable>
    );
}

const styles = StyleSheet.create({
    tile: { ...common.centred, flex: 1 },
    captioned: { justifyContent: 'flex-end' },
    frame: {
        ...common.centred,
        borderRadius: 20,
        overflow: 'hidden',
        backgroundColor: palette.mist,
        pointerEvents: 'none',
    },
    // Keeps a white sky apart from the page.
    edge: { ...common.cover, borderRadius: 20, borderWidth: 1, borderColor: palette.pictureEdge },
    text: { alignSelf: 'stretch', paddingTop: 8, gap: 2, userSelect: 'none' },
});
