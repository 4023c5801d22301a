import { useWindowDimensions } from 'react-native';

// A phone, a split view, or a tablet with very large text.
export default function useIsNarrow() {
    const { width, fontScale } = useWindowDimensions();
    return width < 700 * fontScale;
}
