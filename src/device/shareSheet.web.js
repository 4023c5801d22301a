import photoLibrary from './photoLibrary';

export default async function sharePicture(name, jpeg) {
    const data = { files: [new File([jpeg], name, { type: 'image/jpeg' })] };
    const download = () => photoLibrary.add(name, jpeg);
    if (!navigator.canShare?.(data)) return download();
    // A browser also refuses when the rendering outlasted the tap that asked for it.
    return navigator.share(data).then(
        () => 'sheetClosed',
        (error) => (error.name === 'AbortError' ? 'sheetClosed' : download()),
    );
}
