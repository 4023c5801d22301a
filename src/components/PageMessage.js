import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { common, palette } from '../styles/theme';
import FilledButton from './FilledButton';
import Icon from './Icon';
import Words from './Words';

// Fills a page that has nothing else to show. Without an icon it shows a spinner.
export default function PageMessage({ icon, headline, advice, action, isDark }) {
    const color = isDark ? palette.silver : palette.inkSoft;
    return (
        <ScrollView contentContainerStyle={styles.page}>
            {icon ? (
                <View style={styles.badge}>
                    <Icon name={icon} color={palette.violet} size={52} />
                </View>
            ) : (
                <ActivityIndicator aria-label={headline} size="large" color={color} />
            )}
            <Words
                kind={icon ? 'heading' : 'body'}
                color={icon ? palette.ink : color}
                style={styles.text}
            >
                {headline}
            </Words>
            {advice && (
                <Words color={color} style={styles.text}>
                    {advice}
                </Words>
            )}
            {action && <FilledButton {...action} />}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    page: { ...common.centred, flexGrow: 1, gap: 16, padding: 24 },
    badge: {
        ...common.centred,
        width: 104,
        height: 104,
        borderRadius: 52,
        backgroundColor: palette.mist,
    },
    text: { ...common.centredText, maxWidth: 440 },
});
