import photoLibrary from './photoLibrary';

export default async function sharePicture(name, jpeg) {
    const data = { files: [new File([jpeg], name, { type: 'image/jpeg' })] };
    if (!navigator.canShare?.(data)) {
        await photoLibrary.add(name, jpeg);
        return 'downloadedInstead';
    }
    // A browser shares only just after a tap, and a large picture takes longer than that to make.
    if (navigator.userActivation?.isActive === false) return 'needsTap';
    try {
        await navigator.share(data);
        return 'shared';
    } catch (error) {
        if (error.name === 'AbortError') return 'cancelled';
        throw error;
    }
}
