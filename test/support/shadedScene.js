import seedrandom from 'seedrandom';
import { decode, drawn, jpeg, SCENE } from './pictures.js';

// The scene as a camera would see it: the car runs from deep shade to glare, the sky pales toward
// the horizon, and all is noisy.
export async function shadedSceneJpeg(reduction = 1) {
    const plain = await decode(Buffer.from(SCENE.svg));
    const random = seedrandom('shaded');
    const picture = drawn(plain.width / reduction, plain.height / reduction, (column, row) => {
        const [x, y] = [column * reduction, row * reduction];
        const color = plain.at({ x, y });
        const isSky = color[2] > color[0];
        const light = isSky ? 0.7 + x / 4000 : Math.min(1, 0.2 + x / 900);
        const glare = 0.3 * Math.exp(-((x - 840) ** 2 + (y - 500) ** 2) / 70 ** 2);
        const white = isSky ? y / 1000 : glare;
        const noise = () => (random() - random()) * 20;
        return color.map((level) => level * light + (255 - level) * white + noise());
    });
    return jpeg(picture);
}

// Rectangles that lie well inside each part.
export const AREAS = {
    car: { x: 312, y: 488, width: 596, height: 40 },
    road: { x: 312, y: 660, width: 596, height: 100 },
    sky: { x: 312, y: 100, width: 596, height: 220 },
};

export const pointsIn = ({ x, y, width, height }) =>
    Array.from({ length: width * height }, (_, i) => ({
        x: x + (i % width),
        y: y + Math.floor(i / width),
    }));
