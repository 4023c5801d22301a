export const BRUSH_RANGES = {
    sizePx: { min: 5, max: 200 },
    softness: { min: 0, max: 100 },
    hardness: { min: 0, max: 100 },
    opacity: { min: 5, max: 100 },
    tolerance: { min: 5, max: 60 },
};

export const DEFAULT_BRUSH = {
    sizePx: 80,
    softness: 20,
    hardness: 70,
    opacity: 100,
    tolerance: 30,
    autoTolerance: true,
    allShades: false,
};

// The brush is solid out to `outer - fade` and gone at `outer`.
export function brushProfile(brush, pixelsPerPoint) {
    'worklet';
    const radius = Math.max(1, (brush.sizePx / 2) * pixelsPerPoint);
    const inner = (radius * brush.hardness) / 100;
    const outer = radius * (1 + brush.softness / 200);
    return { outer, fade: Math.max(outer - inner, 1) };
}
