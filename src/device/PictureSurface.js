import { SkiaPictureView } from '@shopify/react-native-skia';
import { useImperativeHandle, useRef } from 'react';
import { runOnUIAsync, scheduleOnUI } from 'react-native-worklets';

const { SkiaViewApi } = globalThis;

// What the `picture` prop does, but on the thread that draws: from any other, a drawing that is
// set during a draw is not shown. The view keeps its own reference.
function setDrawing(nativeId, drawing) {
    'worklet';
    SkiaViewApi.setJsiProperty(nativeId, 'picture', drawing);
    drawing.dispose();
}

function doNothing() {
    'worklet';
}

// Both methods dispose of the drawing. Skia's view always draws the whole of it.
export default function PictureSurface({ ref, size }) {
    const view = useRef(null);
    useImperativeHandle(ref, () => ({
        show: (drawing) => scheduleOnUI(setDrawing, view.current.nativeId, drawing),
        async showAndWait(drawing) {
            await runOnUIAsync(setDrawing, view.current.nativeId, drawing);
            // The view has queued its draw on that thread, so this comes after it.
            await runOnUIAsync(doNothing);
        },
    }));
    return <SkiaPictureView ref={view} colorSpace="srgb" pointerEvents="none" style={size} />;
}
