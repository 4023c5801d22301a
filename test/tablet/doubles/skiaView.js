import { Component } from 'react';
import { PixelRatio, View } from 'react-native';

export const mountedViews = [];
let lastId = 0;

globalThis.SkiaViewApi = {
    setJsiProperty(nativeId, name, picture) {
        const view = mountedViews.find((each) => each.nativeId === nativeId);
        if (!view) return;
        view[name]?.delete();
        view[name] = picture.ref.clone();
    },
};

export class SkiaPictureView extends Component {
    nativeId = ++lastId;

    componentDidMount() {
        mountedViews.push(this);
    }

    componentWillUnmount() {
        mountedViews.splice(mountedViews.indexOf(this), 1);
    }

    // What the view shows, in device pixels.
    encode(format) {
        const Skia = globalThis.SkiaApi;
        const ratio = PixelRatio.get();
        const { width, height } = this.props.style;
        const surface = Skia.Surface.Make(Math.round(width * ratio), Math.round(height * ratio));
        const canvas = surface.getCanvas();
        canvas.clear(Skia.Color('black'));
        canvas.scale(ratio, ratio);
        if (this.picture) canvas.ref.drawPicture(this.picture);
        const bytes = surface.makeImageSnapshot().encodeToBytes(format);
        surface.dispose();
        return Buffer.from(bytes);
    }

    render() {
        return <View {...this.props} />;
    }
}
