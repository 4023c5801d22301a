import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

const PICKER_OPENING_MS = 1000;

let isPicking = false;

function pickedFrom(result) {
    const asset = result?.assets?.[0];
    return asset ? { uri: asset.uri, name: asset.fileName, ref: asset.assetId } : null;
}

// A picked photo is { uri, name, ref }, where `uri` is a scratch file. Null means none was picked.
export default {
    requestAccess: async () => (await ImagePicker.requestMediaLibraryPermissionsAsync()).granted,
    // Android opens no second picker until it has copied the first one's photo.
    isBusy: () => isPicking && Platform.OS === 'android',
    // The picker closes at the choice, but answers only once a photo in the cloud has downloaded.
    // Nothing tells of the choice, so `onWaiting` is called as soon as the picker covers the app.
    pick(onWaiting) {
        isPicking = true;
        const timer = setTimeout(onWaiting, PICKER_OPENING_MS);
        // With these options the picker copies the file as it is, without decoding it.
        return ImagePicker.launchImageLibraryAsync({
            mediaTypes: ['images'],
            quality: 1,
            preferredAssetRepresentationMode:
                ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Current,
        })
            .then(pickedFrom)
            .finally(() => {
                isPicking = false;
                clearTimeout(timer);
            });
    },
    // Android may destroy the app while its picker is open, and hands the choice over afterwards.
    pendingPick: async () => pickedFrom(await ImagePicker.getPendingResultAsync()),
};
