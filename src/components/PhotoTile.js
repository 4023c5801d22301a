import { useState } from 'react';
import { Image, Pressable, StyleSheet, View } from 'react-native';
import { common, palette } from '../styles/theme';
import Icon from './Icon';
import Words from './Words';

// The icon stands in where there is no picture, or it cannot be loaded.
export default function PhotoTile({ label, uri, icon = 'image', title, caption, ...pressProps }) {
    const [brokenUri, setBrokenUri] = useState(null);
    return (
        <Pressable
            role="button"
            aria-label={label}
            style={({ pressed }) => pressed && common.pressed}
            {...pressProps}
        >
            <View style={styles.picture}>
                {uri && uri !== brokenUri ? (
                    <Image
                        source={{ uri }}
                        onError={() => setBrokenUri(uri)}
                        style={common.cover}
                    />
                ) : (
                    <Icon name={icon} color={palette.inkSoft} size={44} />
                )}
            </View>
            {Boolean(title) && (
                <View style={styles.text}>
                    <Words kind="label" numberOfLines={1}>
                        {title}
                    </Words>
                    <Words kind="caption" color={palette.inkSoft}>
                        {caption}
                    </Words>
                </View>
            )}
        </Pressable>
    );
}

const styles = StyleSheet.create({
    picture: {
        ...common.centred,
        aspectRatio: 4 / 3,
        borderRadius: 20,
        overflow: 'hidden',
        backgroundColor: palette.mist,
        pointerEvents: 'none',
    },
    text: { paddingTop: 8, paddingHorizontal: 6, gap: 2, userSelect: 'none' },
});
