// A tablet has neither a wheel nor a page to close.
export function onWheelZoom() {}

export function askBeforeUnload() {}
