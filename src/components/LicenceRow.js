import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { common, palette } from '../styles/theme';
import Icon from './Icon';
import Words from './Words';

export default function LicenceRow({ name, version, licence, source, paragraphs }) {
    const [isOpen, setIsOpen] = useState(false);
    return (
        <View style={styles.work}>
            <Pressable
                role="button"
                aria-expanded={isOpen}
                onPress={() => setIsOpen(!isOpen)}
                style={({ pressed }) => [styles.summary, pressed && common.pressed]}
            >
                <View style={common.fill}>
                    <Words kind="label">{name}</Words>
                    <Words kind="caption" color={palette.inkSoft}>
                        {version ? `${licence} · version ${version}` : licence}
                    </Words>
                </View>
                <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color={palette.inkSoft} />
            </Pressable>
            {isOpen && (
                <View style={styles.text}>
                    {[`Source: ${source}`, ...paragraphs].map((paragraph, index) => (
                        <Words key={index} kind="caption" selectable>
                            {paragraph}
                        </Words>
                    ))}
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    work: { borderTopWidth: 1, borderColor: palette.rule },
    summary: { ...common.row, paddingVertical: 12, gap: 12 },
    text: {
        marginBottom: 16,
        padding: 16,
        gap: 10,
        borderRadius: 10,
        backgroundColor: palette.mist,
    },
});
