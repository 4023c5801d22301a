'worklet';
import {
    AlphaType,
    ColorType,
    FilterMode,
    MipmapMode,
} from '@shopify/react-native-skia/lib/module/skia/types';

export const PIXELS = {
    rgba: { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul },
    alpha: { colorType: ColorType.Alpha_8, alphaType: AlphaType.Premul },
    grey: { colorType: ColorType.Gray_8, alphaType: AlphaType.Opaque },
};

export const SAMPLING = {
    nearest: { filter: FilterMode.Nearest, mipmap: MipmapMode.None },
    linear: { filter: FilterMode.Linear, mipmap: MipmapMode.None },
    reducing: { filter: FilterMode.Linear, mipmap: MipmapMode.Linear },
};

export function imageInfo(size, pixels) {
    return { width: size.width, height: size.height, ...pixels };
}

// A GPU keeps a texture for reuse only at the same size, so sizes that follow the zoom are
// rounded up to a few.
export function reusableSize({ width, height }, step) {
    return { width: Math.ceil(width / step) * step, height: Math.ceil(height / step) * step };
}
