import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import scratchFiles from './scratchFiles';

export default {
    // Makes an upright JPEG of what Skia cannot read, such as HEIC and AVIF. Only a picture that
    // may be transparent becomes a PNG, which is several times as slow and as large.
    // `mayLoseColor` means that the numbers are unconverted, and perhaps labelled as sRGB.
    async transcode({ uri }, { isOpaque }) {
        const context = ImageManipulator.manipulate(uri);
        let image = null;
        let saved = null;
        try {
            image = await context.renderAsync();
            const format = isOpaque ? SaveFormat.JPEG : SaveFormat.PNG;
            saved = await image.saveAsync({ format, compress: 1 });
            // Android reads a HEIC's profile, but not its code points.
            const mayLoseColor = Platform.OS === 'android';
            return { bytes: await scratchFiles.read(saved.uri), mayLoseColor };
        } finally {
            if (saved) scratchFiles.remove(saved.uri);
            image?.release();
            context.release();
        }
    },
    // Neither system offers to convert to sRGB, and Skia is as quick as they are.
    convertJpeg: null,
};
