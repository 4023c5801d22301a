import chunk from 'lodash/chunk';
import maxBy from 'lodash/maxBy';
import times from 'lodash/times';
import keyValue from '../../device/keyValue';
import { FORMAT_VERSION, isKnownVersion, strokesKey } from '../format';
import { newerDraft } from '../problems';
import { readValue } from '../readValue';
import { arePoints, isKnownEntry } from './knownStroke';

const PAGE_STROKES = 20;
// Both keep a value under 500 KB. Android cannot read back one of over about 2 MB.
const INLINE_POINTS = 500;
const POINTS_PER_PART = 10_000;
const CACHED_PAGES = 8;
// What a missing or damaged page reads as.
const NO_PAGE = { version: FORMAT_VERSION, revision: 0, strokes: [] };

const pageOf = (seq) => Math.floor((seq - 1) / PAGE_STROKES);
export const endsPage = (seq) => seq % PAGE_STROKES === 0;

function asPage(value) {
    const { version, revision, strokes } = value ?? {};
    if (version > FORMAT_VERSION) throw newerDraft();
    const isPage = isKnownVersion(version) && Number.isInteger(revision) && Array.isArray(strokes);
    return isPage ? { version, revision, strokes: strokes.filter(Boolean) } : NO_PAGE;
}

// A draft's strokes as stored: pages of twenty, with a long stroke's points in parts of their own.
// Whatever would read or replace a page of a newer format rejects.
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

    async function readPage(page) {
        try {
            return await remember(page, cache.get(page) ?? readValue(pageKey(page)).then(asPage));
        } catch (error) {
            cache.delete(page);
            throw error;
        }
    }

    async function writePage(page, contents) {
        await keyValue.write(pageKey(page), contents);
        remember(page, contents);
    }

    // A part has a `strokeId`, and a page has none.
    async function listValues() {
        return (await keyValue.keys(prefix)).map((key) => {
            const [page, strokeId] = key.slice(prefix.length + 1).split(':');
            return { key, page: Number(page), strokeId };
        });
    }

    // A stroke without the points that are stored apart from it. Null if it is lost.
    async function readEntry(seq) {
        const entry = (await readPage(pageOf(seq))).strokes.find((stroke) => stroke.seq === seq);
        return entry && isKnownEntry(entry) ? entry : null;
    }

    async function writeLongPoints({ points, ...entry }) {
        const parts = chunk(points, POINTS_PER_PART);
        for (const [part, some] of parts.entries())
            await keyValue.write(partKey(entry, part), some);
        return { ...entry, pointParts: parts.length };
    }

    // A new stroke always ends the history, so the page of the highest revision holds the end.
    async function lastWritten(firstPage = 0) {
        let last = { seq: 0, revision: 0, version: 1 };
        for (const { page, strokeId } of await listValues()) {
            if (strokeId || page < firstPage) continue;
            const { version, revision, strokes } = await readPage(page);
            const seq = maxBy(strokes, 'seq')?.seq ?? 0;
            const isLater = revision === last.revision ? seq > last.seq : revision > last.revision;
            if (isLater) last = { seq, revision, version };
        }
        return last;
    }

    return {
        readEntry,
        async read(seq) {
            const entry = await readEntry(seq);
            if (!entry) return null;
            const { pointParts, ...stroke } = entry;
            const parts = pointParts
                ? await Promise.all(times(pointParts, (part) => readValue(partKey(stroke, part))))
                : [stroke.points];
            const points = [].concat(...parts);
            return arePoints(points) ? { ...stroke, points } : null;
        },

        // Replacing the page is the one step that adds the stroke and drops those it overrides.
        async write(stroke, revision) {
            const page = pageOf(stroke.seq);
            const earlier = (await readPage(page)).strokes.filter(({ seq }) => seq < stroke.seq);
            const entry =
                stroke.points.length > INLINE_POINTS ? await writeLongPoints(stroke) : stroke;
            const strokes = [...earlier, entry];
            await writePage(page, { version: FORMAT_VERSION, revision, strokes });
        },
        // The page keeps its revision, so this is never taken for a new stroke.
        async amend(fields) {
            const page = pageOf(fields.seq);
            const contents = await readPage(page);
            const strokes = contents.strokes.map((entry) =>
                entry.seq === fields.seq ? { ...entry, ...fields } : entry,
            );
            await writePage(page, { ...contents, strokes });
        },

        lastWritten,
        // Null unless the pages have gone on from this record.
        async writtenSince({ cursor, revision }) {
            const page = pageOf(cursor + 1);
            return (await readPage(page)).revision > revision ? lastWritten(page) : null;
        },

        // The keys that a branch at `position`, or a stroke cut short after it, has left behind.
        async findAbandoned(position, strokeCount) {
            const abandoned = [];
            for (const { key, page, strokeId } of await listValues()) {
                const isPastEnd = page > pageOf(strokeCount);
                if (!isPastEnd && !(strokeId && page >= pageOf(position))) continue;
                const contents = await readPage(page);
                const isUnlisted =
                    contents !== NO_PAGE && !contents.strokes.some(({ id }) => id === strokeId);
                if (isPastEnd || isUnlisted) abandoned.push(key);
            }
            return abandoned;
        },
    };
}
