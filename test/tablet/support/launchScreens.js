import { setTimeout as sleep } from 'node:timers/promises';
import { decode } from '../../support/pictures';
import { tablet } from '../doubles/tablet';

const CANVAS = { width: 160, height: 100 };
const TOUCH_EVENTS = { down: 1, move: 2, up: 3, cancel: 4 };

// The testing library is loaded anew inside tests, where it cannot add hooks.
process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';
// The app carries on by itself between a test's steps.
globalThis.IS_REACT_ACT_ENVIRONMENT = false;

// Stands in for an `addEventListener`, and gives the listeners.
function collectListeners(target) {
    const listeners = new Set();
    target.addEventListener = (_, listener) => {
        listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
    };
    return listeners;
}

// A drawing is recorded, handed to the main thread and drawn, each in a turn of its own.
async function drawn() {
    for (let turn = 0; turn < 3; turn++) await new Promise(requestAnimationFrame);
}

// Starts the whole app in a new process.
export default async function launchScreens() {
    tablet.restart();
    jest.resetModules();
    const {
        AppState,
        BackHandler,
        DeviceEventEmitter,
        Linking,
        PixelRatio,
        View,
    } = require('react-native');
    const { getByGestureTestId } = require('react-native-gesture-handler/jest-utils');
    const testing = require('@testing-library/react-native');
    const { act, fireEvent, waitFor } = testing;

    // A scene starts the app before it comes to the foreground.
    AppState.currentState = 'background';
    const stateListeners = collectListeners(AppState);
    const backListeners = collectListeners(BackHandler);
    View.prototype.measureInWindow = function (report) {
        if (this.props.accessibilityLabel === 'Share') report(700, 30, 60, 56);
    };

    testing.configure({ asyncUtilTimeout: 20_000 });
    const screen = testing.render(require('react').createElement(require('../../../App').default));
    const wait = (ms) => act(() => sleep(ms));
    const settled = () =>
        waitFor(() => expect(screen.getByLabelText('Photo canvas').props['aria-busy']).toBe(false));
    // Resolves once the frame that follows has been drawn.
    const finger = (action, point, pointerType = 0) =>
        act(async () => {
            DeviceEventEmitter.emit('onGestureHandlerEvent', {
                handlerTag: getByGestureTestId('canvas-touches').handlerTag,
                eventType: TOUCH_EVENTS[action],
                pointerType,
                changedTouches: [{ id: 0, ...point }],
            });
            await sleep(16);
            await drawn();
        });
    const setAppState = (state) =>
        act(async () => {
            AppState.currentState = state;
            stateListeners.forEach((listener) => listener(state));
        });
    await screen.findByText('Lonehue', { includeHiddenElements: true });
    await setAppState('active');
    await waitFor(() => expect(screen.queryByText('Loading drafts…')).toBeNull());

    return {
        screen,
        wait,
        waitFor,
        openSettings: Linking.openSettings,
        sees: (text) => screen.findByText(text),
        async press(name) {
            fireEvent.press(await screen.findByRole('button', { name }));
            await wait(0);
        },
        longPress: async (name) =>
            fireEvent(await screen.findByRole('button', { name }), 'longPress', {
                nativeEvent: {},
            }),
        // False if nothing took the press, in which case Android leaves the app.
        pressBackButton: () =>
            act(async () => [...backListeners].reverse().some((listener) => listener())),
        setAppState,
        async layOutCanvas(layout = CANVAS) {
            fireEvent(await screen.findByLabelText('Photo canvas'), 'layout', {
                nativeEvent: { layout },
            });
            await settled();
        },
        finger,
        async touch(point) {
            await finger('down', point);
            await finger('up', point);
            await settled();
        },
        slide: (name, value) => fireEvent(screen.getByLabelText(name), 'valueChange', value),
        async colorsAt(...points) {
            await settled();
            await wait(50);
            await act(drawn);
            const { mountedViews } = require('@shopify/react-native-skia');
            const view = mountedViews.find(({ props }) => props.style.width === CANVAS.width);
            const { at } = await decode(view.png());
            return points.map(({ x, y }) =>
                at({ x: x * PixelRatio.get(), y: y * PixelRatio.get() }),
            );
        },
        kill() {
            tablet.kill();
            screen.unmount();
        },
    };
}
