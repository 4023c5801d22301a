// The real Graph client and sign-in, against a loopback server that answers as Facebook's
// reference says.
import { once } from 'node:events';
import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import { inspect } from 'node:util';
import { listen } from '../support/server';
import { tablet } from './doubles/tablet';
import launchScreens from './support/launchScreens';

const mockBrowser = { visits: [], answer: null };

jest.mock('expo-web-browser', () => ({
    maybeCompleteAuthSession() {},
    async openAuthSessionAsync(url) {
        mockBrowser.visits.push(new URL(url));
        return mockBrowser.answer(new URL(url).searchParams.get('state'));
    },
}));
jest.mock('expo-network', () => ({ useNetworkState: () => ({ isConnected: true }) }));
jest.mock('expo-constants', () => ({
    ...jest.requireActual('expo-constants'),
    __esModule: true,
    default: { executionEnvironment: 'bare' },
}));

const redirect = (fragment) => ({ type: 'success', url: `fb1234://authorize/#${fragment}` });
const image = (width, height) => ({ width, height, source: `${server.url}/cdn/${width}.jpg` });
const json =
    (body, status = 200) =>
    (response) =>
        response.writeHead(status).end(JSON.stringify(body));
const graphError = (code) => json({ error: { message: 'No.', type: 'OAuthException', code } }, 400);
const permission = (answer) => json({ data: [{ permission: 'user_photos', status: answer }] });

// Serves lists one after another, by cursor.
const paged =
    (...lists) =>
    (response, query) => {
        const page = Number(query.get('after'));
        const next = page + 1 < lists.length ? `${server.url}/unused` : undefined;
        json({ data: lists[page], paging: { cursors: { after: String(page + 1) }, next } })(
            response,
        );
    };

let server;
let routes;
let requests;
let source;
let access;
let scratchFiles;

const status = () => access.facebookStatus.get();

async function listAlbums() {
    await access.beginVisit();
    if (status().error) throw status().error;
    return access.requestDuring(status().visit, source.listAlbums);
}

function callLoopbackServer() {
    require('../../src/api/graphClient').default.defaults.baseURL = server.url;
}

beforeEach(async () => {
    requests = [];
    routes = { '/me/permissions': permission('granted'), '/me/albums': paged([]) };
    server = await listen((request, response) => {
        const { pathname, searchParams } = new URL(request.url, server.url);
        requests.push({ url: request.url, authorization: request.headers.authorization });
        routes[pathname](response, searchParams);
    });
    mockBrowser.visits = [];
    mockBrowser.answer = (state) =>
        redirect(`access_token=TOKEN${mockBrowser.visits.length}&state=${state}`);

    process.env.EXPO_PUBLIC_FACEBOOK_APP_ID = '1234';
    tablet.restart();
    jest.resetModules();
    callLoopbackServer();
    source = require('../../src/api/photoSource').default;
    access = require('../../src/api/facebookAccess');
    scratchFiles = require('../../src/device/scratchFiles').default;
});
afterEach(() => server.close());

function shortenTimeout() {
    const { defaults } = require('../../src/api/graphClient').default;
    expect(defaults.timeout).toBe(15_000);
    defaults.timeout = 500;
}

test('sign-in asks for user_photos alone, with no secret', async () => {
    await listAlbums();
    expect(Object.fromEntries(mockBrowser.visits[0].searchParams)).toEqual({
        client_id: '1234',
        scope: 'user_photos',
        response_type: 'token',
        redirect_uri: 'fb1234://authorize/',
        auth_type: 'rerequest',
        state: expect.any(String),
    });
    expect(requests.map(({ authorization }) => authorization)).toEqual([
        'Bearer TOKEN1',
        'Bearer TOKEN1',
    ]);
});

test.each([
    ['cancelled', () => ({ type: 'cancel' })],
    ['denied', (state) => redirect(`error=access_denied&state=${state}`)],
    ['answered with another state', () => redirect('access_token=FORGED&state=other')],
])('a sign-in that is %s keeps no token', async (_, answer) => {
    mockBrowser.answer = answer;
    await expect(listAlbums()).rejects.toMatchObject({ kind: 'signedOut' });
    expect([await source.account.isSignedIn(), requests]).toEqual([false, []]);
});

test('albums come from every page, with or without a cover', async () => {
    const trip = {
        id: '1',
        name: 'Trip',
        count: 3,
        cover_photo: { images: [image(2048, 1536), image(130, 97), image(720, 540)] },
    };
    routes['/me/albums'] = paged([trip], [], [{ id: '2', name: 'Bare' }]);
    expect(await listAlbums()).toEqual([
        {
            id: '1',
            name: 'Trip',
            count: 3,
            cover: expect.objectContaining({ previewUrl: image(720).source }),
        },
        { id: '2', name: 'Bare', count: null, cover: null },
    ]);
});

test('photos are paged past an empty page, each at its largest within 20 MP', async () => {
    const photo = (id) => ({ id, images: [image(720, 540), image(6000, 4000), image(5000, 4000)] });
    routes['/7/photos'] = paged([photo('a')], [], [photo('b')]);
    const first = await source.listPhotos('7', null);
    expect(first.items).toMatchObject([
        { id: 'a', albumId: '7', width: 5000, height: 4000, url: image(5000).source },
    ]);
    expect(await source.listPhotos('7', first.cursor)).toMatchObject({
        items: [{ id: 'b' }],
        cursor: null,
    });
});

