import { useState } from 'react';
import OpeningPage from '../components/editor/OpeningPage';
import TutorialCard from '../components/editor/TutorialCard';
import Workspace from '../components/editor/Workspace';
import readBundledFile from '../device/bundledFile';
import { changeSettings } from '../device/settings';
import { openPractice } from '../drafts/openDraft';
import useOpenPhoto from '../hooks/useOpenPhoto';
import { TUTORIAL_PHOTO, TUTORIAL_STEPS } from '../utilities/tutorialSteps';

const openPhoto = async () => openPractice(await readBundledFile(TUTORIAL_PHOTO));

// With a `draftId`, it stands in for that draft's Editor and returns there.
export default function TutorialScreen({ navigation, route }) {
    const leave = () =>
        route.params?.draftId ? navigation.replace('Editor', route.params) : navigation.popToTop();
    const practice = useOpenPhoto(openPhoto, leave);
    const [index, setIndex] = useState(0);
    const { title, text, marks } = TUTORIAL_STEPS[index];

    function goOn() {
        if (index < TUTORIAL_STEPS.length - 1) return setIndex(index + 1);
        changeSettings({ tutorialDone: true });
        leave();
    }

    if (!practice) return <OpeningPage onBack={leave} />;
    return (
        <Workspace
            session={practice.session}
            title="Tutorial"
            marks={marks}
            onBack={leave}
            footer={
                <TutorialCard
                    number={index + 1}
                    count={TUTORIAL_STEPS.length}
                    title={title}
                    text={text}
                    onSkip={leave}
                    onNext={goOn}
                />
            }
        />
    );
}
