import sortBy from 'lodash/sortBy';
import { MAX_PHOTO_PIXELS } from '../utilities/photoLimits';
import downloadFile from './downloadFile';
import graphClient from './graphClient';
import SourceError from './SourceError';

const PAGE_SIZE = 60;
// Bounds a run of pages, in case Facebook's cursors never end.
const MOST_PAGES = 50;
const TILE_PIXELS = 480;
const PHOTO_FIELDS = 'id,images';
const ALBUM_FIELDS = `id,name,count,cover_photo{${PHOTO_FIELDS}}`;

const area = ({ width, height }) => width * height;

async function readPage(path, fields, after, signal) {
    const { data, paging } = await graphClient.get(path, {
        params: { fields, limit: PAGE_SIZE, after },
        signal,
    });
    // The last page has cursors too. Only `next` says that more follow.
    return { data, cursor: (paging?.next && paging.cursors?.after) ?? null };
}

function previewUrl(images) {
    const bySize = sortBy(images, area);
    return (bySize.find(({ width }) => width >= TILE_PIXELS) ?? bySize.at(-1)).source;
}

function toPhoto({ id, images }, albumId) {
    const largest = sortBy(images, area).findLast((image) => area(image) <= MAX_PHOTO_PIXELS);
    if (!largest) return null;
    const { width, height, source } = largest;
    return { id, albumId, width, height, url: source, previewUrl: previewUrl(images) };
}

export default {
    async listAlbums({ signal } = {}) {
        const albums = [];
        let cursor;
        for (let pages = 0; pages < MOST_PAGES && cursor !== null; pages++) {
            const page = await readPage('/me/albums', ALBUM_FIELDS, cursor, signal);
            albums.push(...page.data);
            cursor = page.cursor;
        }
        return albums.map(({ id, name, count, cover_photo: cover }) => ({
            id,
            name: name || 'Untitled album',
            count: count ?? null,
            cover: cover ? toPhoto(cover, id) : null,
        }));
    },

    async listPhotos(albumId, startCursor, { signal } = {}) {
        let cursor = startCursor;
        // A page can be empty and still have a next one.
        for (let pages = 0; pages < MOST_PAGES; pages++) {
            const page = await readPage(
                `/${encodeURIComponent(albumId)}/photos`,
                PHOTO_FIELDS,
                cursor,
                signal,
            );
            const items = page.data.map((photo) => toPhoto(photo, albumId)).filter(Boolean);
            cursor = page.cursor;
            if (items.length > 0 || cursor === null) return { items, cursor };
        }
        throw new SourceError('refused');
    },

    // Links expire, so each download asks for a new one.
    async download({ id, albumId }, destPath, options) {
        const record = await graphClient.get(`/${encodeURIComponent(id)}`, {
            params: { fields: PHOTO_FIELDS },
            signal: options.signal,
        });
        const photo = toPhoto(record, albumId);
        if (!photo) throw new SourceError('notSent');
        await downloadFile(photo.url, destPath, options);
    },
};
