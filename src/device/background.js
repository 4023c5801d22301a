import { Skia } from '@shopify/react-native-skia';
import { AppState } from 'react-native';
import { createWorkletRuntime, runOnRuntimeAsync } from 'react-native-worklets';
import { createDarkroom } from '../painting/darkroom/darkroom';
import { createRaster } from './raster';

const GPU_JOBS = ['runStep', 'previewPhoto', 'previewMask'];

const runtime = createWorkletRuntime({ name: 'darkroom', enableEventLoop: false });

function startDarkroom() {
    'worklet';
    globalThis.darkroom = createDarkroom(Skia, createRaster(Skia));
}

function callDarkroom(job, args) {
    'worklet';
    return globalThis.darkroom[job](...args);
}

// Scheduled like any job: a runtime's initializer runs on the calling thread, and a GPU
// surface belongs to the thread that made it.
const started = runOnRuntimeAsync(runtime, startDarkroom);

let waiting = [];
let backgroundings = 0;

AppState.addEventListener('change', (state) => {
    if (state === 'background') backgroundings += 1;
    if (state !== 'active') return;
    waiting.forEach((wake) => wake());
    waiting = [];
});

const isAway = () => ['inactive', 'background'].includes(AppState.currentState);

// iOS refuses GPU work in the background, so such a job waits, and is redone if it was caught.
export default async function runInBackground(job, args) {
    await started;
    const usesGpu = GPU_JOBS.includes(job);
    if (usesGpu && isAway()) await new Promise((wake) => waiting.push(wake));
    const before = backgroundings;
    const [outcome] = await Promise.allSettled([
        runOnRuntimeAsync(runtime, callDarkroom, job, args),
    ]);
    if (usesGpu && backgroundings !== before) return runInBackground(job, args);
    if (outcome.status === 'rejected') throw outcome.reason;
    return outcome.value;
}
