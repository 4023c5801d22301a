// npm run score -- FOLDER
// Paints one Smart stroke on each labelled photo of a folder, and reports how much of the color is
// wrong. docs/smart-mode.md describes the folder and the score.
import { existsSync, mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import meanBy from 'lodash/meanBy.js';
import sortBy from 'lodash/sortBy.js';
import { decode, maskLevels } from '../../test/support/pictures.js';
import { labOf, splash } from '../../test/support/plainEngine.js';
import { thumbnail, writeContactSheet } from './contactSheet.js';
import { DEFAULT_BRUSH, openEngine } from './engine.js';

const SETTINGS = {
    'Tolerance 30': { autoTolerance: false, tolerance: 30 },
    Auto: {},
    'All shades, Tolerance 30': { allShades: true, autoTolerance: false, tolerance: 30 },
    'All shades, Auto': { allShades: true },
};
const SUBJECT = 255;
const BACKGROUND = 0;
const FINISHED_UNDER = 0.05;
const SHEET = 'build/score.jpg';

const percent = (share) => Number((share * 100).toFixed(1));

function score(photo, truth, mask) {
    let [whole, missed, spilled] = [0, 0, 0];
    truth.forEach((label, pixel) => {
        const [, a, b] = labOf(photo, pixel);
        const chroma = Math.hypot(a, b);
        const shown = (chroma * mask[pixel]) / 255;
        if (label === BACKGROUND) spilled += shown;
        if (label !== SUBJECT) return;
        whole += chroma;
        missed += chroma - shown;
    });
    return { wrong: (missed + spilled) / whole, missed: missed / whole, spilled: spilled / whole };
}

async function scoreCase(folder, { name, pixelsPerPoint, path: drag }) {
    const file = readFileSync(path.join(folder, `${name}.jpg`));
    const photo = await decode(file);
    const truth = await maskLevels(readFileSync(path.join(folder, `${name}.png`)));
    const points = drag.map(([x, y]) => ({ x, y }));
    const scores = [];
    const thumbnails = [await thumbnail(photo)];
    for (const setting of Object.values(SETTINGS)) {
        const brush = { ...DEFAULT_BRUSH, ...setting };
        const engine = await openEngine(file);
        const mask = engine.apply({ mode: 'smart', brush, pixelsPerPoint, points });
        engine.close();
        scores.push(score(photo, truth, mask));
        thumbnails.push(await thumbnail(splash(photo, mask)));
    }
    const caption = `${name}: ${scores.map(({ wrong }) => `${percent(wrong)}%`).join(', ')}`;
    return { scores, caption, thumbnails };
}

function report(title, results) {
    const rows = Object.keys(SETTINGS).map((setting, i) => {
        const mean = (pick) => percent(meanBy(results, ({ scores }) => pick(scores[i])));
        const row = {
            'Wrong color, %': mean(({ wrong }) => wrong),
            Missed: mean(({ missed }) => missed),
            Spilled: mean(({ spilled }) => spilled),
            'Finished, %': mean(({ wrong }) => Number(wrong < FINISHED_UNDER)),
        };
        return [setting, row];
    });
    console.log(`${title} (${results.length})`);
    console.table(Object.fromEntries(rows));
}

const [folder = ''] = process.argv.slice(2);
const list = path.join(folder, 'cases.json');
if (!existsSync(list)) {
    console.error('Name a folder that has a cases.json: npm run score -- FOLDER');
    process.exit(1);
}

const results = [];
for (const each of JSON.parse(readFileSync(list))) results.push(await scoreCase(folder, each));
report(
    'Odd cases',
    results.filter((_, i) => i % 2 === 0),
);
report(
    'Even cases',
    results.filter((_, i) => i % 2 === 1),
);
report('All cases', results);

mkdirSync(path.dirname(SHEET), { recursive: true });
await writeContactSheet(
    sortBy(results, ({ scores }) => -scores.at(-1).wrong),
    SHEET,
);
console.log(
    `${SHEET} shows each photo, then its results in the tables' order. The worst are first.`,
);
