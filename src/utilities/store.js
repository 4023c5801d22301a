// State kept outside React, in the shape that useSyncExternalStore reads.
export function createStore(initialState) {
    const listeners = new Set();
    let state = initialState;

    return {
        get: () => state,
        set(changes) {
            if (Object.keys(changes).every((key) => changes[key] === state[key])) return;
            state = { ...state, ...changes };
            listeners.forEach((listener) => listener());
        },
        subscribe(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
    };
}

// Resolves once a store's state passes a test.
export function until(store, isReached) {
    return new Promise((resolve) => {
        const check = () => isReached(store.get()) && resolve(stop());
        const stop = store.subscribe(check);
        check();
    });
}
