import { useEffect, useEffectEvent } from 'react';
import photoPicker from '../device/photoPicker';
import scratchFiles from '../device/scratchFiles';
import { CANNOT_OPEN } from '../drafts/problems';
import Problem from '../utilities/Problem';
import useImport from './useImport';

const accessDenied = () =>
    new Problem(
        'Lonehue can’t see your photos',
        'Allow access to your photos in Settings, then try again.',
        { offersSettings: true },
    );

const notHandedOver = () =>
    new Problem(
        CANNOT_OPEN,
        'It could not be copied from your library. If it is kept in the cloud, check your connection and try again.',
    );

const stillCopying = () =>
    new Problem(
        'The last photo is still downloading',
        'Your library opens again once that has ended. Try again in a moment.',
    );

async function pickPhoto({ report }) {
    if (photoPicker.isBusy()) throw stillCopying();
    if (!(await photoPicker.requestAccess())) throw accessDenied();
    return photoPicker
        .pick(() => report({ stage: 'waiting' }))
        .catch(() => Promise.reject(notHandedOver()));
}

async function resumeInterruptedPick() {
    const picked = await photoPicker.pendingPick();
    if (!picked) scratchFiles.clearLeftovers();
    return picked;
}

export default function useLibraryImport() {
    const { status, start } = useImport('library');

    const resume = useEffectEvent(() => start(resumeInterruptedPick));
    useEffect(() => {
        resume();
    }, []);

    return { status, start: () => start(pickPhoto) };
}
