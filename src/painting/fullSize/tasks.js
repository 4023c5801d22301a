'worklet';

// Long work is a task, { advance, finish }, so that a touch never waits for more than one short
// step of it. `advance()` does a step and gives the share that is done. At 1, `finish()` gives
// the result.

export function emptyTask() {
    return { advance: () => 1, finish: () => null };
}

// An `advance` that hands `work` a few of the items each time.
export function stepThrough(items, perStep, work) {
    let done = 0;
    return () => {
        const some = items.slice(done, done + perStep);
        if (some.length === 0) return 1;
        work(some);
        done += some.length;
        return done / items.length;
    };
}

// The task in hand of each kind. Beginning one drops the last of its kind.
export function createTasks() {
    const running = {};
    return {
        begin(kind, task) {
            running[kind] = task;
        },
        advance: (kind) => running[kind].advance(),
        finish(kind) {
            const task = running[kind];
            running[kind] = null;
            return task.finish();
        },
    };
}
