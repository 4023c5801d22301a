import isEqual from 'lodash/isEqual';
import { boundsOf, unite } from '../geometry';
import graphics from '../gpu/mainGraphics';
import { SAMPLING } from '../gpu/pixelFormats';
import { differs } from '../mask';

// What the screen shows: an overview of the whole photo and, when zoomed in, a detail of the part
// in sight. Until there is either, a stored thumbnail stands in.
export function createDisplay(photo, viewport) {
    const previews = { overview: null, detail: null };
    let thumbnail = null;
    let drawn = null;

    const all = () => [previews.overview, previews.detail].filter(Boolean);
    const missingPreview = () =>
        viewport.wantedPreviews().find((wanted) => !previews[wanted.role]?.fits(wanted));
    const previewBehind = (state) => all().findLast((preview) => !preview.isExactAt(state));

    function inSight() {
        const [wanted] = viewport.wantedPreviews();
        return previews[wanted.role]?.fits(wanted) ? [previews[wanted.role]] : all();
    }

    function replace(role, preview) {
        previews[role]?.dispose();
        previews[role] = preview;
    }

    function dropThumbnail() {
        thumbnail?.dispose();
        thumbnail = null;
    }

    function drawThumbnail(canvas, { x, y, scale }) {
        const from = boundsOf({ width: thumbnail.width(), height: thumbnail.height() });
        const to = { x, y, width: photo.width * scale, height: photo.height * scale };
        const { filter, mipmap } = SAMPLING.linear;
        canvas.drawImageRectOptions(thumbnail, from, to, filter, mipmap, null);
    }

    function maskFor(preview, { state, stroke }) {
        const mask = preview.maskToShow(state);
        try {
            return stroke ? preview.withStroke(mask, stroke) : mask;
        } catch {
            // The next frame tries these points again, and the exact mask follows the lift.
            return mask;
        }
    }

    // Null if the screen would look the same.
    function areaChanged({ screen, placement, layers }) {
        const isSameLayer = ({ preview, mask }, i) =>
            preview === drawn.layers[i].preview && mask && drawn.layers[i].mask;
        const isSameView = drawn?.screen === screen && isEqual(drawn.placement, placement);
        if (!isSameView || layers.length !== drawn.layers.length || !layers.every(isSameLayer)) {
            return boundsOf(screen);
        }
        const areas = layers
            .map(({ preview, mask }, i) =>
                preview.changedArea(mask, drawn.layers[i].mask, placement),
            )
            .filter(Boolean);
        return areas.length > 0 ? areas.reduce(unite) : null;
    }

    return {
        missingPreview,
        previewBehind,
        overview: () => previews.overview,
        hasPicture: () => all().length > 0 || thumbnail !== null,
        // Exactly or not.
        shows: (state) => !missingPreview() && inSight().every((preview) => preview.maskAt(state)),
        showsExactly: (state) => !missingPreview() && !previewBehind(state),
        install(preview) {
            dropThumbnail();
            replace(preview.role, preview);
        },
        warmUp: () => all().forEach((preview) => preview.warmUp()),
        dropUnwanted() {
            if (viewport.wantedPreviews().length === 1) replace('detail', null);
        },
        standIn(jpeg) {
            if (all().length > 0) return;
            thumbnail = graphics.decode(jpeg);
            drawn = null;
        },

        // Whether a stroke is seen to leave a state as it is.
        ignores(stroke, state) {
            const preview = inSight().at(-1);
            const before = !missingPreview() && preview.maskAt(state);
            return Boolean(before) && !differs(preview.withStroke(before, stroke), before);
        },
        // What the finger painted on one state stands in for the next.
        keepStroke(stroke, from, to) {
            inSight().forEach((preview) => {
                const before = preview.maskAt(from);
                if (before) preview.put(to, preview.withStroke(before, stroke));
            });
        },

        // Gives { drawing, changed } for a state and any stroke under the finger, or null.
        nextFrame({ showsOriginal, ...painting }) {
            const [screen, placement] = [viewport.screen(), viewport.placement()];
            const layers = inSight().map((preview) => ({
                preview,
                mask: showsOriginal ? null : maskFor(preview, painting),
            }));
            const changed = areaChanged({ screen, placement, layers });
            if (!changed) return null;
            const drawing = graphics.makeDrawing(boundsOf(screen), (canvas) => {
                if (thumbnail) drawThumbnail(canvas, placement);
                layers.forEach(({ preview, mask }) => preview.draw(canvas, mask, placement));
            });
            drawn = { screen, placement, layers };
            return { drawing, changed };
        },
        clear() {
            drawn = null;
            dropThumbnail();
            replace('overview', null);
            replace('detail', null);
            graphics.freeTextures();
        },
    };
}
