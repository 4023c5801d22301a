import { useCallback } from 'react';
import DraftWorkspace from '../components/editor/DraftWorkspace';
import OpeningMessage from '../components/editor/OpeningMessage';
import { openDraft } from '../drafts/openDraft';
import useOpenPhoto from '../hooks/useOpenPhoto';

export default function EditorScreen({ navigation, route }) {
    const { draftId } = route.params;
    const goHome = () => navigation.popToTop();
    const open = useCallback((onFault) => openDraft(draftId, onFault), [draftId]);
    const draft = useOpenPhoto(open, goHome);

    if (!draft) return <OpeningMessage />;
    return (
        <DraftWorkspace
            draft={draft}
            onBack={goHome}
            onTutorial={() => navigation.replace('Tutorial', { draftId })}
        />
    );
}
