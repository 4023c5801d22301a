import range from 'lodash/range';
import { createHistory } from '../../src/painting/history';
import { createLookAhead } from '../../src/painting/picture/lookAhead';

// Undoes step by step, and makes whatever is offered by replaying from its snapshot.
function undoAll(cursor, heldAtFirst) {
    const history = createHistory({ opened: { cursor, strokeCount: cursor }, moveCursor() {} });
    const held = new Set(heldAtFirst);
    const lookAhead = createLookAhead(history.reader, { holds: (it) => held.has(it.position) });
    return range(cursor - 1, -1, -1).map((position) => {
        history.step(-1);
        const [wasReady, heldBefore] = [held.has(position), held.size];
        lookAhead.plan();
        for (let next; (next = lookAhead.nextMask()?.position) >= 0;)
            range(next - (next % 20), next + 1).forEach((each) => held.add(each));
        const behind = [...held].filter((each) => each < position).length;
        return { wasReady, behind, made: held.size - heldBefore };
    });
}

test.each([
    ['a draft just opened', 113, range(100, 114)],
    ['a cache that ends between two snapshots', 100, range(75, 101)],
])('undoing in %s finds each mask ready, at a steady cost', (_, cursor, held) => {
    const [first, ...steps] = undoAll(cursor, held);
    expect([first, ...steps].filter(({ wasReady }) => !wasReady)).toEqual([]);
    expect(Math.max(...steps.map(({ behind }) => behind))).toBeLessThanOrEqual(25);
    expect(Math.max(...steps.map(({ made }) => made))).toBeLessThanOrEqual(2);
});
