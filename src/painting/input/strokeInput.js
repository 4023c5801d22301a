import { startLiveStroke } from './liveStroke';

// Targets arrive in order, so after a kill only the last few strokes can lack one.
const MOST_WITHOUT_TARGET = 20;

// Turns a finger's path into a stroke of the history. It is added at the lift whatever state the
// picture is in; the picture only shows it. `onPointer` is told when the brush's ring changes.
export function createStrokeInput({ photo, history, tools, viewport, picture, onPointer }) {
    let live = null;
    let choosing = null;

    // Null if the picture has given up. The next opening then chooses the target.
    const chooseTarget = (point, brush) =>
        picture
            .withPhoto((photoThread) => photoThread.run('chooseTarget', point, brush))
            .catch(() => null);

    async function aim(aimed, point) {
        const target = await chooseTarget(point, aimed.stroke.brush);
        if (target && aimed === live) {
            live.aimAt(target);
            show();
        }
        return target;
    }

    function show() {
        picture.showStroke(live?.canBeDrawn() ? live.stroke : null);
        onPointer();
    }

    async function completeSmartStroke(stroke, state) {
        const target = await choosing;
        if (!target) return;
        if (!stroke.match) history.setTarget(state, target);
        if (stroke.brush.autoTolerance) tools.showAutoTolerance(target.match.tolerance);
    }

    function keep({ stroke, canBeDrawn }) {
        const { cursor, strokeCount } = history.reader.get();
        // Erasing nothing must not cost the user their Redo.
        if (cursor < strokeCount && stroke.mode === 'erase' && picture.ignores(stroke)) return;
        const state = history.add(stroke);
        if (canBeDrawn()) picture.keepStroke(stroke, state);
        if (stroke.mode === 'smart') completeSmartStroke(stroke, state);
    }

    function extend(touch, t) {
        live?.extend(touch, t);
        show();
    }

    function begin(mode, touch) {
        const onEnter = (point) => {
            choosing = aim(live, point);
        };
        const placement = viewport.placement();
        live = startLiveStroke({ ...tools.get(), mode }, { photo, placement, onEnter });
        picture.setActivity('painting');
        extend(touch, 0);
    }

    function end(isMeant) {
        if (!live) return;
        const ended = live;
        live = null;
        if (isMeant && ended.reachesPhoto()) keep(ended);
        picture.setActivity('pausing');
        show();
    }

    return {
        start: (touch) => picture.status.get().hasPicture && begin(tools.get().mode, touch),
        extend,
        end,
        isPainting: () => live !== null,
        pointer: () => live && { ...live.pointer },
        // A whole stroke through image points, as a finger would paint it.
        paint({ mode, points }) {
            const [first, ...rest] = points.map(viewport.toScreen);
            begin(mode, first);
            rest.forEach((touch) => extend(touch, 0));
            end(true);
        },
        // Stores the targets that a kill cut off, so that later tuning cannot change them.
        async completeStoredStrokes() {
            const { get, stateAt, strokeAt } = history.reader;
            const { strokeCount } = get();
            for (
                let seq = strokeCount;
                seq > Math.max(0, strokeCount - MOST_WITHOUT_TARGET);
                seq--
            ) {
                const state = stateAt(seq);
                const { mode, match, points, brush } = await strokeAt(seq);
                if (mode !== 'smart') continue;
                const target = match === null && (await chooseTarget(points[0], brush));
                if (!target) return;
                history.setTarget(state, target);
            }
        },
    };
}
