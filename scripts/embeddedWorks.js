// Works that ship inside a package, under a licence that is not the package's own. Each is listed
// for the platforms whose bundles hold that package. A `file` is under node_modules.

// A copy that names no holder.
const APACHE_TEXT = 'sharp/LICENSE';

export default [
    {
        name: 'libheif and libde265',
        within: 'libheif-js',
        licence: 'LGPL-3.0',
        source: 'https://github.com/strukturag/libheif, https://github.com/strukturag/libde265',
        note: `Copyright (c) struktur AG, Dirk Farin and others.

            In a browser, Lonehue opens HEIC photos with these libraries, as libheif-js builds them
            and without changes. They load as a script of their own, which you may replace with
            another version.`,
        file: 'libheif-js/libheif-wasm/LICENSE',
    },
    {
        name: 'Skia and CanvasKit',
        within: '@shopify/react-native-skia',
        licence: 'BSD-3-Clause',
        source: 'https://skia.org',
        note: `Depending on the platform, Skia includes libjpeg-turbo (IJG, BSD-3-Clause and Zlib),
            libpng (libpng-2.0), libwebp (BSD-3-Clause), zlib (Zlib), Wuffs and piex (Apache-2.0),
            Expat, HarfBuzz, Brotli and CSSColorParser (MIT), FreeType (FTL), ICU (Unicode),
            libgrapheme (ISC), Noto Mono (OFL-1.1), Android’s cpu-features and Adobe’s DNG SDK.

            This software is based in part on the work of the Independent JPEG Group, and of the
            FreeType Team. It includes DNG technology under license by Adobe.`,
        file: 'canvaskit-wasm/LICENSE',
    },
    {
        name: 'DM Sans',
        within: '@expo-google-fonts/dm-sans',
        licence: 'OFL-1.1',
        source: 'https://github.com/googlefonts/dm-fonts',
        file: '@expo-google-fonts/dm-sans/LICENSE_FONT',
    },
    {
        name: 'Material Design Icons',
        within: '@expo/vector-icons',
        licence: 'Apache-2.0',
        source: 'https://pictogrammers.com/library/mdi',
        note: 'By the Pictogrammers group. Lonehue’s copy holds only the icons that it uses.',
        file: APACHE_TEXT,
    },
    {
        name: 'React Native’s native libraries',
        // The browser's bundle has a little of react-native too, but none of this.
        within: '@react-native/virtualized-lists',
        licence: 'Apache-2.0 and others',
        source: 'https://reactnative.dev',
        note: `On tablets, React Native includes Hermes, Yoga, fmt, Fresco and Infer’s annotations
            (MIT), glog, double-conversion and JSR 305’s annotations (BSD-3-Clause), Boost (BSL-1.0),
            and Folly, fast_float, fbjni, SoLoader, javax.inject, OkHttp and Okio (Apache-2.0).`,
        file: APACHE_TEXT,
    },
    {
        name: 'Expo’s native libraries',
        within: 'expo-image-manipulator',
        licence: 'Apache-2.0 and others',
        source: 'https://github.com/expo/expo',
        note: `On Android, Expo’s modules include AndroidX, Material Components, Kotlin’s libraries,
            Android Image Cropper, Commons Codec, Commons IO, Gson and zstd-kmp (Apache-2.0), Glide
            and Zstandard (BSD), and Brotli and Pika (MIT). On an iPad, they include SDWebImage and
            its WebP coder (MIT).`,
        file: APACHE_TEXT,
    },
];
