// Resolves to the function that releases the lock, or to null if another tab holds it.
export default function lockAcrossTabs(name) {
    return new Promise((resolve) => {
        const held = navigator.locks.request(`lonehue:${name}`, { ifAvailable: true }, (lock) => {
            if (!lock) return resolve(null);
            return new Promise((release) =>
                resolve(() => {
                    release();
                    return held;
                }),
            );
        });
    });
}
