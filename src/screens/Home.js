import { Image, StyleSheet, View } from 'react-native';
import ActionBar from '../components/home/ActionBar';
import DraftTile from '../components/home/DraftTile';
import Footnote from '../components/home/Footnote';
import Welcome from '../components/home/Welcome';
import ImportDialog from '../components/ImportDialog';
import PageMessage from '../components/PageMessage';
import TileGrid from '../components/TileGrid';
import TitleBand from '../components/TitleBand';
import useDraftMenu from '../hooks/useDraftMenu';
import useDrafts from '../hooks/useDrafts';
import useLibraryImport from '../hooks/useLibraryImport';
import usePreloading from '../hooks/usePreloading';
import useThumbnailRepair from '../hooks/useThumbnailRepair';
import useToday from '../hooks/useToday';
import { common } from '../styles/theme';
import { TUTORIAL_CREDIT } from '../utilities/tutorialSteps';

const DELETE_HINT = 'Touch and hold a draft to delete it.';

export default function HomeScreen({ navigation }) {
    const { drafts, hasFailed, refresh } = useDrafts();
    const libraryImport = useLibraryImport();
    const openMenu = useDraftMenu(refresh);
    useThumbnailRepair({ drafts, isImporting: Boolean(libraryImport.status) });
    const today = useToday();
    const isLoading = !drafts && !hasFailed;
    usePreloading(!isLoading);
    const isEmpty = drafts?.length === 0;
    // Only the first of two quick taps leaves Home: one photo can be open at a time.
    const goTo = (screen, params) => navigation.isFocused() && navigation.navigate(screen, params);
    const openEditor = (draftId) => goTo('Editor', { draftId });

    const renderDraft = (draft) => (
        <DraftTile
            draft={draft}
            today={today}
            onOpen={openEditor}
            onMenu={openMenu}
            onDamagedThumbnail={refresh}
        />
    );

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
            {isLoading && <PageMessage headline="Loading drafts…" />}
            {isEmpty && <Welcome />}
            {drafts?.length > 0 && <TileGrid items={drafts} renderTile={renderDraft} hasCaptions />}
            <Footnote
                note={drafts && (isEmpty ? TUTORIAL_CREDIT : DELETE_HINT)}
                onShowLicences={() => goTo('Licences')}
            />
            <ActionBar
                main={{
                    label: 'New from Library',
                    icon: 'image-plus',
                    onPress: libraryImport.start,
                }}
                second={{
                    label: 'New from Facebook',
                    icon: 'facebook',
                    onPress: () => goTo('FacebookAlbums'),
                }}
                third={{ label: 'Tutorial', icon: 'school', onPress: () => goTo('Tutorial') }}
            />
            {libraryImport.status && <ImportDialog {...libraryImport.status} />}
        </View>
    );
}

const styles = StyleSheet.create({
    emblem: { width: 38, height: 38 },
});
