import upperFirst from 'lodash/upperFirst';
import { useEffect, useRef, useState } from 'react';
import { Dimensions } from 'react-native';
import useNotices from '../../hooks/useNotices';
import useStore from '../../hooks/useStore';
import { BRUSH_RANGES, DEFAULT_BRUSH } from '../../painting/brush';
import { TUTORIAL_CREDIT, TUTORIAL_STEPS } from '../../utilities/tutorialSteps';
import TutorialCard from './TutorialCard';
import Workspace from './Workspace';

// Wide enough, on any screen, for one sweep to color the flower. The eraser takes back only a part.
function resetBrush(session, mode) {
    const { width, height } = Dimensions.get('window');
    const size = Math.round(Math.min(width, height) / (mode === 'erase' ? 10 : 5));
    session.setBrush({
        ...DEFAULT_BRUSH,
        sizePx: Math.min(size, BRUSH_RANGES.sizePx.max),
        allShades: session.tools.get().brush.allShades,
    });
}

// Leads through the steps. Each starts from what its words promise, whatever came before.
export default function TutorialWorkspace({ session, onLeave, onFinish }) {
    const [index, setIndex] = useState(0);
    const cursorAtStart = useRef(0);
    const { mode } = useStore(session.tools);
    const { hasPicture } = useStore(session.picture);
    const { toast } = useNotices();
    const step = TUTORIAL_STEPS[index];

    useEffect(() => resetBrush(session, step.mode), [session, step]);
    useEffect(() => {
        if (!step.mode || mode === step.mode) return;
        session.setMode(step.mode);
        toast(`This step uses ${upperFirst(step.mode)}`);
    }, [session, step, mode, toast]);

    function goOn() {
        const next = TUTORIAL_STEPS[index + 1];
        if (!next) return onFinish();
        session.resetView();
        session.setMode(next.mode ?? mode);
        const hasPainted = session.history.get().cursor > cursorAtStart.current;
        const strokes = next.unlessPainted && hasPainted ? [] : next.strokes;
        strokes?.forEach((stroke) => {
            resetBrush(session, stroke.mode);
            session.paint(stroke);
        });
        cursorAtStart.current = session.history.get().cursor;
        setIndex(index + 1);
    }

    return (
        <Workspace
            session={session}
            title="Tutorial"
            marks={step.marks}
            onBack={onLeave}
            footer={
                <TutorialCard
                    number={index + 1}
                    count={TUTORIAL_STEPS.length}
                    title={step.title}
                    text={step.text}
                    credit={TUTORIAL_CREDIT}
                    onSkip={onLeave}
                    onNext={hasPicture ? goOn : undefined}
                />
            }
        />
    );
}
