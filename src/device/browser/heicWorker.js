import { expose } from 'comlink';
import libheif from 'libheif-js/wasm-bundle';
import bitmapToPng from './bitmapToPng';

expose(async (bytes, profile) => {
    const images = new libheif.HeifDecoder().decode(bytes);
    const image = images.find(({ handle }) => libheif.heif_image_handle_is_primary_image(handle));
    const colorSpace = /P3/.test(profile) ? 'display-p3' : 'srgb';
    const pixels = new ImageData(image.get_width(), image.get_height(), { colorSpace });
    return bitmapToPng(await new Promise((resolve) => image.display(pixels, resolve)));
});
