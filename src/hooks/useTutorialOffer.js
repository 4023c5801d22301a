import { useEffect, useEffectEvent } from 'react';
import { changeSettings, readSettings } from '../device/settings';
import useNotices from './useNotices';

const OFFER = {
    title: 'New to Smart Mode?',
    message:
        'Touch a color and drag, and only that color comes back. Try it on a practice photo in five short steps.',
    dismissLabel: 'Not now',
    confirm: { label: 'Show me' },
};

// The Editor always opens in Smart Mode, so the offer is made as it opens, until it is answered.
export default function useTutorialOffer(session, onAccept) {
    const { ask } = useNotices();

    const offer = useEffectEvent(async ({ tutorialDone, tutorialOffered }) => {
        if (tutorialDone || tutorialOffered || session.input.isPainting()) return;
        const answer = await ask(OFFER);
        if (answer !== null) changeSettings({ tutorialOffered: true });
        if (answer) onAccept();
    });

    useEffect(() => {
        readSettings().then((settings) => offer(settings));
    }, []);
}
