// Every tablet test runs the darkroom in this runtime. These show that it catches what it should.
import { tablet } from './doubles/tablet';

function runInBackground(worklet) {
    tablet.restart();
    jest.resetModules();
    const { createWorkletRuntime, runOnRuntimeAsync } = require('react-native-worklets');
    return runOnRuntimeAsync(createWorkletRuntime(), worklet);
}

const SIZE = 3;
const plainFunction = () => SIZE;

test('a worklet gets what it captured, and none of the app’s globals', async () => {
    const result = await runInBackground(() => {
        'worklet';
        return [SIZE, typeof globalThis.setTimeout];
    });
    expect(result).toEqual([3, 'undefined']);
});

test('a call to a function that is not a worklet fails', async () => {
    const calling = runInBackground(() => {
        'worklet';
        return plainFunction();
    });
    await expect(calling).rejects.toThrow('non-worklet function plainFunction');
});

test('a value that is out of the worklet’s reach fails', async () => {
    const calling = runInBackground((size = SIZE) => {
        'worklet';
        return size;
    });
    await expect(calling).rejects.toMatchObject({ name: 'ReferenceError' });
});
