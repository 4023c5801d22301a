import OpeningPage from '../components/editor/OpeningPage';
import TutorialWorkspace from '../components/editor/TutorialWorkspace';
import readBundledFile from '../device/bundledFile';
import { changeSettings } from '../device/settings';
import { openPractice } from '../drafts/openDraft';
import useNotices from '../hooks/useNotices';
import useOpenPhoto from '../hooks/useOpenPhoto';
import { TUTORIAL_PHOTO } from '../utilities/tutorialSteps';

const openPhoto = async () => openPractice(await readBundledFile(TUTORIAL_PHOTO));

// With a `draftId`, it stands in for that draft's Editor and returns there.
export default function TutorialScreen({ navigation, route }) {
    const leave = () =>
        route.params?.draftId ? navigation.replace('Editor', route.params) : navigation.popToTop();
    const practice = useOpenPhoto(openPhoto, leave);
    const { toast } = useNotices();

    function finish() {
        changeSettings({ tutorialDone: true });
        toast('Tutorial finished. Now try it on your own photo.');
        leave();
    }

    if (!practice) return <OpeningPage onBack={leave} />;
    return <TutorialWorkspace session={practice.session} onLeave={leave} onFinish={finish} />;
}
