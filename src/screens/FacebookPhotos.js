import { useNetworkState } from 'expo-network';
import { useEffect } from 'react';
import { facebookStatus } from '../api/facebookAccess';
import photoSource from '../api/photoSource';
import FacebookGrid from '../components/facebook/FacebookGrid';
import FacebookPage from '../components/facebook/FacebookPage';
import ImportDialog from '../components/ImportDialog';
import PhotoTile from '../components/PhotoTile';
import useFacebookImport from '../hooks/useFacebookImport';
import useStore from '../hooks/useStore';

export default function FacebookPhotosScreen({ navigation, route }) {
    const { albumId, name } = route.params;
    const { visit } = useStore(facebookStatus);
    const isOffline = useNetworkState().isConnected === false;
    const { status, failure, importPhoto } = useFacebookImport(visit, name);

    // An album ends with its visit, since someone else may sign in next.
    useEffect(
        () => facebookStatus.subscribe(() => navigation.isFocused() && navigation.goBack()),
        [navigation],
    );

    const renderPhoto = (photo, index) => (
        <PhotoTile
            label={`Photo ${index + 1}`}
            uri={photo.previewUrl}
            shape={photo}
            disabled={isOffline}
            onPress={() => importPhoto(photo)}
        />
    );

    return (
        <FacebookPage title={name} isSignedIn>
            {visit && (
                <FacebookGrid
                    visit={visit}
                    isOffline={isOffline}
                    loadPage={(cursor, options) => photoSource.listPhotos(albumId, cursor, options)}
                    failure={failure}
                    renderTile={renderPhoto}
                    emptyHeadline="This album has no photos"
                />
            )}
            {status && <ImportDialog {...status} />}
        </FacebookPage>
    );
}
