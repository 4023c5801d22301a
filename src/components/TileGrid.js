import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const SMALLEST_TILE = 250;
const SPACING = 12;

export default function TileGrid({ items, renderTile, ...listProps }) {
    const { left, right, bottom } = useSafeAreaInsets();
    const columns = Math.max(2, Math.floor(useWindowDimensions().width / SMALLEST_TILE));
    return (
        <FlatList
            // A FlatList cannot change its number of columns.
            key={columns}
            numColumns={columns}
            data={items}
            windowSize={7}
            initialNumToRender={5}
            maxToRenderPerBatch={2}
            renderItem={({ item, index }) => (
                <View style={[styles.cell, { width: `${100 / columns}%` }]}>
                    {renderTile(item, index)}
                </View>
            )}
            style={{ marginLeft: left, marginRight: right }}
            contentContainerStyle={[styles.cell, { paddingBottom: SPACING + bottom }]}
            {...listProps}
        />
    );
}

const styles = StyleSheet.create({
    cell: { padding: SPACING },
});
