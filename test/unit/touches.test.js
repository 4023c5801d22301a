import * as fc from 'fast-check';
import { createTouchReader } from '../../src/painting/input/touches';

const handlers = (...names) => Object.fromEntries(names.map((name) => [name, jest.fn()]));
const finger = (id, x) => [{ id, x, y: 0 }];
const pen = (id, x) => [{ id, x, y: 0, isPen: true }];
const kept = () => stroke.end.mock.calls.flat();
const painted = () => stroke.extend.mock.calls.map(([{ x }]) => x);
let stroke;
let pinch;
let touches;

// Left of 0 is the margin.
beforeEach(() => {
    stroke = handlers('start', 'extend', 'end');
    pinch = handlers('start', 'move', 'end');
    touches = createTouchReader({ stroke, pinch, isOnPhoto: ({ x }) => x >= 0 });
});

describe.each([
    ['a second finger', (time) => touches.down(finger(1, 500), time)],
    ['the system', (time) => touches.cancel(finger(0, 0), time)],
])('a stroke cut short by %s', (_, cutShort) => {
    test.each([
        [299, [100], false],
        [1000, [19], false],
        [1000, [15, 0, 15, 0], false],
        [300, [20], true],
        [300, [50, 0], true],
    ])('after %i ms along %j is kept: %s', (time, path, isKept) => {
        touches.down(finger(0, 0), 0);
        path.forEach((x) => touches.move(finger(0, x), time));
        cutShort(time);
        expect(kept()).toEqual([isKept]);
    });
});

test('the finger that is left after a pinch does not paint', () => {
    touches.down(finger(0, 0), 0);
    touches.down(finger(1, 100), 10);
    touches.up(finger(0, 0), 20);
    touches.move(finger(1, 300), 30);
    expect([kept(), painted(), pinch.move.mock.calls]).toEqual([[false], [], []]);
    touches.up(finger(1, 300), 40);
    touches.down(finger(0, 0), 50);
    expect(stroke.start).toHaveBeenCalledTimes(2);
});

describe('a finger in the margin', () => {
    beforeEach(() => touches.down(finger(0, -50), 0));

    test('starts a stroke where it landed, once it moves', () => {
        touches.move(finger(0, -45), 10);
        expect(stroke.start).not.toHaveBeenCalled();
        touches.move(finger(0, 30), 20);
        expect([stroke.start.mock.calls, painted()]).toEqual([[finger(0, -50)], [30]]);
    });

    test('lets another paint, even after it has slid about', () => {
        touches.move(finger(0, -90), 500);
        touches.down(finger(1, 100), 1000);
        touches.move([...finger(0, -95), ...finger(1, 200)], 1100);
        touches.up(finger(1, 200), 1200);
        expect([kept(), painted().at(-1)]).toEqual([[false, true], 200]);
        expect(pinch.start).not.toHaveBeenCalled();
    });

    test('pinches with one that lands at the same moment, without moving itself', () => {
        touches.down(finger(1, 50), 100);
        touches.move(finger(1, 150), 200);
        expect(pinch.move.mock.calls).toMatchObject([[{ factor: 2 }]]);
    });

    test.each([
        [160, false],
        [400, true],
    ])('that sets off when the other is at %i keeps its stroke: %s', (x, isKept) => {
        touches.down(finger(1, 100), 1000);
        touches.move([...finger(1, x), ...finger(0, -70)], 2000);
        expect([kept(), pinch.start.mock.calls.length]).toEqual([[isKept], 1]);
    });
});

describe('a pen', () => {
    beforeEach(() => touches.down(pen(0, 0), 0));

    test('is followed alone where every touch is reported as a pen', () => {
        touches.down(pen(1, 300), 10);
        touches.move([...pen(0, 5), ...pen(1, 350)], 20);
        touches.up(pen(1, 350), 30);
        expect([painted(), kept(), pinch.start.mock.calls]).toEqual([[5], [], []]);
    });

    test('keeps its stroke when it is cancelled with a palm', () => {
        touches.down(finger(1, 300), 10);
        touches.cancel([...pen(0, 0), ...finger(1, 300)], 20);
        expect(kept()).toEqual([true]);
    });

    test.each([
        ['keeps a finger from painting while its hand is on the photo', 300, 1],
        ['lets a finger paint while a thumb holds the tablet', -50, 2],
    ])('that has lifted %s', (_, x, strokeCount) => {
        touches.down(finger(1, x), 10);
        touches.up(pen(0, 0), 20);
        touches.down(finger(2, 320), 1000);
        expect(stroke.start).toHaveBeenCalledTimes(strokeCount);
    });
});

test('whatever lands, strokes and pinches never overlap, and all end with the last lift', () => {
    const event = fc.record({
        phase: fc.constantFrom('move', 'move', 'up', 'cancel'),
        id: fc.nat(3),
        x: fc.integer({ min: -100, max: 100 }),
        pause: fc.nat(400),
    });
    const isOrderly = (events) => {
        let calls = '';
        const note = (letter) => () => (calls += letter);
        const reader = createTouchReader({
            stroke: { start: note('('), extend: note('s'), end: note(')') },
            pinch: { start: note('['), move: note('p'), end: note(']') },
            isOnPhoto: ({ x }) => x >= 0,
        });
        const down = new Set();
        let time = 0;
        for (const { phase, id, x, pause } of events) {
            const action = down.has(id) ? phase : 'down';
            reader[action]((id === 0 ? pen : finger)(id, x), (time += pause));
            down[['up', 'cancel'].includes(action) ? 'delete' : 'add'](id);
        }
        down.forEach((id) => reader.up(finger(id, 0), time));
        expect(calls).toMatch(/^(\(s*\)|\[p*\])*$/);
    };
    fc.assert(fc.property(fc.array(event, { minLength: 12 }), isOrderly), {
        seed: 1,
        numRuns: 2000,
    });
});
