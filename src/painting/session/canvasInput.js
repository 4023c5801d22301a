import debounce from 'lodash/debounce';
import { startLiveStroke } from './liveStroke';
import { createTouchReader } from './touches';

const VIEW_REST_MS = 150;

// Joins the canvas on screen to the display: fingers and sizes come in, pictures go out.
// `session` is told when the user starts and stops, and of each finished stroke.
export function createCanvasInput({ photo, display, darkroom }, session) {
    let screen = null;
    let live = null;
    let pinchedView = null;

    const isShowing = () => display.plates().length > 0;
    const viewRested = debounce(session.resume, VIEW_REST_MS);

    function sketch() {
        try {
            if (live) display.plates().forEach((plate) => plate.sketch(live.stroke));
        } catch {
            // The stroke is still recorded, and shows once the darkroom has applied it.
        }
    }

    function redraw() {
        screen?.showGuides({
            pointer: live && { ...live.pointer },
            placement: display.placement(),
        });
        screen?.requestDraw(() => {
            sketch();
            return display.record();
        });
    }

    function moveView(startView, movement) {
        display.moveFrom(startView, movement);
        session.pause();
        viewRested();
        redraw();
    }

    const touches = createTouchReader({
        stroke: {
            start(touch) {
                if (!isShowing()) return;
                const tools = session.tools();
                live = startLiveStroke({
                    touch,
                    ...tools,
                    photo,
                    display,
                    darkroom,
                    onTarget: redraw,
                });
                // Just after a pinch the sharp picture is still wanted, more than a free GPU.
                if (live && !display.missingPlate()) session.pause();
                redraw();
            },
            extend(touch, t) {
                live?.extend(touch, t);
                redraw();
            },
            end(keep) {
                if (keep && live?.reachesPhoto()) {
                    const position = session.record(live.toRecord);
                    sketch();
                    display.plates().forEach((plate) => plate.keepSketch(position));
                }
                live = null;
                display.plates().forEach((plate) => plate.dropSketch());
                session.resume();
            },
        },
        pinch: {
            start() {
                pinchedView = display.view();
            },
            move: (movement) => isShowing() && moveView(pinchedView, movement),
            end: viewRested.flush,
        },
    });

    function detach() {
        screen = null;
        touches.interrupt();
        viewRested.cancel();
    }

    return {
        touches,
        detach,
        redraw,
        isPainting: () => live !== null,
        // `target` is { size, requestDraw(recordPicture), showGuides({ pointer, placement }) }.
        // It is attached again whenever its size changes.
        attach(target) {
            screen = target;
            display.setCanvas(target.size);
            session.resume();
            return detach;
        },
        zoomAt(point, factor) {
            if (isShowing() && !live) moveView(display.view(), { from: point, to: point, factor });
        },
    };
}
