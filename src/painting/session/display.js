import isEqual from 'lodash/isEqual';
import { boundsOf } from '../geometry';
import { fittedView, moveView, placePhoto, visibleFrame } from './viewport';

// What the canvas shows: a view of the photo, drawn from an overview plate of all of it and,
// when zoomed in, a detail plate of the part in sight.
export function createDisplay(graphics, photo) {
    const plates = { overview: null, detail: null };
    let view = fittedView(photo);
    let canvas = null;

    const placement = () => placePhoto(view, photo, canvas);
    const frameFor = (role) =>
        visibleFrame(role === 'detail' ? view : fittedView(photo), photo, canvas);
    const isCurrent = (role) => isEqual(plates[role]?.frame, frameFor(role));

    function install(role, plate) {
        plates[role]?.dispose();
        plates[role] = plate;
    }

    return {
        install,
        placement,
        view: () => view,
        hasCanvas: () => canvas !== null,
        // The sharpest comes first.
        plates: () => [plates.detail, plates.overview].filter(Boolean),
        setCanvas(size) {
            canvas = size;
        },
        moveFrom(startView, movement) {
            view = moveView(startView, movement, photo, canvas);
            if (view.zoom === 1) install('detail', null);
        },
        missingPlate() {
            const roles = view.zoom > 1 ? ['detail', 'overview'] : ['overview'];
            const role = roles.find((each) => !isCurrent(each));
            return role && { role, frame: frameFor(role) };
        },

        record: () =>
            graphics.record(boundsOf(canvas), (target) => {
                if (!isCurrent('detail')) plates.overview?.draw(target, placement());
                plates.detail?.draw(target, placement());
            }),
        canShowWhole: (position) => Boolean(plates.overview?.holds(position)),
        // The whole photo, filling `size`.
        drawWhole(target, size) {
            const { frame } = plates.overview;
            const fill = Math.max(size.width / frame.width, size.height / frame.height);
            plates.overview.drawReduced(target, { x: 0, y: 0, scale: fill * frame.scale });
        },
        dispose() {
            install('overview', null);
            install('detail', null);
        },
    };
}
