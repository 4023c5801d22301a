import { Mutex } from 'async-mutex';
import { createRef } from 'react';
import { AppState, PixelRatio, Platform, StyleSheet, View } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import { common } from '../styles/theme';
import PictureSurface from './PictureSurface';
import scratchFiles from './scratchFiles';

// In whole points: on iOS Skia leaves a fraction of one blank.
const SIDE = Math.ceil(600 / PixelRatio.get());
const SQUARE = { width: SIDE, height: SIDE };
// A capture's size is in points on iOS, and in pixels on Android.
const PIXELS_PER_UNIT = Platform.OS === 'ios' ? PixelRatio.get() : 1;

const frame = createRef();
const surface = createRef();
const turn = new Mutex();

// Nothing is drawn in the background, so a capture there would show an earlier picture.
const isAway = () => AppState.currentState === 'background';

async function capture(drawing, pixels, quality) {
    await surface.current.showAndWait(drawing);
    if (isAway()) return null;
    const path = await captureRef(frame, {
        format: 'jpg',
        quality: quality / 100,
        width: Math.ceil(pixels.width / PIXELS_PER_UNIT),
        height: Math.ceil(pixels.height / PIXELS_PER_UNIT),
    });
    try {
        // Android answers with a URI, iOS with a bare path.
        const uri = path.startsWith('/') ? `file://${path}` : path;
        return isAway() ? null : await scratchFiles.read(uri);
    } finally {
        releaseCapture(path);
    }
}

// A JPEG of `makeDrawing(size)`, or null if the app is away. The drawing is stretched over a
// square and the capture squeezed back to `pixels`, so that no layout has to be waited for.
export async function captureDrawing(makeDrawing, pixels, quality) {
    if (isAway()) return null;
    const drawing = makeDrawing(SQUARE);
    return turn.runExclusive(() => capture(drawing, pixels, quality));
}

// The view that is captured. It lies covered under the screens for as long as the app runs.
export default function ViewCamera() {
    return (
        <View aria-hidden style={styles.hidden}>
            <View ref={frame} collapsable={false} style={SQUARE}>
                <PictureSurface ref={surface} size={SQUARE} />
            </View>
            <View style={[common.page, common.cover]} />
        </View>
    );
}

const styles = StyleSheet.create({
    hidden: { ...common.cover, pointerEvents: 'none' },
});
