import { ImageFormat, Skia } from '@shopify/react-native-skia';

// Plays a drawing, and disposes of it.
export function encodeDrawing(drawing, { width, height }, format = ImageFormat.PNG) {
    const surface = Skia.Surface.Make(width, height);
    surface.getCanvas().drawPicture(drawing);
    const image = surface.makeImageSnapshot();
    const bytes = image.encodeToBytes(format, 95);
    [image, surface, drawing].forEach((each) => each.dispose());
    return bytes;
}

// Without screens there is no view to capture. Small, since every closing makes one.
export async function captureDrawing(makeDrawing, pixels) {
    const size = { width: Math.ceil(pixels.width / 10), height: Math.ceil(pixels.height / 10) };
    return encodeDrawing(makeDrawing(size), size, ImageFormat.JPEG);
}
