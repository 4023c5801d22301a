import * as ImagePicker from 'expo-image-picker';

function pickedFrom(result) {
    const asset = result?.assets?.[0];
    return asset ? { uri: asset.uri, name: asset.fileName, ref: asset.assetId } : null;
}

// A picked photo is { uri, name, ref }, where `uri` is a scratch file. Null means none was picked.
export default {
    requestAccess: async () => (await ImagePicker.requestMediaLibraryPermissionsAsync()).granted,
    // With these options the picker copies the file as it is, without decoding it.
    pick: async () =>
        pickedFrom(
            await ImagePicker.launchImageLibraryAsync({
                mediaTypes: ['images'],
                quality: 1,
                preferredAssetRepresentationMode:
                    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Current,
            }),
        ),
    // Android may destroy the app while its picker is open, and hands the choice over afterwards.
    pendingPick: async () => pickedFrom(await ImagePicker.getPendingResultAsync()),
};
