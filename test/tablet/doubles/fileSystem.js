// expo-file-system over real temporary files.
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import axios from 'axios';
import { nativeCall, tablet, thisProcess } from './tablet';

class Entry {
    constructor(start, ...names) {
        this.path = path.join(start.path ?? fileURLToPath(start), ...names);
        this.uri = pathToFileURL(this.path).href;
        this.name = path.basename(this.path);
    }

    get exists() {
        return (
            fs.existsSync(this.path) &&
            fs.statSync(this.path).isDirectory() === this instanceof Directory
        );
    }

    get parentDirectory() {
        return new Directory(this, '..');
    }

    // Throws for a missing path. A folder goes file by file.
    delete() {
        tablet.change(thisProcess, {
            whole: () => fs.rmSync(this.path, { recursive: true }),
            part: () =>
                this.list?.()
                    .slice(0, 2)
                    .forEach((entry) => fs.rmSync(entry.path)),
        });
    }
}

export class Directory extends Entry {
    create({ intermediates = false, idempotent = false } = {}) {
        if (this.exists && !idempotent) throw new Error('Destination already exists');
        if (!this.exists)
            tablet.change(thisProcess, {
                whole: () => fs.mkdirSync(this.path, { recursive: intermediates }),
            });
    }

    list() {
        return fs
            .readdirSync(this.path, { withFileTypes: true })
            .map((entry) => new (entry.isDirectory() ? Directory : File)(this, entry.name));
    }
}

export class File extends Entry {
    // Streams into the target, as Android does, so a failure can leave part of it.
    static async downloadFileAsync(url, target, { signal, onProgress }) {
        if (target.exists) throw new Error('Destination already exists');
        const options = { signal, responseType: 'stream', validateStatus: null };
        const { data, status, headers } = await axios.get(url, options);
        if (status >= 300)
            throw new Error(`Unable to download a file: response has status ${status}`);
        const totalBytes = Number(headers['content-length'] ?? -1);
        for await (const chunk of data) {
            fs.appendFileSync(target.path, chunk);
            onProgress({ bytesWritten: target.size, totalBytes });
        }
        return target;
    }

    get size() {
        return this.exists ? fs.statSync(this.path).size : 0;
    }

    bytes() {
        return nativeCall(() => {
            tablet.read(this.name);
            return new Uint8Array(fs.readFileSync(this.path));
        });
    }

    create({ overwrite = false } = {}) {
        if (this.exists && !overwrite) throw new Error('Destination already exists');
        tablet.change(thisProcess, { whole: () => fs.writeFileSync(this.path, '') });
    }

    // iOS throws for a missing file.
    open() {
        const contents = fs.readFileSync(this.path);
        const append = (bytes) => fs.appendFileSync(this.path, bytes);
        return {
            readBytes: (length) => new Uint8Array(contents.subarray(0, length)),
            writeBytes: (bytes) =>
                tablet.change(thisProcess, {
                    bytes: bytes.length,
                    whole: () => append(bytes),
                    part: () => append(bytes.subarray(0, bytes.length / 2)),
                }),
            close() {},
        };
    }
}

export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };

const folderAt = (place) => new Directory(pathToFileURL(place).href);

export const Paths = {
    document: folderAt(tablet.documents()),
    cache: folderAt(tablet.caches()),
    get availableDiskSpace() {
        return tablet.freeBytes;
    },
};
