import chunk from 'lodash/chunk';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useIsNarrow from '../hooks/useIsNarrow';
import useKeptScroll from '../hooks/useKeptScroll';
import { captionHeight } from './PhotoTile';

// The least width of a cell, and the space on each side of its tile.
const CAPTIONED = { smallest: 250, spacing: 14 };
const BARE = { smallest: 190, spacing: 8 };
const NARROW_SPACING = 6;

function useGridLayout(hasCaptions) {
    const { width, fontScale } = useWindowDimensions();
    const { left, right, bottom } = useSafeAreaInsets();
    const { smallest, spacing: wideSpacing } = hasCaptions ? CAPTIONED : BARE;
    const spacing = useIsNarrow() ? NARROW_SPACING : wideSpacing;
    const rowWidth = width - left - right - 2 * spacing;
    const columns = Math.max(2, Math.floor(rowWidth / smallest));
    return {
        columns,
        rowHeight: Math.round(rowWidth / columns + (hasCaptions ? captionHeight(fontScale) : 0)),
        cell: { width: `${100 / columns}%`, padding: spacing },
        margins: {
            paddingTop: spacing,
            paddingLeft: spacing + left,
            paddingRight: spacing + right,
            paddingBottom: spacing + bottom,
        },
    };
}

export default function TileGrid({ items, renderTile, hasCaptions, ...listProps }) {
    const { columns, rowHeight, cell, margins } = useGridLayout(hasCaptions);
    const scrolling = useKeptScroll(rowHeight / columns, items[0].id);
    return (
        <FlatList
            // With `numColumns` the list would have to be made anew at each rotation.
            data={chunk(items, columns)}
            getItemLayout={(_, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
            renderItem={({ item: row, index }) => (
                <View style={[styles.row, { height: rowHeight }]}>
                    {row.map((item, column) => (
                        <View key={item.id} style={cell}>
                            {renderTile(item, index * columns + column)}
                        </View>
                    ))}
                </View>
            )}
            windowSize={7}
            initialNumToRender={5}
            maxToRenderPerBatch={2}
            contentContainerStyle={margins}
            {...scrolling}
            {...listProps}
        />
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row' },
});
