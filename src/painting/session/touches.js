const PINCH_START_MS = 300;
const PINCH_START_POINTS = 20;

const distance = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

// Turns fingers ({ id, x, y } in layout points) into strokes and pinches.
export function createTouchReader({ stroke, pinch }) {
    const fingers = new Map();
    let painting = null;
    let pinchStart = null;

    function spread() {
        const [a, b] = fingers.values();
        return { focus: { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 }, span: distance(a, b) || 1 };
    }

    function endStroke(keep) {
        if (!painting) return;
        painting = null;
        stroke.end(keep);
    }

    // The pinch starts afresh whenever its fingers change, so the photo never jumps.
    function regrip() {
        if (pinchStart) pinch.end();
        pinchStart = fingers.size > 1 ? spread() : null;
        if (pinchStart) pinch.start();
    }

    function move(touches, time) {
        touches.forEach((touch) => {
            const last = fingers.get(touch.id);
            if (!last) return;
            fingers.set(touch.id, touch);
            if (painting && distance(last, touch) > 0) {
                painting.travelled += distance(last, touch);
                stroke.extend(touch, time - painting.startedAt);
            }
        });
        if (pinchStart) {
            const { focus, span } = spread();
            pinch.move({ from: pinchStart.focus, to: focus, factor: span / pinchStart.span });
        }
    }

    return {
        move,
        down(touches, time) {
            touches.forEach((touch) => fingers.set(touch.id, touch));
            if (painting) {
                const { startedAt, travelled } = painting;
                endStroke(time - startedAt >= PINCH_START_MS && travelled >= PINCH_START_POINTS);
            } else if (fingers.size === 1) {
                painting = { startedAt: time, travelled: 0 };
                stroke.start(touches[0]);
            }
            regrip();
        },
        up(touches, time) {
            if (painting) move(touches, time);
            touches.forEach(({ id }) => fingers.delete(id));
            if (fingers.size === 0) endStroke(true);
            regrip();
        },
        // The system, a rotation or the background took the fingers away. Their stroke is kept.
        interrupt() {
            fingers.clear();
            endStroke(true);
            regrip();
        },
    };
}
