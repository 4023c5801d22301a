const DOWNLOAD_START_MS = 30_000;

export default {
    requestAccess: async () => true,
    async add(name, jpeg) {
        const href = URL.createObjectURL(new Blob([jpeg], { type: 'image/jpeg' }));
        Object.assign(document.createElement('a'), { href, download: name }).click();
        setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
        return 'downloaded';
    },
};
