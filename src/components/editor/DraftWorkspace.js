import useHistoryLostNotice from '../../hooks/useHistoryLostNotice';
import useLeaveGuard from '../../hooks/useLeaveGuard';
import useStore from '../../hooks/useStore';
import useTutorialOffer from '../../hooks/useTutorialOffer';
import AlertBanner from '../AlertBanner';
import Workspace from './Workspace';

export default function DraftWorkspace({ draft, onBack, onTutorial }) {
    const { failure, loss } = useStore(draft.journal.status);
    useLeaveGuard(draft, Boolean(failure));
    useHistoryLostNotice(loss, draft.journal.acknowledgeLoss);
    useTutorialOffer(draft.session, onTutorial);

    return (
        <Workspace
            session={draft.session}
            title={draft.record.title}
            banner={failure && <AlertBanner message={`${failure.message}. ${failure.advice}`} />}
            onBack={onBack}
        />
    );
}
