import { useEffect, useRef } from 'react';

// Gives a FlatList the props that keep the same items in view when its layout changes, and that
// bring a new first item into view. `heightPerItem` is a row's height over its number of items.
export default function useKeptScroll(heightPerItem, firstId) {
    const ref = useRef(null);
    const itemsAbove = useRef(0);
    const heightOnScreen = useRef(heightPerItem);

    useEffect(() => {
        itemsAbove.current = 0;
        ref.current.scrollToOffset({ offset: 0, animated: false });
    }, [firstId]);

    return {
        ref,
        scrollEventThrottle: 16,
        onScroll({ nativeEvent }) {
            // Between two layouts the list moves by itself.
            if (heightOnScreen.current !== heightPerItem) return;
            itemsAbove.current = nativeEvent.contentOffset.y / heightPerItem;
        },
        onContentSizeChange(_, height) {
            // In a browser, a list under another screen has no size and cannot be scrolled.
            if (height === 0 || heightOnScreen.current === heightPerItem) return;
            heightOnScreen.current = heightPerItem;
            const offset = itemsAbove.current * heightPerItem;
            ref.current.scrollToOffset({ offset, animated: false });
        },
    };
}
