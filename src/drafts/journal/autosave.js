import findLastIndex from 'lodash/findLastIndex';
import unloadNotes from '../../device/unloadNotes';
import { FORMAT_VERSION, unwrittenKey } from '../format';
import { newerDraft } from '../problems';
import { fieldsAfterStroke, writeRecord } from '../record';
import { createWriteQueue } from './writeQueue';

// The changes that the app did not live to store: those that the browser noted as the page went,
// or the record's share of a stroke whose page was written.
async function unfinishedChanges(record, pages) {
    const written = await pages.writtenSince(record);
    const noted = (unloadNotes.read(unwrittenKey(record.id)) ?? []).filter(
        (change) => change.record.changeCount > record.changeCount,
    );
    if (noted.some((change) => change.record.version > FORMAT_VERSION)) throw newerDraft();
    if (noted.length > 0 || !written) return noted;

    const { seq, version, revision } = written;
    const caughtUp = { ...record, ...fieldsAfterStroke(record, seq), version, revision };
    // The page is written again, as iOS answers from memory with a value that it failed to store.
    return [{ record: caughtUp, amendment: { seq } }];
}

// A draft's record and strokes as they are now, and the queue that stores them. A change is the
// whole `record` after it, with any new `stroke`, or `amendment` to the fields of an earlier one.
export async function startAutosave(storedRecord, pages, onSettled) {
    const unfinished = await unfinishedChanges(storedRecord, pages);
    const noteKey = unwrittenKey(storedRecord.id);
    const addedSeqs = [];
    let stored = storedRecord;
    let record = unfinished.at(-1)?.record ?? storedRecord;

    async function write(change) {
        if (change.stroke) await pages.write(change.stroke, change.record.revision);
        if (change.amendment) await pages.amend(change.amendment);
        await writeRecord(change.record);
        stored = change.record;
    }

    const queue = createWriteQueue(write, onSettled);

    function change(fields, details) {
        record = { ...record, ...fields, changeCount: record.changeCount + 1 };
        queue.push({ ...details, record });
    }

    // The stroke that is at `seq` at the moment of the call, whether or not it is written yet.
    async function strokeNow(seq, readStored) {
        const changes = queue.pending().filter((it) => (it.stroke ?? it.amendment)?.seq === seq);
        const added = findLastIndex(changes, 'stroke');
        const amendments = changes.slice(added + 1).map(({ amendment }) => amendment);
        const stroke = changes[added]?.stroke ?? (await readStored(seq));
        return stroke && Object.assign({}, stroke, ...amendments);
    }

    return {
        record: () => record,
        isStored: () => stored === record,
        unwritten: queue.pending,
        flush: queue.flush,
        close: queue.close,
        async storeUnfinished() {
            unfinished.forEach(queue.push);
            if (await queue.flush()) unloadNotes.remove(noteKey);
        },

        update: (fields) => change(fields),
        // For what can be done without. If it fails, it goes with the next change.
        updateIfPossible: (fields) => change(fields, { isOptional: true }),
        addStroke(stroke, fields) {
            const revision = record.revision + 1;
            addedSeqs.push(stroke.seq);
            change({ ...fieldsAfterStroke(record, stroke.seq), ...fields, revision }, { stroke });
        },
        amendStroke: (amendment) => change({}, { amendment }),

        // Both give null for a stroke that is lost.
        readStroke: (seq) => strokeNow(seq, pages.read),
        readStrokeId: async (position) =>
            position === 0 ? 'start' : ((await strokeNow(position, pages.readEntry))?.id ?? null),
        // Gives the function that says whether a position still has the stroke that it has now.
        watch() {
            const [{ strokeCount }, since] = [record, addedSeqs.length];
            return (position) =>
                position <= strokeCount && addedSeqs.slice(since).every((seq) => seq > position);
        },
    };
}
