import { beginVisit, isFacebookAvailable } from '../api/facebookAccess';
import photoSource from '../api/photoSource';
import FacebookGrid from '../components/facebook/FacebookGrid';
import FacebookMessage from '../components/facebook/FacebookMessage';
import FacebookPage from '../components/facebook/FacebookPage';
import FacebookUnavailable from '../components/facebook/FacebookUnavailable';
import PhotoTile from '../components/PhotoTile';
import useFacebookVisit from '../hooks/useFacebookVisit';

const loadAlbums = async (_, options) => ({
    items: await photoSource.listAlbums(options),
    cursor: null,
});

export default function FacebookAlbumsScreen({ navigation }) {
    const { visit, error, isOffline } = useFacebookVisit();
    if (!isFacebookAvailable && !isOffline) return <FacebookUnavailable />;

    function renderAlbum({ id, name, count, cover }) {
        const caption = count === null ? 'Photos' : `${count} ${count === 1 ? 'photo' : 'photos'}`;
        return (
            <PhotoTile
                label={`Album: ${name}. ${caption}`}
                uri={cover?.previewUrl}
                shape={cover}
                icon="image-album"
                title={name}
                caption={caption}
                disabled={isOffline}
                onPress={() => navigation.navigate('FacebookPhotos', { albumId: id, name })}
            />
        );
    }

    return (
        <FacebookPage title="Facebook" isSignedIn={Boolean(visit)}>
            {visit ? (
                <FacebookGrid
                    visit={visit}
                    isOffline={isOffline}
                    loadPage={loadAlbums}
                    renderTile={renderAlbum}
                    hasCaptions
                    emptyHeadline="You have no albums on Facebook"
                />
            ) : (
                <FacebookMessage isOffline={isOffline} error={error} onRetry={beginVisit} />
            )}
        </FacebookPage>
    );
}
