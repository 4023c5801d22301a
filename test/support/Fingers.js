import { setTimeout as sleep } from 'node:timers/promises';

export function line(from, to, steps = 8) {
    return Array.from({ length: steps + 1 }, (_, i) => ({
        x: from.x + ((to.x - from.x) * i) / steps,
        y: from.y + ((to.y - from.y) * i) / steps,
    }));
}

export const centreOf = ({ x, y, width, height }) => ({ x: x + width / 2, y: y + height / 2 });

export const pairAround = ({ x, y }, span) => [
    { x: x - span / 2, y },
    { x: x + span / 2, y },
];

// Real touches, through the DevTools protocol. Points are in page coordinates.
export default class Fingers {
    constructor(devTools) {
        this.devTools = devTools;
    }

    send(type, points) {
        const touchPoints = points.map((point, id) => ({ id, ...point }));
        return this.devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
    }

    // A deliberate touch, which is never the second half of a double tap.
    async down(...points) {
        const expression = `${JSON.stringify(points)}.some(({ x, y }) =>
            document.elementFromPoint(x, y)?.dataset.testid === 'tap-shield')`;
        while ((await this.devTools.send('Runtime.evaluate', { expression })).result.value) {
            await sleep(50);
        }
        await this.send('touchStart', points);
    }

    move = (...points) => this.send('touchMove', points);
    lift = () => this.send('touchEnd', []);

    // `type` is 'mousePressed', 'mouseMoved' or 'mouseReleased'.
    pen(type, point) {
        const tip = { pointerType: 'pen', button: 'left', clickCount: 1 };
        return this.devTools.send('Input.dispatchMouseEvent', { type, ...point, ...tip });
    }

    async trace([first, ...rest]) {
        await this.down(first);
        for (const point of rest) await this.move(point);
    }

    async drag(points) {
        await this.trace(points);
        await this.lift();
    }

    async pinch(from, factor, to = from) {
        const span = factor < 1 ? 400 : 50;
        await this.down(...pairAround(from, span));
        await this.move(...pairAround(from, (span * (1 + factor)) / 2));
        await this.move(...pairAround(to, span * factor));
        await this.lift();
    }

    async hold(locator, until = () => sleep(900)) {
        await this.down(centreOf(await locator.boundingBox()));
        await until();
        await this.lift();
    }
}
