// A worklet runtime is a bare JavaScript context. It runs each function from the code that the
// worklets compiler emitted, with only what that captured, and data crosses as copies.
import vm from 'node:vm';
import { nativeCall } from './tablet';

const isHostObject = (value) => '__typename__' in value || value === globalThis.SkiaApi;
const mapValues = (object, change) =>
    Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value)]));

function copyData(value, copyInner) {
    if (typeof value !== 'object' || value === null || isHostObject(value)) return value;
    if (Array.isArray(value)) return Array.from(value, copyInner);
    if (ArrayBuffer.isView(value)) return new Uint8Array(value);
    // An instance of a class does not cross.
    return value.constructor.name === 'Object' ? mapValues(value, copyInner) : undefined;
}

const copyOut = (value) => copyData(value, copyOut);

export function createWorkletRuntime() {
    const context = vm.createContext();
    // Sent objects are cached by identity, so a changed one arrives as it first was.
    const sent = new WeakMap();

    function compile(worklet) {
        if (!worklet.__workletHash) {
            return () => {
                throw new Error(`Tried to call the non-worklet function ${worklet.name}`);
            };
        }
        const compiled = vm.runInContext(`(${worklet.__initData.code}\n)`, context);
        return compiled.bind({ __closure: mapValues(worklet.__closure, copyIn) });
    }

    function copyIn(value) {
        if (Object(value) !== value) return value;
        if (!sent.has(value))
            sent.set(value, typeof value === 'function' ? compile(value) : copyData(value, copyIn));
        return sent.get(value);
    }

    return { copyIn };
}

export function runOnRuntimeAsync({ copyIn }, worklet, ...args) {
    const [run, copies] = [copyIn(worklet), copyIn(args)];
    return nativeCall(() => copyOut(run(...copies)));
}
