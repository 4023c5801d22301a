// The picker, the system decoder, the photo library, the share sheet and view capture.
import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import { PixelRatio, Platform } from 'react-native';
import sharp from 'sharp';
import { ImageFormat, mountedViews } from './skia';
import { nativeCall, tablet } from './tablet';

const { copyToCache } = tablet;
const readUri = (uri) => fs.readFileSync(fileURLToPath(uri));

function pickerResult({ bytes, fileName }) {
    return {
        canceled: false,
        assets: [{ uri: copyToCache('ImagePicker', bytes), fileName, assetId: null }],
    };
}

export const imagePicker = {
    UIImagePickerPreferredAssetRepresentationMode: { Current: 'current' },
    requestMediaLibraryPermissionsAsync: () =>
        nativeCall(() => ({ granted: tablet.mayReadPhotos })),
    launchImageLibraryAsync: () =>
        nativeCall(() =>
            tablet.chosenPhoto
                ? pickerResult(tablet.chosenPhoto)
                : { canceled: true, assets: null },
        ),
    // Handed out once.
    getPendingResultAsync: () =>
        nativeCall(() => {
            const { parkedPhoto } = tablet;
            tablet.parkedPhoto = null;
            return parkedPhoto && pickerResult(parkedPhoto);
        }),
};

export const imageManipulator = {
    SaveFormat: { PNG: 'png' },
    ImageManipulator: {
        manipulate: (uri) => ({
            release() {},
            async renderAsync() {
                const image = sharp(readUri(uri)).autoOrient().keepIccProfile();
                await image.metadata();
                return {
                    release() {},
                    saveAsync: async ({ format }) => ({
                        uri: copyToCache(
                            'ImageManipulator',
                            await image.toFormat(format).toBuffer(),
                        ),
                    }),
                };
            },
        }),
    },
};

export const mediaLibrary = {
    requestPermissionsAsync: () => nativeCall(() => ({ granted: tablet.mayAddPhotos })),
    Asset: {
        create: (uri) =>
            nativeCall(() => {
                if (!tablet.mayAddPhotos) throw new Error('Unable to grant permissions');
                tablet.library.push(readUri(uri));
            }),
    },
};

// Sending and cancelling resolve alike.
export const sharing = {
    shareAsync: (uri, options) =>
        nativeCall(() => {
            tablet.shared.push({ ...options, bytes: readUri(uri) });
        }),
};

export const viewShot = {
    // The size is in points on iOS, and in pixels on Android.
    captureRef: ({ current }, { width, height }) =>
        nativeCall(async () => {
            const view = mountedViews.find(
                ({ props }) => props.style === current.props.children.props.size,
            );
            const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
            const jpeg = await sharp(view.encode(ImageFormat.PNG))
                .resize(width * scale, height * scale, { fit: 'fill' })
                .jpeg({ quality: 95 })
                .toBuffer();
            const uri = copyToCache('ReactNative', jpeg);
            return Platform.OS === 'ios' ? fileURLToPath(uri) : uri;
        }),
    releaseCapture: (place) => fs.rmSync(Platform.OS === 'ios' ? place : fileURLToPath(place)),
};
