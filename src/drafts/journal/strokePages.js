import chunk from 'lodash/chunk';
import times from 'lodash/times';
import keyValue from '../../device/keyValue';
import { FORMAT_VERSION, strokesKey } from '../format';
import { damagedDraft } from '../problems';

const PAGE_STROKES = 20;
// Both keep a value under 500 KB. Android cannot read back one of over about 2 MB.
const INLINE_POINTS = 500;
const POINTS_PER_PART = 10_000;
const CACHED_PAGES = 8;

const pageOf = (seq) => Math.floor((seq - 1) / PAGE_STROKES);

// A draft's strokes as stored: pages of twenty, with a long stroke's points in parts of their own.
export function openStrokePages(draftId) {
    const prefix = strokesKey(draftId);
    const pageKey = (page) => (page === 0 ? prefix : `${prefix}:${page}`);
    const partKey = ({ seq, id }, part) => `${prefix}:${pageOf(seq)}:${id}:${part}`;
    const cache = new Map();

    function remember(page, contents) {
        cache.delete(page);
        cache.set(page, contents);
        if (cache.size > CACHED_PAGES) cache.delete(cache.keys().next().value);
        return contents;
    }

    const readValue = (key) => keyValue.read(key).catch(() => null);
    const readPage = (page) => remember(page, cache.get(page) ?? readValue(pageKey(page)));

    // A stroke without the points that are stored apart from it.
    async function readEntry(seq) {
        const entry = (await readPage(pageOf(seq)))?.strokes?.find((stroke) => stroke.seq === seq);
        if (!entry) throw damagedDraft();
        return entry;
    }

    async function writeLongPoints({ points, ...entry }) {
        const parts = chunk(points, POINTS_PER_PART);
        for (const [part, some] of parts.entries())
            await keyValue.write(partKey(entry, part), some);
        return { ...entry, pointParts: parts.length };
    }

    return {
        readEntry,
        async read(seq) {
            const { pointParts, ...stroke } = await readEntry(seq);
            if (!pointParts) return stroke;
            const parts = await Promise.all(
                times(pointParts, (part) => readValue(partKey(stroke, part))),
            );
            if (parts.includes(null)) throw damagedDraft();
            return { ...stroke, points: parts.flat() };
        },

        // Replacing the page is the one step that adds the stroke and drops those it overrides.
        async write(stroke, revision) {
            const page = pageOf(stroke.seq);
            const earlier = await Promise.all(
                times((stroke.seq - 1) % PAGE_STROKES, (i) =>
                    readEntry(page * PAGE_STROKES + i + 1),
                ),
            );
            const entry =
                stroke.points.length > INLINE_POINTS ? await writeLongPoints(stroke) : stroke;
            const contents = { version: FORMAT_VERSION, revision, strokes: [...earlier, entry] };
            await keyValue.write(pageKey(page), contents);
            remember(page, contents);
        },

        // What the record lacks if the app died after writing a page. Otherwise null.
        async unrecordedChanges({ cursor, revision }) {
            const contents = await readPage(pageOf(cursor + 1));
            if (!(contents?.revision > revision)) return null;
            return { revision: contents.revision, strokeCount: cursor + 1, cursor: cursor + 1 };
        },

        // iOS answers from memory with a value that it failed to store, so reading is no proof.
        async rewritePageOf(seq) {
            await keyValue.write(pageKey(pageOf(seq)), await readPage(pageOf(seq)));
        },

        // Only the last page and the one after the cursor can have abandoned parts.
        async removeAbandoned({ cursor, strokeCount }) {
            const suspects = [pageOf(strokeCount), pageOf(cursor + 1)];
            const abandoned = [];
            for (const key of await keyValue.keys(prefix)) {
                const [page, strokeId] = key.slice(prefix.length + 1).split(':');
                const isListed = async () =>
                    (await readPage(Number(page))).strokes.some(({ id }) => id === strokeId);
                const isSuspectPart = strokeId && suspects.includes(Number(page));
                if (Number(page) > pageOf(strokeCount) || (isSuspectPart && !(await isListed()))) {
                    abandoned.push(key);
                }
            }
            await keyValue.remove(abandoned);
        },
    };
}
