import { randomUUID } from 'expo-crypto';
import debounce from 'lodash/debounce';
import files from '../../device/files';
import StorageError from '../../device/StorageError';
import unloadNotes from '../../device/unloadNotes';
import { createStore } from '../../utilities/store';
import { startEditClock } from '../draftIndex';
import { isWholeOriginal } from '../fileChecks';
import { FORMAT_VERSION, unwrittenKey } from '../format';
import { damagedDraft, savingBroken, savingNeedsSpace } from '../problems';
import { startAutosave } from './autosave';
import { isRescued, openCacheFiles } from './cacheFiles';
import { createDraftCaches } from './draftCaches';
import { trackLosses } from './losses';
import { openStrokePages } from './strokePages';
import { startTidying } from './tidying';

const BRUSH_DELAY_MS = 200;
const FORMAT_1_SWITCHES = { autoTolerance: false, allShades: false };

// One open draft. Its strokes and cursor change only through `append`, `setTarget` and
// `moveCursor`. In `status`, `failure` is why changes are not being saved, and `loss` is what
// could not be recovered.
export async function openDraftJournal(storedRecord) {
    const { id } = storedRecord;
    const status = createStore({ failure: null, loss: null });
    const pages = openStrokePages(id);
    const [autosave, cacheFiles, editedNow] = await Promise.all([
        startAutosave(storedRecord, pages, onSettled),
        openCacheFiles(storedRecord),
        startEditClock(),
    ]);
    let isClosed = false;
    const isOpen = () => !isClosed;
    const tidying = startTidying({ autosave, pages, cacheFiles, isOpen });
    const losses = trackLosses(autosave, cacheFiles, (loss) => status.set({ loss }));
    const saveBrush = debounce(
        (brush) => autosave.update({ brush, version: FORMAT_VERSION }),
        BRUSH_DELAY_MS,
    );
    const stopNoting = unloadNotes.writeOnUnload(unwrittenKey(id), () => {
        saveBrush.flush();
        return autosave.unwritten().length > 0 ? autosave.unwritten() : null;
    });

    function onSettled(error) {
        const explain = error instanceof StorageError ? savingNeedsSpace : savingBroken;
        const failure = error && explain(error);
        if (failure?.advice !== status.get().failure?.advice) status.set({ failure });
        tidying.run();
    }

    async function close() {
        isClosed = true;
        saveBrush.flush();
        await autosave.close();
        stopNoting();
    }

    try {
        autosave.storeUnfinished();
        await losses.checkOnOpening();
    } catch (error) {
        await close();
        throw error;
    }

    const { cursor, strokeCount, brush } = autosave.record();
    const caches = createDraftCaches({ autosave, cacheFiles, losses, isOpen });
    const hasRescuedMask = (seq) =>
        cacheFiles.masks().some((it) => it.position === seq && isRescued(it, autosave.record()));

    return {
        opened: { cursor, strokeCount, brush: { ...FORMAT_1_SWITCHES, ...brush } },
        status,
        caches,
        async readPhoto() {
            const jpeg = await files.read(storedRecord.originalPath);
            if (!jpeg || !isWholeOriginal(jpeg, storedRecord)) throw damagedDraft();
            return jpeg;
        },
        // Mode 'lost' means that the state after this stroke is its stored mask, if it has one, and
        // otherwise the state before. A rescued mask stands in for a readable stroke too, as it
        // holds more than the strokes can paint.
        async strokeAt(seq) {
            const stroke = await losses.readStroke(seq);
            const isReplaced = stroke && hasRescuedMask(seq) && (await caches.readMask(seq));
            return stroke && !isReplaced ? stroke : { seq, mode: 'lost' };
        },

        append(drawn) {
            if (drawn.seq <= autosave.record().strokeCount) tidying.noteBranch(drawn.seq);
            const stroke = { id: randomUUID(), draftId: id, ...drawn };
            autosave.addStroke(stroke, { ...editedNow(), version: FORMAT_VERSION });
        },
        // Completes a Smart stroke whose finger lifted before the photo had answered.
        setTarget: (seq, { targetLab, match }) => autosave.amendStroke({ seq, targetLab, match }),
        moveCursor: (position) => autosave.update({ cursor: position, ...editedNow() }),
        setBrush: saveBrush,
        // Until this is called, the loss is reported again at every opening.
        acknowledgeLoss: () => autosave.updateIfPossible({ untoldLoss: null }),

        // Resolves to whether every change is stored.
        flush() {
            saveBrush.flush();
            return autosave.flush();
        },
        close,
    };
}
