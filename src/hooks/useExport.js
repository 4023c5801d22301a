import throttle from 'lodash/throttle';
import { useEffect, useRef, useState } from 'react';
import photoLibrary from '../device/photoLibrary';
import rectInWindow from '../device/rectInWindow';
import sharePicture from '../device/shareSheet';
import pictureName from '../utilities/pictureName';
import Problem from '../utilities/Problem';
import useNotices from './useNotices';
import useOneAtATime from './useOneAtATime';
import useStore from './useStore';

const PROGRESS_MS = 250;

const OUTCOMES = {
    saved: 'Saved to Photos',
    downloaded: 'Saved to your downloads',
    downloadedInstead: 'This browser can’t share pictures, so it is in your downloads',
    shared: 'Picture shared',
    cancelled: 'Sharing cancelled',
    sheetClosed: 'Share sheet closed',
};

const READY = {
    title: 'Your picture is ready',
    message: 'Choose where to send it.',
    dismissLabel: 'Cancel',
    confirm: { label: 'Share…' },
};

const accessDenied = () =>
    new Problem(
        'Lonehue can’t add to your photos',
        'Allow it in Settings, then save again. Your draft is kept.',
        { offersSettings: true },
    );

// `progress` is null until the user is waiting for the picture.
export default function useExport({ session, title, shareRef, onClose }) {
    const [progress, setProgress] = useState(null);
    const { ask, toast, explain } = useNotices();
    const runAlone = useOneAtATime();
    const history = useStore(session.history);
    const started = useRef(null);

    // The picture is made while the user chooses what to do with it. A held Undo can still be
    // changing it.
    useEffect(() => {
        started.current = session.startExport();
        return started.current.cancel;
    }, [session, history]);

    async function render() {
        const { jpeg, progress: made } = started.current;
        // Each new frame of the bar takes the GPU away from the picture.
        const stop = made.subscribe(throttle(() => setProgress(made.get().done), PROGRESS_MS));
        return (await jpeg.finally(stop)) ?? session.startExport().jpeg;
    }

    async function saveAs(name) {
        if (!(await photoLibrary.requestAccess())) throw accessDenied();
        return photoLibrary.add(name, await render());
    }

    async function shareAs(name) {
        const jpeg = await render();
        const send = async () => sharePicture(name, jpeg, await rectInWindow(shareRef.current));
        const outcome = await send();
        if (outcome !== 'needsTap') return outcome;
        onClose();
        return (await ask(READY)) ? send() : 'cancelled';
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
