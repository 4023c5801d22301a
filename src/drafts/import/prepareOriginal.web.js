import { notLoaded } from '../../device/browser/lastingWorker';

// The code that reads photos is a download of its own, which Home does not wait for.
const download = () => import('./makeOriginal').catch(() => null);

// Called once Home shows, so that importing still works if the connection is lost later.
export const preloadImport = download;

export async function prepareOriginal(id, uri) {
    const code = await download();
    if (!code) throw notLoaded();
    return code.makeOriginal(id, uri);
}
