import { ActivityIndicator } from 'react-native';
import usePagedList from '../hooks/usePagedList';
import { palette } from '../styles/theme';
import AlertBanner from './AlertBanner';
import PageMessage from './PageMessage';
import TileGrid from './TileGrid';

// `loadPage(cursor)` resolves to { items, cursor }, with a null cursor on the last page.
export default function PagedGrid({ loadPage, renderTile, emptyHeadline }) {
    const { items, isLoading, error, loadMore, retry } = usePagedList(loadPage);
    const spinner = (
        <ActivityIndicator aria-label="Loading more" size="large" color={palette.inkSoft} />
    );
    const placeholder = isLoading
        ? { headline: 'Loading…' }
        : { icon: 'image-off', headline: emptyHeadline };

    return (
        <>
            {error && <AlertBanner message={error.message} onRetry={retry} />}
            {items.length > 0 ? (
                <TileGrid
                    items={items}
                    renderTile={renderTile}
                    onEndReached={loadMore}
                    ListFooterComponent={isLoading ? spinner : null}
                />
            ) : (
                !error && <PageMessage {...placeholder} />
            )}
        </>
    );
}
