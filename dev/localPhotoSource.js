// A PhotoSource with fixed albums, for working on the Facebook screens without Facebook.
import { Asset } from 'expo-asset';
import range from 'lodash/range';
import facebookPhotos from '../src/api/facebookPhotos';
import SourceError from '../src/api/SourceError';
import testLogin from './testLogin';

const PAGE_SIZE = 24;
const SLOW_MS = 3000;
const FAILURES = { offline: 'unreachable', refused: 'refused' };

const URLS = [
    require('./photos/red-balloon.jpg'),
    require('./photos/yellow-balloon.jpg'),
    require('./photos/green-balloon.jpg'),
].map((module) => Asset.fromModule(module).uri);

const ALBUMS = [
    { id: 'festival', name: 'Balloon festival', count: 60, coverUrl: URLS[0] },
    { id: 'profile', name: 'Profile pictures', count: 1, coverUrl: URLS[1] },
    { id: 'empty', name: 'New album', count: 0, coverUrl: null },
];

// The mode is 'offline', 'refused' or 'slow'. Set `photoSourceMode` in the console to change it.
async function answer(makeResult) {
    const mode = globalThis.photoSourceMode;
    if (FAILURES[mode]) throw new SourceError(FAILURES[mode]);
    if (mode === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_MS));
    return makeResult();
}

function pageOf(albumId, start) {
    const { count } = ALBUMS.find(({ id }) => id === albumId);
    const end = Math.min(count, start + PAGE_SIZE);
    const items = range(start, end).map((index) => {
        const url = URLS[index % URLS.length];
        return {
            id: `${albumId}-${index}`,
            albumId,
            width: 960,
            height: 720,
            url,
            previewUrl: url,
        };
    });
    return { items, cursor: end < count ? String(end) : null };
}

export default {
    account: testLogin,
    listAlbums: () => answer(() => ALBUMS),
    listPhotos: (albumId, cursor) => answer(() => pageOf(albumId, Number(cursor))),
    download: (photo, destPath) => answer(() => facebookPhotos.download(photo, destPath)),
};
