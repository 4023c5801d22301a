import { createStore } from '../utilities/store';
import { OUTPUT_QUALITY, outputSize } from './outputSize';
import { onFileThread } from './threads/threads';

// The rest of the time goes on the JPEG.
const DRAWING_SHARE = 0.9;

// Starts making the finished picture of the current state. `jpeg` resolves to its bytes, or to
// null after `cancel`, and `progress` holds the share that is `done`.
export default function exportPicture({ photo, history, picture }) {
    const progress = createStore({ done: 0 });
    const size = outputSize(photo);
    let isUnderWay = true;

    function end() {
        if (isUnderWay) picture.setActivity('pausing');
        isUnderWay = false;
    }

    async function render(photoThread) {
        if (isUnderWay) await photoThread.run('begin', 'output', [history.current(), size]);
        for (let drawn = 0; isUnderWay && drawn < 1;) {
            drawn = await photoThread.run('advance', 'output');
            progress.set({ done: drawn * DRAWING_SHARE });
        }
        if (!isUnderWay) return null;
        return onFileThread(
            'encodeJpeg',
            await photoThread.run('finish', 'output'),
            size,
            OUTPUT_QUALITY,
        );
    }

    picture.setActivity('exporting');
    const jpeg = picture.withCurrentMask(render);
    jpeg.then(end, end);
    return { jpeg, progress, cancel: end };
}
