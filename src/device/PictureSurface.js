import { SkiaPictureView } from '@shopify/react-native-skia';
import { useImperativeHandle, useRef } from 'react';
import { scheduleOnUI } from 'react-native-worklets';

const { SkiaViewApi } = globalThis;

// What the `picture` prop does, but on the thread that draws: from any other, a picture that is
// set during a draw is not shown. The view keeps its own reference.
function showPicture(nativeId, picture) {
    'worklet';
    SkiaViewApi.setJsiProperty(nativeId, 'picture', picture);
    picture.dispose();
}

export default function PictureSurface({ ref, size }) {
    const view = useRef(null);
    useImperativeHandle(ref, () => ({
        showAndDispose: (picture) => scheduleOnUI(showPicture, view.current.nativeId, picture),
    }));
    return <SkiaPictureView ref={view} colorSpace="srgb" pointerEvents="none" style={size} />;
}
