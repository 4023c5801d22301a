import isEqual from 'lodash/isEqual';
import minBy from 'lodash/minBy';
import { createPlate } from './plate';
import { SNAPSHOT_EVERY } from './replay';

const NEIGHBOURS = [-1, 1, -2];

// Supplies the display with exact plates and masks from the darkroom.
export function createDeveloper({ graphics, darkroom, replay, display }) {
    let unclaimed = null;

    async function developMask(plate, position, cursor, checkpoint) {
        if (plate.isExactAt(position)) return;
        const known = plate.exactPositions().filter(replay.holds);
        const since = minBy(known, (at) => Math.abs(at - position)) ?? null;
        const changes = await darkroom.previewMask(plate.frame, position, since);
        checkpoint();
        plate.putExact({ position, since, changes, cursor });
    }

    async function developPlate({ role, frame }, cursor, checkpoint) {
        // Kept over an interruption, or quick taps could put the sharp picture off for ever.
        if (!isEqual(unclaimed?.frame, frame)) {
            unclaimed = { frame, pixels: await darkroom.previewPhoto(frame) };
            checkpoint();
        }
        const changes = await darkroom.previewMask(frame, cursor, null);
        checkpoint();
        const plate = createPlate(graphics, frame, unclaimed.pixels);
        unclaimed = null;
        plate.putExact({ position: cursor, since: null, changes, cursor });
        plate.show(cursor);
        display.install(role, plate);
    }

    return {
        async showCursor(cursor, checkpoint, redraw) {
            await replay.reach(cursor, cursor, checkpoint);
            while (display.missingPlate()) {
                await developPlate(display.missingPlate(), cursor, checkpoint);
                redraw();
            }
            for (const plate of display.plates()) {
                if (plate.isExactAt(cursor)) continue;
                await developMask(plate, cursor, cursor, checkpoint);
                plate.show(cursor);
                redraw();
            }
        },

        // Works ahead of the user, so that the next Undo or Redo only swaps a reference.
        async lookAhead({ cursor, strokeCount }, checkpoint) {
            for (const position of NEIGHBOURS.map((offset) => cursor + offset)) {
                if (position < 0 || position > strokeCount) continue;
                await replay.reach(position, cursor, checkpoint);
                for (const plate of display.plates()) {
                    await developMask(plate, position, cursor, checkpoint);
                }
            }
            await replay.reach(Math.max(0, cursor - SNAPSHOT_EVERY / 2), cursor, checkpoint);
        },
    };
}
