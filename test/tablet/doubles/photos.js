// The picker, the photo library, the share sheet and view capture.
import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import { PixelRatio, Platform } from 'react-native';
import sharp from 'sharp';
import { mountedViews } from './skiaView';
import { nativeCall, tablet, thisProcess } from './tablet';

const { copyToCache } = tablet;
const readUri = (uri) => fs.readFileSync(fileURLToPath(uri));

function pickerResult({ bytes, fileName }) {
    return {
        canceled: false,
        assets: [{ uri: copyToCache('ImagePicker', bytes), fileName, assetId: null }],
    };
}

// Limited access counts as granted. Android 12 and older can also allow adding alone.
const isGranted = (writeOnly) =>
    ({ all: true, limited: true, addOnly: writeOnly, none: false })[tablet.photoAccess];

const requestAccess = (writeOnly = false) =>
    nativeCall(() => ({
        granted: isGranted(writeOnly),
        accessPrivileges: isGranted(writeOnly)
            ? tablet.photoAccess.replace('addOnly', 'all')
            : 'none',
    }));

// A system screen, which answers when it is done. Android refuses to open it twice at once.
function systemScreen(show, refuse) {
    let isOpen = false;
    return (...args) =>
        nativeCall(() => {
            if (isOpen && Platform.OS === 'android') return refuse();
            isOpen = true;
            return show(...args).finally(() => (isOpen = false));
        });
}

const CANCELLED = { canceled: true, assets: null };

export const imagePicker = {
    UIImagePickerPreferredAssetRepresentationMode: { Current: 'current' },
    requestMediaLibraryPermissionsAsync: requestAccess,
    // The chosen photo is a promise while it downloads from the cloud.
    launchImageLibraryAsync: systemScreen(
        async () => {
            const photo = await tablet.chosenPhoto;
            return photo ? pickerResult(photo) : CANCELLED;
        },
        () => CANCELLED,
    ),
    // Handed out once.
    getPendingResultAsync: () =>
        nativeCall(() => {
            const { parkedPhoto } = tablet;
            tablet.parkedPhoto = null;
            return parkedPhoto && pickerResult(parkedPhoto);
        }),
};

export const mediaLibrary = {
    requestPermissionsAsync: requestAccess,
    Asset: {
        create: (uri) =>
            nativeCall(() => {
                if (!isGranted(true)) throw new Error('Unable to grant permissions');
                tablet.library.push(readUri(uri));
            }),
    },
};

// Sending and cancelling resolve alike, and the receiver may read the file afterwards.
export const sharing = {
    shareAsync: systemScreen(
        async (uri, options) => {
            fs.accessSync(fileURLToPath(uri));
            tablet.shared.push({ ...options, read: () => readUri(uri) });
            await tablet.answerShareSheet();
        },
        () => Promise.reject(new Error('Another share request is being processed now.')),
    ),
};

// It captures what the view last drew. A size is in points on iOS, and in pixels on Android.
export const viewShot = {
    captureRef: ({ current }, { width, height }) =>
        nativeCall(async () => {
            const view = mountedViews.find(
                ({ props }) => props.style === current.props.children.props.size,
            );
            const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
            const jpeg = await sharp(view.png())
                .resize(width * scale, height * scale, { fit: 'fill' })
                .jpeg({ quality: 95 })
                .toBuffer();
            if (!thisProcess.isAlive) return null;
            const uri = copyToCache('ReactNative', jpeg);
            return Platform.OS === 'ios' ? fileURLToPath(uri) : uri;
        }),
    releaseCapture: (place) => fs.rmSync(Platform.OS === 'ios' ? place : fileURLToPath(place)),
};
