import { outputSize } from './outputSize';

// The rest of the time goes on the JPEG.
const DRAWING_SHARE = 0.9;

// Resolves to the finished JPEG of the current state. `onProgress` is given fractions from 0 to 1.
export default function exportPicture({ photo, history, picture }, onProgress) {
    async function render(photoThread) {
        await photoThread.run('begin', 'output', [history.current(), outputSize(photo)]);
        for (let done = 0; done < 1;) {
            done = await photoThread.run('advance', 'output');
            onProgress(done * DRAWING_SHARE);
        }
        return photoThread.run('finish', 'output');
    }

    picture.setActivity('exporting');
    return picture.withCurrentMask(render).finally(() => picture.setActivity('pausing'));
}
