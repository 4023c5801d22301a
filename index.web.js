import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { registerRootComponent } from 'expo';

// Skia binds CanvasKit when it is first imported, so the app is required only afterwards.
LoadSkiaWeb({ locateFile: (file) => `/${file}` }).then(() => {
    registerRootComponent(require('./App').default);
});
