import { useCallback } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import ActionBar from '../components/ActionBar';
import DraftTile from '../components/DraftTile';
import ImportDialog from '../components/ImportDialog';
import PageMessage from '../components/PageMessage';
import TileGrid from '../components/TileGrid';
import TitleBand from '../components/TitleBand';
import useDraftMenu from '../hooks/useDraftMenu';
import useDrafts from '../hooks/useDrafts';
import useLibraryImport from '../hooks/useLibraryImport';
import useThumbnailRepair from '../hooks/useThumbnailRepair';
import { common } from '../styles/theme';

export default function HomeScreen({ navigation }) {
    const { drafts, hasFailed, refresh } = useDrafts();
    // Only the first of two quick taps leaves Home: one photo can be open at a time.
    const goTo = useCallback(
        (screen, params) => navigation.isFocused() && navigation.navigate(screen, params),
        [navigation],
    );
    const openEditor = useCallback((draftId) => goTo('Editor', { draftId }), [goTo]);
    const { isImporting, startImport } = useLibraryImport(openEditor);
    const openMenu = useDraftMenu(refresh);
    useThumbnailRepair({ drafts, refresh, isImporting });

    return (
        <View style={common.page}>
            <TitleBand
                title="Lonehue"
                emblem={
                    <Image
                        source={require('../../assets/icons/emblem.png')}
                        style={styles.emblem}
                    />
                }
            />
            {hasFailed && (
                <PageMessage
                    icon="alert-circle"
                    headline="Your drafts could not be loaded"
                    action={{ label: 'Retry', onPress: refresh }}
                />
            )}
            {!hasFailed && !drafts && <PageMessage headline="Loading drafts…" />}
            {drafts?.length === 0 && (
                <PageMessage
                    icon="image-plus"
                    headline="No drafts yet – pick a photo to start."
                    advice="It turns grey, and your finger brings the color back."
                />
            )}
            {drafts?.length > 0 && (
                <TileGrid
                    items={drafts}
                    renderTile={(draft) => (
                        <DraftTile draft={draft} onOpen={openEditor} onMenu={openMenu} />
                    )}
                />
            )}
            <ActionBar
                actions={[
                    { label: 'New from Library', icon: 'image-multiple', onPress: startImport },
                    {
                        label: 'New from Facebook',
                        icon: 'facebook',
                        onPress: () => goTo('FacebookAlbums'),
                    },
                    {
                        label: 'Tutorial',
                        icon: 'school',
                        onPress: () => goTo('Tutorial'),
                    },
                ]}
            />
            {isImporting && <ImportDialog />}
        </View>
    );
}

const styles = StyleSheet.create({
    emblem: { width: 38, height: 38 },
});
