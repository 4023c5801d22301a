import { ActivityIndicator } from 'react-native';
import { requestDuring } from '../../api/facebookAccess';
import usePagedList from '../../hooks/usePagedList';
import { palette } from '../../styles/theme';
import AlertBanner from '../AlertBanner';
import FacebookMessage from './FacebookMessage';
import PageMessage from '../PageMessage';
import TileGrid from '../TileGrid';

const OFFLINE = 'You’re offline. You can carry on here when the connection is back.';

// A list from Facebook, in each of its states. `loadPage(cursor, { signal })` resolves to
// { items, cursor }. `failure` is another request's { message, onRetry }, which shares the banner.
export default function FacebookGrid({
    visit,
    isOffline,
    loadPage,
    failure,
    emptyHeadline,
    ...gridProps
}) {
    const { items, isLoading, error, loadMore, retry } = usePagedList(
        (cursor) => requestDuring(visit, (options) => loadPage(cursor, options)),
        isOffline,
    );

    if (items.length === 0) {
        if (!isLoading && !error) return <PageMessage icon="image-off" headline={emptyHeadline} />;
        return <FacebookMessage isOffline={isOffline} error={error} onRetry={retry} />;
    }

    function retryAll() {
        if (error) retry();
        failure?.onRetry();
    }

    const message = isOffline ? OFFLINE : (failure ?? error)?.message;
    const spinner = (
        <ActivityIndicator aria-label="Loading more" size="large" color={palette.inkSoft} />
    );

    return (
        <>
            {message && <AlertBanner message={message} onRetry={!isOffline && retryAll} />}
            <TileGrid
                items={items}
                // Disabled tiles take no focus, and a keyboard needs some to scroll.
                tabIndex={isOffline ? 0 : undefined}
                onEndReached={loadMore}
                onEndReachedThreshold={1}
                ListFooterComponent={isLoading && !isOffline ? spinner : null}
                {...gridProps}
            />
        </>
    );
}
