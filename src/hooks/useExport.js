import throttle from 'lodash/throttle';
import { useState } from 'react';
import photoLibrary from '../device/photoLibrary';
import sharePicture from '../device/shareSheet';
import pictureName from '../utilities/pictureName';
import Problem from '../utilities/Problem';
import useNotices from './useNotices';
import useOneAtATime from './useOneAtATime';

const PROGRESS_MS = 250;

const OUTCOMES = {
    saved: 'Saved to Photos',
    downloaded: 'Saved to your downloads',
    sheetClosed: 'Share sheet closed',
};

const accessDenied = () =>
    new Problem(
        'Lonehue can’t add to your photos',
        'Allow it in Settings, then save again. Your draft is kept.',
        { offersSettings: true },
    );

const rectOf = (view) =>
    new Promise((resolve) =>
        view.measureInWindow((x, y, width, height) => resolve({ x, y, width, height })),
    );

// `progress` is null unless a picture is being made.
export default function useExport({ session, title, shareRef, onClose }) {
    const [progress, setProgress] = useState(null);
    const { toast, explain } = useNotices();
    const runAlone = useOneAtATime();

    // Each new frame of the bar takes the GPU away from the picture.
    const render = () => session.render(throttle(setProgress, PROGRESS_MS));

    async function saveAs(name) {
        if (!(await photoLibrary.requestAccess())) throw accessDenied();
        return photoLibrary.add(name, await render());
    }

    async function shareAs(name) {
        const jpeg = await render();
        return sharePicture(name, jpeg, await rectOf(shareRef.current));
    }

    async function deliver(send, failure) {
        setProgress(0);
        try {
            toast(OUTCOMES[await send(pictureName(title, new Date()))]);
        } catch (error) {
            explain(error, failure);
        }
        onClose();
    }

    return {
        progress,
        save: () => runAlone(() => deliver(saveAs, 'The picture could not be saved')),
        share: () => runAlone(() => deliver(shareAs, 'The picture could not be shared')),
    };
}
