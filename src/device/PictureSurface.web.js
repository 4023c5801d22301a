import { useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';
import openScreenCanvas from './browser/screenCanvas';

export default function PictureSurface({ ref, size: { width, height }, onFault }) {
    const { scale: ratio } = useWindowDimensions();
    const parent = useRef(null);
    const canvas = useRef(null);

    useLayoutEffect(() => {
        canvas.current = openScreenCanvas(parent.current, { width, height, ratio }, onFault);
        return canvas.current.close;
    }, [width, height, ratio, onFault]);

    useImperativeHandle(ref, () => ({
        show: (drawing, changed) => canvas.current.show(drawing, changed),
    }));

    return <View ref={parent} style={{ width, height, pointerEvents: 'none' }} />;
}