test('error 190 goes back to sign-in, but not for a token that is new', async () => {
    await listAlbums();
    routes['/me/albums'] = graphError(190);
    await expect(listAlbums()).rejects.toMatchObject({ kind: 'expired' });
    expect(status()).toEqual({ visit: null, error: null, needsRenewal: true });

    await expect(listAlbums()).rejects.toMatchObject({ kind: 'expired' });
    expect(requests.at(-1).authorization).toBe('Bearer TOKEN2');
    expect(status()).toMatchObject({ error: { kind: 'expired' }, needsRenewal: false });
});

test('Sign out ends a request that is under way', async () => {
    routes['/me/albums'] = (response) => access.signOut().then(() => json({ data: [] })(response));
    await expect(listAlbums()).rejects.toMatchObject({ kind: 'unreachable' });
});

test('a late error 190 from one sign-in leaves the next alone', async () => {
    await access.beginVisit();
    routes['/me/albums'] = async (response) => {
        await access.signOut();
        await access.beginVisit();
        graphError(190)(response);
    };
    const late = access.requestDuring(status().visit, () => source.listAlbums());
    await expect(late).rejects.toMatchObject({ kind: 'expired' });
    expect(status().visit).not.toBeNull();
    expect(await source.account.isSignedIn()).toBe(true);
});

test.each([
    ['error 10', '/me/albums', graphError(10)],
    ['a declined permission', '/me/permissions', permission('declined')],
])('after %s, Retry asks for the permission again', async (_, path, refusal) => {
    const working = routes[path];
    routes[path] = refusal;
    await expect(listAlbums()).rejects.toMatchObject({ kind: 'declined' });
    routes[path] = working;
    await listAlbums();
    expect(mockBrowser.visits).toHaveLength(2);
});

test.each([4, 341, 368])('error %i means wait, and no error holds the token', async (code) => {
    routes['/me/albums'] = graphError(code);
    const error = await listAlbums().catch((caught) => caught);
    expect(error.kind).toBe('rateLimited');
    expect(inspect(error, { depth: null })).not.toContain('TOKEN');
    expect(await source.account.isSignedIn()).toBe(true);
});

test('a stalled request counts as unreachable', async () => {
    shortenTimeout();
    routes['/me/albums'] = () => {};
    await expect(source.listAlbums()).rejects.toMatchObject({ kind: 'unreachable' });
});

describe('a download', () => {
    const begin = (response, then) =>
        response.writeHead(200, { 'Content-Length': 8 }).write('half', then);

    // The link that the album gave has expired, and has no route.
    function download(uri, onProgress = () => {}) {
        const { signal } = new AbortController();
        return source.download({ id: '9', url: image(1).source }, uri, { signal, onProgress });
    }

    beforeEach(() => {
        routes['/9'] = json({ id: '9', images: [image(130, 97), image(960, 720)] });
    });

    test('takes a new link, reports its progress, and is sent no token', async () => {
        await listAlbums();
        const onProgress = jest.fn();
        routes['/cdn/960.jpg'] = (response) => {
            onProgress.mockImplementationOnce(() => response.end('done'));
            begin(response);
        };
        const uri = scratchFiles.newUri();
        await download(uri, onProgress);
        expect(fs.readFileSync(fileURLToPath(uri), 'utf8')).toBe('halfdone');
        expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
        expect(requests.at(-1)).toEqual({ url: '/cdn/960.jpg', authorization: undefined });
    });

    test.each([
        ['is cut short', 'notSent', (response) => begin(response, () => response.destroy())],
        ['stalls', 'unreachable', (response) => begin(response)],
        ['is refused', 'notSent', (response) => response.writeHead(403).end('Expired')],
    ])('that %s is %s, and leaves nothing', async (what, kind, route) => {
        if (what === 'stalls') shortenTimeout();
        routes['/cdn/960.jpg'] = route;
        await expect(download(scratchFiles.newUri())).rejects.toMatchObject({ kind });
        expect(fs.readdirSync(tablet.caches('scratch'))).toEqual([]);
    });

    test('of a deleted photo says that it is gone', async () => {
        routes['/9'] = json({ error: { code: 100, error_subcode: 33 } }, 400);
        await expect(download(scratchFiles.newUri())).rejects.toMatchObject({ kind: 'gone' });
    });
});

describe('on the screens', () => {
    let app = null;

    async function restartToAlbums() {
        app?.kill();
        app = await launchScreens();
        callLoopbackServer();
        await app.press('New from Facebook');
        await app.sees('Trip');
    }

    beforeEach(() => {
        app = null;
        routes['/me/albums'] = paged([{ id: '1', name: 'Trip' }]);
        return restartToAlbums();
    });
    afterEach(() => app.kill());

    test('the token lasts through a restart, in the keychain alone, until Sign out', async () => {
        await restartToAlbums();
        expect(mockBrowser.visits).toHaveLength(1);
        expect(requests.at(-1).authorization).toBe('Bearer TOKEN1');
        expect([...tablet.values].join()).not.toContain('TOKEN1');

        await app.press('Sign out');
        await app.waitFor(() => expect(tablet.keychain.size).toBe(0));
        await restartToAlbums();
        expect(requests.at(-1).authorization).toBe('Bearer TOKEN2');
    });

    test('Android’s Back cancels a download, and stays in the album', async () => {
        const photo = { id: '7', images: [image(800, 600)] };
        Object.assign(routes, { '/1/photos': paged([photo]), '/7': json(photo) });
        const download = new Promise((resolve) => (routes['/cdn/800.jpg'] = resolve));
        await app.press(/^Album: Trip/);
        await app.press(/^Photo/);
        const hungUp = once(await download, 'close');
        await app.sees('Downloading photo…');
        await app.pressBackButton();
        await hungUp;
        expect(app.screen.queryByText('Downloading photo…')).toBeNull();
        expect(app.screen.getByRole('button', { name: /^Photo/ })).toBeTruthy();
    });
});
