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

// Left to itself, a browser takes a quick stroke for a fling and swallows the next tap, and
// gives touches near the toolbar to its buttons.
export function claimCanvasInput(element, zoomAt) {
    const stops = [
        listen(element, 'touchstart', prevent),
        listen(element, 'mousedown', prevent),
        onWheelZoom(element, zoomAt),
    ];
    return () => stops.forEach((stop) => stop());
}

export function askBeforeUnload() {
    return listen(window, 'beforeunload', prevent);
}
