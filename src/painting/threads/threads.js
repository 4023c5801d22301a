// The only ways onto another thread. Each runs one of that thread's jobs, given by name, on a copy
// of its arguments, and resolves to a copy of its result.
import { Skia } from '@shopify/react-native-skia';
import { AppState, Platform } from 'react-native';
import { createWorkletRuntime, runOnRuntimeAsync } from 'react-native-worklets';
import { createCodecs } from '../encoding/codecs';
import { createFileJobs } from '../encoding/fileJobs';
import { createPhotoJobs } from '../fullSize/photoJobs';
import { createGraphics } from '../gpu/graphics';

const GPU_JOBS = ['advance', 'compileReducingShaders', 'compileStrokeShaders'];

// The jobs are made here, not by the runtime's initializer: that runs on the calling thread, and
// Skia's GPU objects belong to the thread that made them.
function runPhotoJob(job, args) {
    'worklet';
    globalThis.jobs = globalThis.jobs ?? createPhotoJobs(Skia);
    return globalThis.jobs[job](...args);
}

function runFileJob(job, args) {
    'worklet';
    globalThis.jobs = globalThis.jobs ?? createFileJobs(createCodecs(createGraphics(Skia)));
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

const [photoRuntime, fileRuntime] = ['photo', 'file'].map((name) =>
    createWorkletRuntime({ name, enableEventLoop: false }),
);

// Holds the open photo. A touch waits for it, so while painting its jobs are all short.
export function onPhotoThread(job, ...args) {
    const run = () => runOnRuntimeAsync(photoRuntime, runPhotoJob, job, args);
    return Platform.OS === 'ios' && GPU_JOBS.includes(job) ? inForeground(run) : run();
}

// The threads share some worklets, and the library does not lock one while it is first unpacked.
const photoThreadStarted = onPhotoThread('closePhoto');

// Encodes and decodes whole files, which cannot be done in short steps. The bytes that it is
// given must not be used again.
export async function onFileThread(job, ...args) {
    await photoThreadStarted;
    return runOnRuntimeAsync(fileRuntime, runFileJob, job, args);
}
