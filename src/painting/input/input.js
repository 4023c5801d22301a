import debounce from 'lodash/debounce';
import { createStrokeInput } from './strokeInput';
import { createTouchReader } from './touches';

const VIEW_REST_MS = 150;

// Fingers and the wheel come in, and become strokes or movements of the view.
export function createInput({ photo, history, tools, viewport, picture }) {
    let showGuides = null;
    let pinchedView = null;

    const updateGuides = () =>
        showGuides?.({ pointer: strokes.pointer(), placement: viewport.placement() });
    const strokes = createStrokeInput({
        photo,
        history,
        tools,
        viewport,
        picture,
        onPointer: updateGuides,
    });

    function settleView() {
        picture.setActivity(strokes.isPainting() ? 'painting' : 'pausing');
        updateGuides();
    }

    const settleSoon = debounce(settleView, VIEW_REST_MS);

    function moveView(startView, movement) {
        if (!picture.status.get().hasPicture || strokes.isPainting()) return;
        viewport.move(startView, movement);
        picture.setActivity('zooming');
        updateGuides();
        settleSoon();
    }

    const touches = createTouchReader({
        stroke: strokes,
        pinch: {
            start() {
                pinchedView = viewport.view();
            },
            move: (movement) => moveView(pinchedView, movement),
            end: settleSoon.flush,
        },
        isOnPhoto: viewport.isOnPhoto,
    });

    // A stroke that cannot be read now is reported by the picture, if it is needed.
    strokes.completeStoredStrokes().catch(() => {});

    return {
        touches,
        isPainting: strokes.isPainting,
        zoomAt: (point, factor) => moveView(viewport.view(), { from: point, to: point, factor }),
        paint(stroke) {
            touches.interrupt();
            strokes.paint(stroke);
        },
        resetView() {
            touches.interrupt();
            viewport.reset();
            settleView();
        },
        // `show({ pointer, placement })` moves what is laid over the photo.
        attach(show) {
            showGuides = show;
            settleView();
        },
        detach() {
            showGuides = null;
            touches.interrupt();
            settleSoon.cancel();
        },
    };
}
