import { BackHandler } from 'react-native';

// Gives Android's Back, or Escape in a browser, to `listener`. Returns the function that stops it.
export default function onBackKey(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        listener?.();
        return true;
    });
    return () => subscription.remove();
}
