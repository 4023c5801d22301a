import { Mutex, withTimeout } from 'async-mutex';

const STOPPED = new Error('Superseded by newer work');

// Runs jobs one after another. Each is given a `checkpoint` to call between its steps.
export function createWorkLine() {
    const line = new Mutex();
    let round = 0;

    return {
        run: (job) => line.runExclusive(() => job(() => {})),
        // A job that ends quietly, at its next checkpoint, once `stop` is called.
        runUntilStopped(job) {
            const startedIn = round;
            const checkpoint = () => {
                if (round !== startedIn) throw STOPPED;
            };
            return line.runExclusive(async () => {
                try {
                    checkpoint();
                    await job(checkpoint);
                } catch (error) {
                    if (error !== STOPPED) throw error;
                }
            });
        },
        waitForIdle: (mostMs) =>
            withTimeout(line, mostMs)
                .waitForUnlock()
                .catch(() => {}),
        stop() {
            round += 1;
        },
    };
}
