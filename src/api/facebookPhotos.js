import debounce from 'lodash/debounce';
import sortBy from 'lodash/sortBy';
import scratchFiles from '../device/scratchFiles';
import { MAX_PHOTO_PIXELS } from '../utilities/photoLimits';
import graphClient from './graphClient';
import SourceError from './SourceError';

const PAGE_SIZE = 60;
// Bounds a run of pages, in case Facebook's cursors never end.
const MOST_PAGES = 50;
const TILE_PIXELS = 480;

const area = ({ width, height }) => width * height;

async function readPage(path, fields, after) {
    const { data, paging } = await graphClient.get(path, {
        params: { fields, limit: PAGE_SIZE, after },
    });
    // The last page has cursors too. Only `next` says that more follow.
    return { data, cursor: (paging?.next && paging.cursors?.after) ?? null };
}

function previewUrl(images) {
    const bySize = sortBy(images, area);
    return (bySize.find(({ width }) => width >= TILE_PIXELS) ?? bySize.at(-1))?.source ?? null;
}

function toPhoto({ id, images }, albumId) {
    const largest = sortBy(images, area).findLast((image) => area(image) <= MAX_PHOTO_PIXELS);
    if (!largest) return null;
    const { width, height, source } = largest;
    return { id, albumId, width, height, url: source, previewUrl: previewUrl(images) };
}

export default {
    async listAlbums() {
        const albums = [];
        let cursor;
        for (let pages = 0; pages < MOST_PAGES && cursor !== null; pages++) {
            const page = await readPage('/me/albums', 'id,name,count,cover_photo{images}', cursor);
            albums.push(...page.data);
            cursor = page.cursor;
        }
        return albums.map(({ id, name, count, cover_photo: cover }) => ({
            id,
            name: name || 'Untitled album',
            count: count ?? null,
            coverUrl: previewUrl(cover?.images),
        }));
    },

    async listPhotos(albumId, startCursor) {
        let cursor = startCursor;
        // A page can be empty and still have a next one.
        for (let pages = 0; pages < MOST_PAGES; pages++) {
            const page = await readPage(
                `/${encodeURIComponent(albumId)}/photos`,
                'id,images',
                cursor,
            );
            const items = page.data.map((photo) => toPhoto(photo, albumId)).filter(Boolean);
            cursor = page.cursor;
            if (items.length > 0 || cursor === null) return { items, cursor };
        }
        throw new SourceError('refused');
    },

    // A slow download may take as long as it needs; one that falls silent is given up.
    async download(photo, destPath) {
        const controller = new AbortController();
        const abortIfSilent = debounce(() => controller.abort(), graphClient.defaults.timeout);
        try {
            abortIfSilent();
            await scratchFiles.download(photo.url, destPath, {
                signal: controller.signal,
                onProgress: () => abortIfSilent(),
            });
        } catch {
            scratchFiles.remove(destPath);
            throw new SourceError('unreachable');
        } finally {
            abortIfSilent.cancel();
        }
    },
};
