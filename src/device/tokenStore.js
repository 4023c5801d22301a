import * as SecureStore from 'expo-secure-store';

const KEY = 'facebookToken';

export default {
    read: () => SecureStore.getItemAsync(KEY),
    write: (token) => SecureStore.setItemAsync(KEY, token),
    remove: () => SecureStore.deleteItemAsync(KEY),
};
