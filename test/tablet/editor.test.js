import { chroma } from '../support/pictures';
import { tablet } from './doubles/tablet';
import { launchWithRedPhoto } from './support/redPhoto';

const LEFT = { x: 20, y: 50 };
const RIGHT = { x: 140, y: 50 };
const STYLUS = 1;

let app;

// Each launch loads these anew.
const fire = (...event) => require('@testing-library/react-native').fireEvent(...event);
const native = () => require('react-native');

const coloredAt = async (...points) =>
    (await app.colorsAt(...points)).map((color) => chroma(color) > 100);

beforeEach(async () => {
    app = await launchWithRedPhoto();
    await app.press('New from Library');
    await app.press('Not now');
    await app.layOutCanvas();
});
// A thumbnail being captured, or a frame being drawn, would outlive the test.
afterEach(async () => {
    const key = [...tablet.values.keys()].find((each) => each.startsWith('draft:'));
    await app.waitFor(() => {
        const { thumbnailPosition, cursor } = JSON.parse(tablet.values.get(key));
        expect(thumbnailPosition).toBe(cursor);
    });
    app.kill();
    await app.wait(50);
});

test('a cancelled touch leaves no mark, and a pen paints under a hand', async () => {
    await app.finger('down', RIGHT);
    await app.finger('cancel', RIGHT);
    const hand = { id: 1, ...RIGHT };
    await app.finger('down', LEFT, STYLUS);
    await app.finger('down', hand, STYLUS);
    await app.finger('up', LEFT, STYLUS);
    await app.finger('up', hand, STYLUS);
    expect(await coloredAt(LEFT, RIGHT)).toEqual([true, false]);
});

test('the spot where Cancel was tapped is shielded for a moment', async () => {
    await app.press('Save');
    const cancel = app.screen.getByRole('button', { name: 'Cancel' });
    fire(cancel, 'touchStart', { nativeEvent: { pageX: 300, pageY: 500 } });
    const now = performance.now();
    const clock = jest.spyOn(performance, 'now').mockReturnValue(now);
    fire(cancel, 'press');
    clock.mockRestore();
    expect(app.screen.getByTestId('tap-shield')).toHaveStyle({ left: 268, top: 468, width: 64 });
    await app.wait(500);
    expect(app.screen.queryByTestId('tap-shield')).toBeNull();
});

test('a screen reader turns Original on and off', async () => {
    const event = native().Platform.OS === 'ios' ? 'accessibilityTap' : 'press';
    for (const isShown of [true, false]) {
        fire(app.screen.getByRole('button', { name: 'Original' }), event, { nativeEvent: {} });
        expect(await coloredAt(LEFT)).toEqual([isShown]);
    }
});

test('Back makes room for the controls of a window on iPadOS 26', async () => {
    const { Dimensions, Platform, StyleSheet } = native();
    const { act } = require('@testing-library/react-native');
    const screen = { ...Dimensions.get('window'), width: 1180, height: 820 };
    const isPad = Platform.OS === 'ios';

    function roomBeforeBack(version, window) {
        Object.defineProperties(Platform, { isPad: { value: isPad }, Version: { value: version } });
        act(() => Dimensions.set({ screen, window: { ...screen, ...window } }));
        let row = app.screen.getByRole('button', { name: 'Back' }).parent;
        while (typeof row.type !== 'string') row = row.parent;
        const { marginStart, marginTop } = StyleSheet.flatten(row.props.style);
        return [marginStart, marginTop];
    }

    expect(roomBeforeBack('26.1', { width: 900 })).toEqual([isPad ? 72 : 0, 0]);
    expect(roomBeforeBack('26.1', { width: 375 })).toEqual([0, isPad ? 40 : 0]);
    expect(roomBeforeBack('26.1', { width: 820, height: 1180 })).toEqual([0, 0]);
    expect(roomBeforeBack('18.6', { width: 900 })).toEqual([0, 0]);
});
