import { createStore } from './store';

// A change that comes later than this was not the work of the touch.
const CAUSE_MS = 1000;

// Where and when the latest touch landed, anywhere in the app.
export const lastTouch = createStore({ point: null, time: -Infinity });

// The spot that TapShield covers.
export const shielded = createStore({ spot: null });

// Call this when something appears or goes away, so that a second tap does not land on whatever
// the first one uncovered.
export function shieldLastTouch() {
    const { point, time } = lastTouch.get();
    if (performance.now() - time < CAUSE_MS) shielded.set({ spot: { ...point } });
}
