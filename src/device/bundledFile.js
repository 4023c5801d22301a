import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

// In an Android release an image module is only a resource name, though marked as downloaded.
// Fetching it by its URI copies it to a real file.
export default async function readBundledFile(module) {
    const { localUri } = await Asset.fromURI(Asset.fromModule(module).uri).downloadAsync();
    return new File(localUri).bytes();
}
