// A PhotoSource with fixed albums, for working on the Facebook screens without Facebook.
// docs/facebook.md lists the values of `photoSourceMode`, which make it fail.
import { Asset } from 'expo-asset';
import range from 'lodash/range';
import downloadFile from '../src/api/downloadFile';
import SourceError from '../src/api/SourceError';
import testLogin, { currentUser } from './testLogin';

const PAGE_SIZE = 24;
const SLOW_MS = 3000;
const FAILURES = { offline: 'unreachable', refused: 'refused' };

const URLS = [
    require('./photos/red-balloon.jpg'),
    require('./photos/yellow-balloon.jpg'),
    require('./photos/green-balloon.jpg'),
].map((module) => Asset.fromModule(module).uri);

function photoOf(albumId, index) {
    const url = URLS[index % URLS.length];
    return { id: `${albumId}-${index}`, albumId, width: 960, height: 720, url, previewUrl: url };
}

const ALBUMS = {
    first: [
        { id: 'festival', name: 'Balloon festival', count: 60, cover: photoOf('festival', 1) },
        { id: 'profile', name: 'Profile pictures', count: 1, cover: photoOf('profile', 0) },
        { id: 'empty', name: 'New album', count: 0, cover: null },
    ],
    second: [{ id: 'fair', name: 'St. Ives fair', count: 3, cover: photoOf('fair', 2) }],
};

const mode = () => globalThis.photoSourceMode;
const sleep = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

async function answer(makeResult) {
    const user = currentUser();
    if (mode() === 'slow') await sleep(SLOW_MS);
    while (mode() === 'stalled') await sleep(50);
    if (mode() === 'expired' && user === 'first') throw new SourceError('expired');
    if (FAILURES[mode()]) throw new SourceError(FAILURES[mode()]);
    return makeResult(ALBUMS[user]);
}

function pageOf(albums, albumId, start) {
    const { count } = albums.find(({ id }) => id === albumId);
    const end = Math.min(count, start + PAGE_SIZE);
    const items = range(start, end).map((index) => photoOf(albumId, index));
    return { items, cursor: end < count ? String(end) : null };
}

export default {
    account: testLogin,
    listAlbums: () => answer((albums) => albums),
    listPhotos: (albumId, cursor) => answer((albums) => pageOf(albums, albumId, Number(cursor))),
    download: ({ url }, destPath, options) => answer(() => downloadFile(url, destPath, options)),
};
