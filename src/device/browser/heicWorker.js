import libheif from 'libheif-js/wasm-bundle';
import drawAsJpeg from './drawAsJpeg';
import { serveCalls } from './lastingWorker';

// libheif sets the picture upright, and leaves its numbers as they are stored. The one other
// space that a canvas can convert from is Display P3, which spares iPhone photos a second JPEG.
async function transcode(file, isDisplayP3) {
    const images = new libheif.HeifDecoder().decode(file);
    const image = images.find(({ handle }) => libheif.heif_image_handle_is_primary_image(handle));
    const colorSpace = isDisplayP3 ? 'display-p3' : 'srgb';
    const pixels = new ImageData(image.get_width(), image.get_height(), { colorSpace });
    return {
        bytes: await drawAsJpeg(await new Promise((resolve) => image.display(pixels, resolve))),
        mayLoseColor: pixels.colorSpace !== 'display-p3',
    };
}

serveCalls(async () => transcode);
