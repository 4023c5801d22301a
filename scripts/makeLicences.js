// Writes the licences of what the bundles in build/release hold, for the app's Licences screen.
// With --check it writes nothing, and fails if the file is out of date.
import assert from 'node:assert';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { bundledSources, PLATFORMS } from './bundledSources.js';
import embeddedWorks from './embeddedWorks.js';

const OUTPUT = 'assets/licences.json';
const PACKAGE_FOLDER = /(?<=node_modules\/)(.*node_modules\/)?(@[^/]+\/)?[^/]+/;

const read = (file) => readFileSync(`node_modules/${file}`, 'utf8');
const MIT_TERMS = read('react/LICENSE').match(/Permission is hereby.*/s)[0];

// Without the files' own line breaks, rules and comment marks, so that the text fits any screen.
const reflow = (text) =>
    text
        .replace(/^\/\/|[-=*]{4,}/gm, '')
        .trim()
        .split(/\n\s*\n/)
        .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
        .join('\n');

function describePackage(folder) {
    const { name, version, license, homepage, repository } = JSON.parse(
        read(`${folder}/package.json`),
    );
    const file = readdirSync(`node_modules/${folder}`).find((each) => /^licen[cs]e/i.test(each));
    assert(file || license === 'MIT', `${name} comes without the text of its licence`);
    const text = file
        ? read(`${folder}/${file}`)
        : `Copyright (c) the authors of ${name}\n\n${MIT_TERMS}`;
    const source = (repository?.url ?? repository ?? homepage)
        .replace(/^git\+|\.git$/g, '')
        .replace(
            /^(github:|(ssh:\/\/)?git@github\.com.|git:\/\/github\.com\/)?(?=[\w-]+\/)/,
            'https://github.com/',
        );
    return { name, version, licence: license, source, text, platforms: [] };
}

const packages = {};
for (const platform of PLATFORMS) {
    const folders = bundledSources('build/release', platform).flatMap(
        (source) => source.match(PACKAGE_FOLDER)?.[0] ?? [],
    );
    for (const found of [...new Set(folders)].sort().map(describePackage)) {
        const { platforms } = (packages[`${found.name} ${found.version}`] ??= found);
        if (!platforms.includes(platform)) platforms.push(platform);
    }
}

const bundled = Object.keys(packages)
    .sort()
    .map((key) => packages[key]);
const embedded = embeddedWorks.map(({ within, note = '', file, ...work }) => {
    const host = bundled.find(({ name }) => name === within);
    assert(host, `${work.name} is listed, but ${within} is in no bundle`);
    return { ...work, text: `${note}\n\n${read(file)}`, platforms: host.platforms };
});

// Many works share a text, so each is stored once.
const all = [...embedded, ...bundled];
const texts = [...new Set(all.map(({ text }) => reflow(text)))];
const works = all.map((work) => ({ ...work, text: texts.indexOf(reflow(work.text)) }));
const json = `${JSON.stringify({ works, texts }, null, 1)}\n`;

if (!process.argv.includes('--check')) writeFileSync(OUTPUT, json);
assert(
    readFileSync(OUTPUT, 'utf8') === json,
    `${OUTPUT} is out of date. Run \`npm run licences\`.`,
);
console.log(`${OUTPUT} lists ${works.length} works`);
