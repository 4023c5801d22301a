const WHEEL_PIXELS_PER_DOUBLING = 400;
// A trackpad's pinch arrives as a wheel with Ctrl held, in much smaller steps.
const PINCH_PIXELS_PER_DOUBLING = 70;

const prevent = (event) => event.preventDefault();

// Each function returns the one that stops it.
function listen(target, type, listener) {
    target.addEventListener(type, listener, { passive: false });
    return () => target.removeEventListener(type, listener);
}

function onWheelZoom(element, zoomAt) {
    return listen(element, 'wheel', (event) => {
        event.preventDefault();
        const { left, top } = element.getBoundingClientRect();
        const perDoubling = event.ctrlKey ? PINCH_PIXELS_PER_DOUBLING : WHEEL_PIXELS_PER_DOUBLING;
        zoomAt(
            { x: event.clientX - left, y: event.clientY - top },
            2 ** (-event.deltaY / perDoubling),
        );
    });
}

// A browser makes no click of a tap while a thumb rests on the canvas.
function clickDespiteThumb(element) {
    return listen(document, 'touchend', (event) => {
        const { target, touches, changedTouches } = event;
        const hasThumb = [...touches].some((touch) => element.contains(touch.target));
        if (!hasThumb || element.contains(target)) return;
        const { clientX, clientY } = changedTouches[0];
        if (document.elementFromPoint(clientX, clientY) !== target) return;
        event.preventDefault();
        target.dispatchEvent(new MouseEvent('click', { bubbles: true, detail: 1 }));
    });
}

// Left to itself, a browser takes a quick stroke for a fling and swallows the next tap, and
// gives touches near the toolbar to its buttons.
export function claimCanvasInput(element, zoomAt) {
    const stops = [
        listen(element, 'touchstart', prevent),
        listen(element, 'mousedown', prevent),
        onWheelZoom(element, zoomAt),
        clickDespiteThumb(element),
    ];
    return () => stops.forEach((stop) => stop());
}

export function askBeforeUnload() {
    return listen(window, 'beforeunload', prevent);
}
