// A tablet has no browser gestures, no wheel and no page to close.
export function claimCanvasInput() {}

export function askBeforeUnload() {}
