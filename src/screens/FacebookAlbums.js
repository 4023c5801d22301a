import { whileSignedIn } from '../api/facebookAccess';
import photoSource from '../api/photoSource';
import FacebookPage from '../components/FacebookPage';
import PagedGrid from '../components/PagedGrid';
import PhotoTile from '../components/PhotoTile';

const loadAlbums = async () => ({
    items: await whileSignedIn(photoSource.listAlbums),
    cursor: null,
});

export default function FacebookAlbumsScreen({ navigation }) {
    function renderAlbum({ id, name, count, coverUrl }) {
        const caption = count === null ? '' : `${count} ${count === 1 ? 'photo' : 'photos'}`;
        return (
            <PhotoTile
                label={`Album: ${name}. ${caption}`}
                uri={coverUrl}
                icon="image-album"
                title={name}
                caption={caption}
                onPress={() => navigation.navigate('FacebookPhotos', { albumId: id, name })}
            />
        );
    }

    return (
        <FacebookPage title="Facebook">
            <PagedGrid
                loadPage={loadAlbums}
                renderTile={renderAlbum}
                emptyHeadline="You have no albums on Facebook"
            />
        </FacebookPage>
    );
}
