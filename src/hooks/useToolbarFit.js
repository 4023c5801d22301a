import clamp from 'lodash/clamp';
import { useWindowDimensions } from 'react-native';
import useWindowControlsRoom from './useWindowControlsRoom';

// What one row of the Editor's tools needs, with full-size buttons and with compact ones.
const FULL_WIDTH = 740;
const COMPACT_WIDTH = 640;
// At their largest, the labels widen it this much.
const MOST_GROWTH = 1.1;

export default function useToolbarFit() {
    const { width, fontScale } = useWindowDimensions();
    const room = (width - useWindowControlsRoom().marginStart) / clamp(fontScale, 1, MOST_GROWTH);
    return { isCompact: room < FULL_WIDTH, isOneRow: room >= COMPACT_WIDTH };
}
