import uniqBy from 'lodash/uniqBy';
import { useEffect, useState } from 'react';

export default function usePagedList(loadPage) {
    const [list, setList] = useState({ items: [], cursor: null, isLoading: true, error: null });
    const { cursor, isLoading, error } = list;

    useEffect(() => {
        if (!isLoading) return;
        const finish = (changesTo) =>
            setList((old) => ({ ...old, ...changesTo(old), isLoading: false }));
        loadPage(cursor).then(
            (page) =>
                finish(({ items }) => ({
                    items: uniqBy([...items, ...page.items], 'id'),
                    cursor: page.cursor,
                })),
            (failure) => finish(() => ({ error: failure })),
        );
    }, [loadPage, cursor, isLoading]);

    const retry = () => setList((old) => ({ ...old, isLoading: true, error: null }));
    return { ...list, retry, loadMore: () => cursor !== null && !error && retry() };
}
