// Cuts the Material Design Icons font down to the icons in icons.json, and any named as arguments.
import assert from 'node:assert';
import { readFileSync, writeFileSync } from 'node:fs';
import pick from 'lodash/pick.js';
import subsetFont from 'subset-font';

const WHOLE = 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons';
const OURS = 'assets/fonts/icons';

const all = JSON.parse(readFileSync(`${WHOLE}/glyphmaps/MaterialCommunityIcons.json`));
const names = [...Object.keys(JSON.parse(readFileSync(`${OURS}.json`))), ...process.argv.slice(2)];
names.forEach((name) => assert(all[name], `There is no icon named ${name}`));

const codePoints = pick(all, names.sort());
const font = await subsetFont(
    readFileSync(`${WHOLE}/Fonts/MaterialCommunityIcons.ttf`),
    String.fromCodePoint(...Object.values(codePoints)),
);

writeFileSync(`${OURS}.ttf`, font);
writeFileSync(`${OURS}.json`, `${JSON.stringify(codePoints, null, 4)}\n`);
