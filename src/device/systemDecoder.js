import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import scratchFiles from './scratchFiles';

// For what Skia cannot read, such as HEIC and AVIF. The PNG is upright and loses nothing.
export default async function decodeToPng({ uri }) {
    const context = ImageManipulator.manipulate(uri);
    let image = null;
    let png = null;
    try {
        image = await context.renderAsync();
        png = await image.saveAsync({ format: SaveFormat.PNG });
        return await scratchFiles.read(png.uri);
    } finally {
        if (png) scratchFiles.remove(png.uri);
        image?.release();
        context.release();
    }
}
