// A browser's thumbnails need no view: see painting/picture/captureThumbnail.web.js.
export default function ViewCamera() {
    return null;
}
