// A worklet runtime is a bare JavaScript context. It runs each function from the code that the
// worklets compiler emitted, with only what that captured, and data crosses as copies.
// To pack a value gives a function that makes a new copy of it in a realm.
import { types } from 'node:util';
import vm from 'node:vm';
import isPlainObject from 'lodash/isPlainObject';
import memoize from 'lodash/memoize';
import { nativeCall } from './tablet';

const isHostObject = (value) => '__typename__' in value || value === globalThis.SkiaApi;

function packList(items, pack) {
    const packed = Array.from(items, pack);
    return (realm) => packed.map((unpack) => unpack(realm));
}

const packEntries = (entries, pack) => packList(entries, (entry) => packList(entry, pack));

function packFields(object, pack) {
    const entries = packEntries(Object.entries(object), pack);
    return (realm) => Object.fromEntries(entries(realm));
}

function packBuffer(buffer) {
    const bytes = new Uint8Array(buffer).slice();
    return (realm) => new realm.Uint8Array(bytes).buffer;
}

// What crosses alike in both directions. Null for a function or any other object.
function packBuiltIn(value, pack) {
    if (Object(value) !== value || isHostObject(value)) return () => value;
    if (Array.isArray(value)) return packList(value, pack);
    if (types.isArrayBuffer(value)) return packBuffer(value);
    if (ArrayBuffer.isView(value)) {
        // The whole buffer crosses, however little of it the view shows.
        const { constructor, byteOffset, length = value.byteLength } = value;
        const buffer = packBuffer(value.buffer);
        return (realm) => new realm[constructor.name](buffer(realm), byteOffset, length);
    }
    if (types.isMap(value) || types.isSet(value)) {
        const items = (types.isMap(value) ? packEntries : packList)(value, pack);
        return (realm) => new realm[value[Symbol.toStringTag]](items(realm));
    }
    if (types.isNativeError(value)) {
        const { name, message, stack } = value;
        return (realm) => Object.assign(new realm.Error(message), { name, stack });
    }
    return null;
}

function packAnswer(value) {
    if (types.isPromise(value)) throw new Error('Promises cannot be converted to serializable.');
    return packBuiltIn(value, packAnswer) ?? packFields(value, packAnswer);
}

function packFunction(worklet) {
    if (!worklet.__workletHash) {
        return () => () => {
            throw new Error(`Tried to call the non-worklet function ${worklet.name}`);
        };
    }
    const closure = packFields(worklet.__closure, packArgument);
    return memoize((realm) => {
        const self = { __closure: closure(realm) };
        self._recur = realm.eval(`(${worklet.__initData.code}\n)`).bind(self);
        return self._recur;
    });
}

function packNewArgument(value) {
    if (typeof value === 'function') return packFunction(value);
    // A development build locks what it has sent.
    if (Array.isArray(value) || (isPlainObject(value) && !isHostObject(value)))
        Object.freeze(value);
    return (
        packBuiltIn(value, packArgument) ??
        // An instance of a class does not cross.
        (isPlainObject(value) ? packFields(value, packArgument) : () => undefined)
    );
}

// Sent objects are cached by identity, so a changed one arrives as it first was.
const sent = new WeakMap();

function packArgument(value) {
    if (Object(value) !== value) return () => value;
    if (!sent.has(value)) sent.set(value, packNewArgument(value));
    return sent.get(value);
}

export const createWorkletRuntime = () => vm.runInNewContext('globalThis');

export function runOnRuntimeAsync(realm, worklet, ...args) {
    const [run, copies] = [worklet, args].map(packArgument);
    return nativeCall(() => {
        try {
            return packAnswer(run(realm)(...copies(realm)))(globalThis);
        } catch (error) {
            throw packAnswer(error)(globalThis);
        }
    });
}
