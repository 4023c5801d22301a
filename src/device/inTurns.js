import range from 'lodash/range';
import { AppState } from 'react-native';

const TURN_MS = 6;

// Timers stop in the background, where there is no frame to make way for.
function makeWay() {
    if (AppState.currentState === 'background') return;
    return new Promise((resolve) => {
        const subscription = AppState.addEventListener('change', resume);
        const timer = setTimeout(resume);
        function resume() {
            subscription.remove();
            clearTimeout(timer);
            resolve();
        }
    });
}

// Calls `work` with each item, and lets touches and frames through every few milliseconds.
export async function inTurns(items, work) {
    let turnBegan = performance.now();
    for (const item of items) {
        if (performance.now() - turnBegan > TURN_MS) {
            await makeWay();
            turnBegan = performance.now();
        }
        work(item);
    }
}

export function slicesOf(bytes, length) {
    return range(0, bytes.length, length).map((at) => bytes.subarray(at, at + length));
}
