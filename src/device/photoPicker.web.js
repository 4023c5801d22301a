import { holdBlob } from './scratchFiles.web';

export default {
    requestAccess: async () => true,
    isBusy: () => false,
    // expo-image-picker's browser side rejects a photo whose file ending is wrong or unknown.
    pick: () =>
        new Promise((resolve) => {
            const input = document.createElement('input');
            Object.assign(input, { type: 'file', accept: 'image/*,.heic,.heif', hidden: true });
            const finish = () => {
                const [file] = input.files;
                input.remove();
                resolve(file ? { uri: holdBlob(file), name: file.name } : null);
            };
            input.addEventListener('change', finish);
            input.addEventListener('cancel', finish);
            document.body.append(input);
            input.click();
        }),
    pendingPick: async () => null,
};
