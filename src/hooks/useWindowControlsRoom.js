import { Dimensions, Platform, useWindowDimensions } from 'react-native';

const BESIDE = { marginStart: 72, marginTop: 0 };
const BELOW = { marginStart: 0, marginTop: 40 };
const NONE = { marginStart: 0, marginTop: 0 };
// In less, the toolbar's first row does not fit beside the controls.
const BESIDE_WIDTH = 400;

const areaOf = ({ width, height }) => width * height;

// From iPadOS 26, a window has its controls in its top leading corner, which no inset reports.
// Gives the margins that keep a top bar's row clear of them.
export default function useWindowControlsRoom() {
    const size = useWindowDimensions();
    const hasControls = Platform.isPad && parseInt(Platform.Version, 10) >= 26;
    if (!hasControls || areaOf(size) >= areaOf(Dimensions.get('screen'))) return NONE;
    return size.width < BESIDE_WIDTH ? BELOW : BESIDE;
}
