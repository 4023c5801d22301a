import { createTouchReader } from '../../src/painting/session/touches';

const handlers = (...names) => Object.fromEntries(names.map((name) => [name, jest.fn()]));
const finger = (id, x) => [{ id, x, y: 0 }];
let stroke;
let pinch;
let touches;

beforeEach(() => {
    stroke = handlers('start', 'extend', 'end');
    pinch = handlers('start', 'move', 'end');
    touches = createTouchReader({ stroke, pinch });
    touches.down(finger(0, 0), 0);
});

test.each([
    [299, 100, false],
    [1000, 19, false],
    [300, 20, true],
])('a second finger after %i ms and %i points keeps the stroke: %s', (time, travel, isKept) => {
    touches.move(finger(0, travel), time);
    touches.down(finger(1, 500), time);
    expect(stroke.end.mock.calls).toEqual([[isKept]]);
});

test('nothing paints again until every finger has lifted', () => {
    touches.down(finger(1, 100), 10);
    touches.up(finger(0, 0), 20);
    touches.move(finger(1, 300), 30);
    expect([stroke.start, stroke.extend, pinch.move].map(({ mock }) => mock.calls.length)).toEqual([
        1, 0, 0,
    ]);
    touches.up(finger(1, 300), 40);
    touches.down(finger(0, 0), 50);
    expect(stroke.start).toHaveBeenCalledTimes(2);
});
