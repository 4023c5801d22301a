import { Asset, requestPermissionsAsync } from 'expo-media-library';
import scratchFiles from './scratchFiles';

export default {
    requestAccess: async () => (await requestPermissionsAsync(true)).granted,
    async add(name, jpeg) {
        const uri = await scratchFiles.write(name, jpeg);
        try {
            await Asset.create(uri);
            return 'saved';
        } finally {
            scratchFiles.remove(uri);
        }
    },
};
