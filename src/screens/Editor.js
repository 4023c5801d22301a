import { useCallback } from 'react';
import DraftWorkspace from '../components/editor/DraftWorkspace';
import OpeningPage from '../components/editor/OpeningPage';
import { openDraft } from '../drafts/openDraft';
import useOpenPhoto from '../hooks/useOpenPhoto';

export default function EditorScreen({ navigation, route }) {
    const { draftId } = route.params;
    const goHome = () => navigation.popToTop();
    const open = useCallback(() => openDraft(draftId), [draftId]);
    const draft = useOpenPhoto(open, goHome);

    if (!draft) return <OpeningPage onBack={goHome} />;
    return (
        <DraftWorkspace
            draft={draft}
            onBack={goHome}
            onTutorial={() => navigation.replace('Tutorial', { draftId })}
        />
    );
}
