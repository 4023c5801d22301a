// Each fix is for one version of a library. After an upgrade, remove it or check it again.
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const SKIA = '@shopify/react-native-skia';
const installed = (file) => readFileSync(`node_modules/${file}`, 'utf8');

// Unpatched they claim 1 MB each, and painting forces several garbage collections a frame.
test.each(['JsiSkShader', 'JsiSkPictureRecorder'])('%s claims little memory', (name) => {
    expect(installed(`${SKIA}/cpp/api/${name}.h`)).toContain(
        'getMemoryPressure() const override { return kMinMemoryPressure; }',
    );
});

test('iOS builds Skia from the patched source, not from Expo’s prebuilt copy', () => {
    const { configuration } = JSON.parse(
        execSync('npx expo-modules-autolinking resolve --platform apple --json'),
    );
    expect(configuration.buildFromSource).toContain(SKIA);
});

// With a CanvasKit that frees the list itself, it would be freed twice.
test('CanvasKit is the version whose leak plugShaderLeak.js plugs', () => {
    expect(JSON.parse(installed('canvaskit-wasm/package.json')).version).toBe('0.41.0');
});
