import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import scratchFiles from '../device/scratchFiles';
import { createDraft } from '../drafts/import/createDraft';
import { CANNOT_OPEN } from '../drafts/problems';
import useNotices from './useNotices';

// Fetches one photo at a time, makes a draft of it and opens the Editor.
// `fetchPhoto({ signal, report })` resolves to what createDraft takes, or to null for no photo.
// `status` is what it last reported, with `onCancel` for as long as it runs, or null.
export default function useImport(source) {
    const navigation = useNavigation();
    const { explain } = useNotices();
    const [status, setStatus] = useState(null);
    const running = useRef(null);

    useEffect(() => () => running.current?.abort(), []);

    function stop() {
        running.current?.abort();
        running.current = null;
        setStatus(null);
    }

    async function open(photo) {
        setStatus({ stage: 'importing' });
        const editor = { name: 'Editor', params: { draftId: await createDraft(source, photo) } };
        // Only Home stays beneath, so that no other screen works on behind the Editor.
        navigation.reset({ routes: [navigation.getState().routes[0], editor] });
    }

    async function start(fetchPhoto) {
        if (running.current) return;
        running.current = new AbortController();
        const { signal } = running.current;
        const report = (news) => signal.aborted || setStatus({ ...news, onCancel: stop });
        try {
            const photo = await fetchPhoto({ signal, report });
            if (photo && signal.aborted) scratchFiles.remove(photo.uri);
            else if (photo) await open(photo);
        } catch (error) {
            if (!signal.aborted) explain(error, CANNOT_OPEN);
        }
        if (!signal.aborted) stop();
    }

    return { status, start };
}
