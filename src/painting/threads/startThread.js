import { Skia } from '@shopify/react-native-skia';
import { AppState, Platform } from 'react-native';
import { createWorkletRuntime, runOnRuntimeAsync } from 'react-native-worklets';
import { createJobs } from '../fullSize/jobs';
import { createRaster } from '../gpu/raster';

const GPU_JOBS = ['advance', 'warmUp'];

// The jobs are made here, not by the runtime's initializer: that runs on the calling thread, and
// Skia's GPU objects belong to the thread that made them.
function runJob(job, args) {
    'worklet';
    globalThis.jobs = globalThis.jobs ?? createJobs(Skia, createRaster(Skia));
    return globalThis.jobs[job](...args);
}

let waiting = [];
let backgroundings = 0;

AppState.addEventListener('change', (state) => {
    if (state === 'background') backgroundings += 1;
    if (state !== 'active') return;
    waiting.forEach((wake) => wake());
    waiting = [];
});

// iOS refuses GPU work in the background, so it waits. Work that is caught there is not trusted.
async function inForeground(run) {
    const isAway = ['inactive', 'background'].includes(AppState.currentState);
    if (isAway) await new Promise((wake) => waiting.push(wake));
    const before = backgroundings;
    const result = await run();
    if (backgroundings !== before) throw new Error('The drawing was interrupted.');
    return result;
}

export default function startThread(name) {
    const runtime = createWorkletRuntime({ name, enableEventLoop: false });
    return (job, ...args) => {
        const run = () => runOnRuntimeAsync(runtime, runJob, job, args);
        return Platform.OS === 'ios' && GPU_JOBS.includes(job) ? inForeground(run) : run();
    };
}
