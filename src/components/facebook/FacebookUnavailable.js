import useLibraryImport from '../../hooks/useLibraryImport';
import FacebookPage from './FacebookPage';
import ImportDialog from '../ImportDialog';
import PageMessage from '../PageMessage';

export default function FacebookUnavailable() {
    const { status, start } = useLibraryImport();
    return (
        <FacebookPage title="Facebook">
            <PageMessage
                icon="facebook"
                headline="Facebook import isn’t available"
                advice="Save the photo from Facebook to your device, then pick it from your library."
                action={{ label: 'New from Library', icon: 'image-plus', onPress: start }}
            />
            {status && <ImportDialog {...status} />}
        </FacebookPage>
    );
}
