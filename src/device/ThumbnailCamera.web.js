import { ImageFormat } from '@shopify/react-native-skia';
import { useImperativeHandle } from 'react';
import { PIXELS } from '../painting/gpu/pixelFormats';
import pixelEngine from './pixelEngine';

// react-native-view-shot captures a WebGL canvas as blank, so Skia takes the picture itself.
export default function ThumbnailCamera({ ref, pixels, quality }) {
    useImperativeHandle(ref, () => ({
        async capture(draw) {
            const graphics = pixelEngine.graphics();
            draw(graphics.canvas(), pixels);
            return graphics.encode(
                graphics.read(pixels),
                pixels,
                PIXELS.rgba,
                ImageFormat.JPEG,
                quality,
            );
        },
    }));
    return null;
}
