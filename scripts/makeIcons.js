// Draws every app icon from assets/icons/emblem.svg.
import { readFileSync } from 'node:fs';
import sharp from 'sharp';

const iconPath = (name) => `assets/icons/${name}`;
const VIOLET = JSON.parse(readFileSync('app.json')).expo.web.themeColor;
const CLEAR = '#00000000';

const ICONS = [
    { name: 'emblem.png', side: 512, emblem: 512, background: CLEAR },
    { name: 'icon.png', side: 1024, emblem: 720, background: VIOLET },
    { name: 'adaptive-icon.png', side: 1024, emblem: 520, background: CLEAR },
    { name: 'favicon.png', side: 96, emblem: 84, background: VIOLET },
];

ICONS.forEach(async ({ name, side, emblem, background }) => {
    const input = await sharp(iconPath('emblem.svg')).resize(emblem).png().toBuffer();
    await sharp({ create: { width: side, height: side, channels: 4, background } })
        .composite([{ input }])
        .toFile(iconPath(name));
});
