'worklet';

// Runs `work(own)`, then disposes every Skia object that it passed through `own`.
export function disposing(work) {
    const owned = [];
    try {
        return work((object) => {
            if (object) owned.push(object);
            return object;
        });
    } finally {
        owned.forEach((object) => object.dispose());
    }
}

// On tablets Skia answers null where it runs out of memory or loses the GPU.
export function required(result) {
    if (!result) throw new Error('There is not enough memory to work on this photo.');
    return result;
}

// Bytes that were sent with `forSkia` are Skia's already.
export function dataOf(Skia, bytes) {
    return ArrayBuffer.isView(bytes) ? Skia.Data.fromBytes(bytes) : bytes;
}
