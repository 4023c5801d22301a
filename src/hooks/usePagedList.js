import uniqBy from 'lodash/uniqBy';
import { useEffect, useEffectEvent, useState } from 'react';

// `loadPage(cursor)` resolves to { items, cursor }, with a null cursor on the last page.
// Loading waits while `isPaused`, and a page that failed is tried again afterwards.
export default function usePagedList(loadPage, isPaused) {
    const [list, setList] = useState({ items: [], cursor: null, isLoading: true, error: null });
    const { items, cursor, isLoading, error } = list;
    const retry = () => setList((old) => ({ ...old, isLoading: true, error: null }));
    if (isPaused && error) retry();

    const withNextPage = useEffectEvent(() =>
        loadPage(cursor).then(
            (page) => ({ items: uniqBy([...items, ...page.items], 'id'), cursor: page.cursor }),
            (failure) => ({ items, cursor, error: failure }),
        ),
    );

    useEffect(() => {
        if (!isLoading || isPaused) return;
        let isWanted = true;
        withNextPage().then((longer) => isWanted && setList(longer));
        return () => {
            isWanted = false;
        };
    }, [cursor, isLoading, isPaused]);

    return { ...list, retry, loadMore: () => cursor !== null && !error && retry() };
}
