import { useCallback } from 'react';
import { whileSignedIn } from '../api/facebookAccess';
import photoSource from '../api/photoSource';
import AlertBanner from '../components/AlertBanner';
import FacebookPage from '../components/FacebookPage';
import ImportDialog from '../components/ImportDialog';
import PagedGrid from '../components/PagedGrid';
import PhotoTile from '../components/PhotoTile';
import useFacebookImport from '../hooks/useFacebookImport';

export default function FacebookPhotosScreen({ navigation, route }) {
    const { albumId, name } = route.params;
    const loadPage = useCallback(
        (cursor) => whileSignedIn(() => photoSource.listPhotos(albumId, cursor)),
        [albumId],
    );
    const { isImporting, failure, startImport } = useFacebookImport((draftId) =>
        navigation.navigate('Editor', { draftId }),
    );

    return (
        <FacebookPage title={name}>
            {failure && <AlertBanner {...failure} />}
            <PagedGrid
                loadPage={loadPage}
                renderTile={(photo, index) => (
                    <PhotoTile
                        label={`Photo ${index + 1}`}
                        uri={photo.previewUrl}
                        onPress={() => startImport(photo)}
                    />
                )}
                emptyHeadline="This album has no photos"
            />
            {isImporting && <ImportDialog />}
        </FacebookPage>
    );
}
