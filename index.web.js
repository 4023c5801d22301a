import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { registerRootComponent } from 'expo';

function showInstead(message) {
    document.getElementById('root').textContent = message;
}

// Without HTTPS a browser withholds the locks and storage that keep drafts safe.
if (window.isSecureContext) {
    // Skia binds CanvasKit when it is first imported, so the app is required only afterwards.
    LoadSkiaWeb({ locateFile: (file) => `/${file}` }).then(
        () => registerRootComponent(require('./App').default),
        () =>
            showInstead('Lonehue could not be loaded. Check your connection and reload the page.'),
    );
} else {
    showInstead('Lonehue needs a secure address. Open it through https:// or localhost.');
}
