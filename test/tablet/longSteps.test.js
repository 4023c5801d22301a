// A touch waits for whatever the main thread and the photo thread are doing.
import fs from 'node:fs';
import { digest, flat, jpeg } from '../support/pictures';
import { tablet } from './doubles/tablet';
import { startApp } from './support/headlessApp';
import { launchWithRedPhoto, pickAndPaint } from './support/redPhoto';

const skia = () => require('@shopify/react-native-skia').Skia;

test('both threads compile the stroke shaders at Home, and never again', async () => {
    const app = await launchWithRedPhoto();
    const compile = jest.spyOn(skia().RuntimeEffect, 'Make');
    // Four trial draws on each thread.
    await app.waitFor(() => expect(tablet.skiaCounts.readBacks).toBe(8));
    compile.mockClear();
    await pickAndPaint(app);
    expect(compile.mock.calls.filter(([source]) => source.includes('segments'))).toEqual([]);
    app.kill();
});

test('Save’s JPEG is encoded on the file thread', async () => {
    const app = startApp();
    const editor = await app.open(await app.importPhoto(await jpeg(flat(60, 4))));
    const threads = require('../../src/painting/threads/threads');
    const onFileThread = jest.spyOn(threads, 'onFileThread');
    const saved = await editor.session.startExport().jpeg;
    expect(await Promise.all(onFileThread.mock.results.map(({ value }) => value))).toContain(saved);
});

test('a large file is written in slices, with turns for other work between them', async () => {
    startApp();
    const bytes = Uint8Array.from({ length: 2_000_000 }, (_, i) => i % 251);
    const sizesSeen = [0];
    const watching = setInterval(() => sizesSeen.push(tablet.bytesWritten));
    // Each slice seems to take a frame.
    const clock = jest.spyOn(performance, 'now');
    clock.mockImplementation(() => tablet.bytesWritten / 16_000);
    await require('../../src/device/files').default.write('large', bytes);
    clock.mockRestore();
    clearInterval(watching);

    const steps = [...sizesSeen, bytes.length].slice(1).map((size, i) => size - sizesSeen[i]);
    expect(Math.max(...steps)).toBeLessThan(600_000);
    expect(digest(fs.readFileSync(tablet.documents('large')))).toBe(digest(bytes));
});
