import { Component } from 'react';
import { AppState, PixelRatio, Platform, View } from 'react-native';
import { scheduleOnUI as onMainThread } from 'react-native-worklets';
import { thisProcess } from './tablet';

export const mountedViews = [];
let lastId = 0;

globalThis.SkiaViewApi = {
    setJsiProperty(nativeId, name, picture) {
        const view = mountedViews.find((each) => each.nativeId === nativeId);
        if (!view) return;
        const held = picture.ref.clone();
        // The view draws in a later turn of the main thread, and on iOS not in the background.
        onMainThread(() => {
            if (
                !thisProcess.isAlive ||
                (Platform.OS === 'ios' && AppState.currentState === 'background')
            )
                return held.delete();
            view[name]?.delete();
            view[name] = held;
        });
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
    png() {
        const Skia = globalThis.SkiaApi;
        const ratio = PixelRatio.get();
        const { width, height } = this.props.style;
        const surface = Skia.Surface.Make(Math.round(width * ratio), Math.round(height * ratio));
        const canvas = surface.getCanvas();
        canvas.clear(Skia.Color('black'));
        canvas.scale(ratio, ratio);
        if (this.picture) canvas.ref.drawPicture(this.picture);
        const bytes = surface.makeImageSnapshot().encodeToBytes();
        surface.dispose();
        return Buffer.from(bytes);
    }

    render() {
        return <View {...this.props} />;
    }
}
