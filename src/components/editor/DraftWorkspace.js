import useHistoryLostNotice from '../../hooks/useHistoryLostNotice';
import useLeaveGuard from '../../hooks/useLeaveGuard';
import useStore from '../../hooks/useStore';
import useTutorialOffer from '../../hooks/useTutorialOffer';
import AlertBanner from '../AlertBanner';
import Workspace from './Workspace';

const NOT_SAVING =
    'Your changes are not being saved. Free up some storage and Lonehue will catch up.';

export default function DraftWorkspace({ draft, onBack, onTutorial }) {
    const { isFailing } = useStore(draft.journal.status);
    useLeaveGuard(draft, isFailing);
    useHistoryLostNotice(draft.record);
    useTutorialOffer(draft.session, onTutorial);

    return (
        <Workspace
            session={draft.session}
            title={draft.record.title}
            banner={isFailing && <AlertBanner message={NOT_SAVING} />}
            onBack={onBack}
        />
    );
}
