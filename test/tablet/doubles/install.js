import 'react-native-gesture-handler/jestSetup';
import { tablet } from './tablet';

jest.mock('@react-native-async-storage/async-storage', () => require('./asyncStorage'));
jest.mock('@shopify/react-native-skia', () => require('./skia'));
jest.mock('expo-crypto', () => require('./crypto'));
jest.mock('expo-file-system', () => require('./fileSystem'));
jest.mock('expo-image-manipulator', () => require('./imageManipulator'));
jest.mock('expo-image-picker', () => require('./photos').imagePicker);
jest.mock('expo-media-library', () => require('./photos').mediaLibrary);
jest.mock('expo-secure-store', () => require('./secureStore'));
jest.mock('expo-sharing', () => require('./photos').sharing);
jest.mock('react-native-view-shot', () => require('./photos').viewShot);
// The library's own mock makes a new value at each render, which would cut a stroke short.
jest.mock('react-native-reanimated', () => {
    const mock = require('react-native-reanimated/mock');
    const { useRef } = require('react');
    return { ...mock, useSharedValue: (value) => useRef(mock.useSharedValue(value)).current };
});
jest.mock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => ({
    ...require('react-native-worklets/lib/module/mock'),
    ...require('./worklets'),
}));

beforeEach(tablet.wipe);
afterAll(() => {
    tablet.kill();
    tablet.discard();
});
