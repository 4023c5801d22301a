import { FlatList, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import LicenceRow from '../components/LicenceRow';
import PageMessage from '../components/PageMessage';
import TitleBand from '../components/TitleBand';
import Words from '../components/Words';
import readLicences from '../device/readLicences';
import usePagedList from '../hooks/usePagedList';
import { common, palette } from '../styles/theme';

async function loadLicences() {
    const { works, texts } = await readLicences();
    const items = works
        .filter(({ platforms }) => platforms.includes(Platform.OS))
        .map((work, id) => ({ ...work, id, paragraphs: texts[work.text].split('\n') }));
    return { items, cursor: null };
}

export default function LicencesScreen({ navigation }) {
    const { items, isLoading, error, retry } = usePagedList(loadLicences);
    const { left, right, bottom } = useSafeAreaInsets();

    return (
        <View style={common.page}>
            <TitleBand title="Licences" onBack={() => navigation.goBack()} />
            {isLoading && <PageMessage headline="Loading…" />}
            {error && (
                <PageMessage
                    icon="wifi-off"
                    headline="The licences could not be loaded"
                    advice="Check your connection and try again."
                    action={{ label: 'Retry', onPress: retry }}
                />
            )}
            {items.length > 0 && (
                <FlatList
                    data={items}
                    initialNumToRender={20}
                    renderItem={({ item }) => <LicenceRow {...item} />}
                    ListHeaderComponent={
                        <Words color={palette.inkSoft} style={styles.thanks}>
                            Lonehue is built on these works, with thanks to their authors.
                        </Words>
                    }
                    style={{ marginLeft: left, marginRight: right }}
                    contentContainerStyle={[styles.column, { paddingBottom: bottom }]}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    column: { alignSelf: 'center', width: '100%', maxWidth: 720, paddingHorizontal: 20 },
    thanks: { paddingVertical: 24 },
});
