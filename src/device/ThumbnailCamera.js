import { useImperativeHandle, useRef } from 'react';
import { AppState, PixelRatio, StyleSheet, View } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import { boundsOf } from '../painting/geometry';
import PictureView from './PictureView';
import pixelEngine from './pixelEngine';
import scratchFiles from './scratchFiles';

// One to record the picture, one for the view to draw it, one for it to be presented.
const FRAMES_TO_SHOW = 3;

// A small view that lies hidden under the canvas. `ref.capture(draw)` shows what
// `draw(canvas, size)` draws and gives a JPEG of it, `pixels` in size, or null if the app is away.
export default function ThumbnailCamera({ ref, pixels, quality }) {
    const frame = useRef(null);
    const view = useRef(null);
    // In whole points: on iOS Skia leaves a fraction of one blank.
    const size = {
        width: Math.ceil(pixels.width / PixelRatio.get()),
        height: Math.ceil(pixels.height / PixelRatio.get()),
    };

    useImperativeHandle(ref, () => ({
        async capture(draw) {
            view.current.requestDraw(() =>
                pixelEngine.graphics().record(boundsOf(size), (canvas) => draw(canvas, size)),
            );
            for (let i = 0; i < FRAMES_TO_SHOW; i++) await new Promise(requestAnimationFrame);
            if (AppState.currentState !== 'active') return null;
            const path = await captureRef(frame, { format: 'jpg', quality: quality / 100 });
            try {
                // Android answers with a URI, iOS with a bare path.
                return await scratchFiles.read(path.startsWith('/') ? `file://${path}` : path);
            } finally {
                releaseCapture(path);
            }
        },
    }));

    return (
        <View ref={frame} collapsable={false} aria-hidden style={styles.frame}>
            <PictureView ref={view} size={size} />
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { position: 'absolute', pointerEvents: 'none' },
});
