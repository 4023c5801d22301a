const WHEEL_PIXELS_PER_DOUBLING = 400;
// A trackpad's pinch arrives as a wheel with Ctrl held, in much smaller steps.
const PINCH_PIXELS_PER_DOUBLING = 70;

// Each function returns the one that stops it.
function listen(target, type, listener) {
    target.addEventListener(type, listener, { passive: false });
    return () => target.removeEventListener(type, listener);
}

export function onWheelZoom(element, zoomAt) {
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

export function askBeforeUnload() {
    return listen(window, 'beforeunload', (event) => event.preventDefault());
}
