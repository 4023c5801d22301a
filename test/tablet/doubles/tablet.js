import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { pathToFileURL } from 'node:url';

// What outlives the app's process: the disk, the key-value store and the system's answers.
// It sits on the global object, because a restart loads every module anew.
function createTablet() {
    const root = fs.mkdtempSync(path.join(os.tmpdir(), 'lonehue-'));
    let starts = 0;

    const tablet = {
        // iOS gives the app's container a new path between starts.
        container: () => path.join(root, `Container ${starts}`),
        documents: (...parts) => path.join(tablet.container(), 'Documents', ...parts),
        caches: (...parts) => path.join(tablet.container(), 'Caches', ...parts),
        process: { isAlive: true },

        wipe() {
            tablet.kill();
            fs.rmSync(tablet.container(), { recursive: true, force: true });
            [tablet.documents(), tablet.caches()].forEach((folder) =>
                fs.mkdirSync(folder, { recursive: true }),
            );
            Object.assign(tablet, {
                values: new Map(),
                freeBytes: 8e9,
                keychain: new Map(),
                // 'all', 'limited', 'addOnly' or 'none'.
                photoAccess: 'all',
                chosenPhoto: null,
                parkedPhoto: null,
                library: [],
                answerShareSheet() {},
                shared: [],
                reads: [],
                failsToRead: () => false,
                failsToDraw: () => false,
                bytesWritten: 0,
                skiaCounts: { objects: 0, readBacks: 0, decodes: 0 },
            });
            tablet.makeRoom();
        },
        fillDisk() {
            tablet.fateOfWrite = ({ isRemoval }) => (isRemoval ? 'done' : 'failed');
        },
        makeRoom() {
            tablet.fateOfWrite = () => 'done';
        },
        kill() {
            tablet.process.isAlive = false;
        },
        restart() {
            tablet.kill();
            const old = tablet.container();
            starts += 1;
            fs.renameSync(old, tablet.container());
            tablet.process = { isAlive: true };
        },
        // Gives the function that puts the storage back as it is now.
        backUp() {
            const values = new Map(tablet.values);
            const copy = fs.mkdtempSync(path.join(root, 'backup-'));
            fs.cpSync(tablet.documents(), copy, { recursive: true });
            return () => {
                tablet.wipe();
                tablet.values = new Map(values);
                fs.cpSync(copy, tablet.documents(), { recursive: true });
            };
        },
        copyToCache(folder, bytes) {
            fs.mkdirSync(tablet.caches(folder), { recursive: true });
            const file = tablet.caches(folder, `${randomUUID()}.jpeg`);
            fs.writeFileSync(file, bytes);
            return pathToFileURL(file).href;
        },
        discard: () => fs.rmSync(root, { recursive: true, force: true }),

        // Every read of a value or a file comes through here, by its key or name.
        read(name) {
            tablet.reads.push(name);
            if (tablet.failsToRead(name)) throw new Error('Input/output error');
        },
        // Every change to storage comes through here. `fateOfWrite` decides what becomes of it:
        // 'done', 'failed' (a full disk), 'killedBefore' or 'killedDuring'.
        change(owner, { whole, part = () => {}, bytes = 0 }) {
            const fate = owner.isAlive
                ? tablet.fateOfWrite({ isRemoval: bytes === 0 })
                : 'killedBefore';
            if (fate === 'done') {
                tablet.bytesWritten += bytes;
                return whole();
            }
            if (fate !== 'killedBefore') part();
            if (fate !== 'failed') owner.isAlive = false;
            throw new Error('There is not enough space on the device.');
        },
    };
    tablet.wipe();
    return tablet;
}

export const tablet = (globalThis.simulatedTablet ??= createTablet());

// The process that loaded this copy of the module.
export const thisProcess = tablet.process;

// A native call: it settles later, and never for a process that has died.
export async function nativeCall(work) {
    const whileAlive = () => thisProcess.isAlive || new Promise(() => {});
    await nextTurn();
    await whileAlive();
    try {
        return await work();
    } finally {
        await whileAlive();
    }
}
