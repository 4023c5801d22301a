import Problem from '../utilities/Problem';

export const CANNOT_OPEN = "This photo can't be opened";

export const tooManyPixels = ({ width, height }) =>
    new Problem(
        'Photo is larger than 20 MP',
        `This one is ${width} × ${height}. Crop it or choose a smaller photo.`,
    );

export const sideTooLong = () =>
    new Problem(
        'Photo is too long',
        'Neither side can be over 65,500 pixels. Crop it and try again.',
    );

export const damagedPhoto = () =>
    new Problem(CANNOT_OPEN, 'The file is damaged or incomplete. Try another copy of it.');

export const unsupportedFormat = () =>
    new Problem(
        CANNOT_OPEN,
        'Its format is not supported. Save it as an ordinary JPEG, or as HEIC, PNG, WebP, AVIF or GIF.',
    );

export const lowStorage = () =>
    new Problem(
        'Not enough storage',
        'A new draft needs 100 MB of free space. Delete a draft or free up some space, then try again.',
    );

export const damagedDraft = () =>
    new Problem(
        'This draft is damaged',
        'Part of it can’t be read. Your other drafts and the photo in your library are not affected.',
    );

export const deletedDraft = () =>
    new Problem('This draft is gone', 'It was deleted in another tab.');

export const newerDraft = () =>
    new Problem(
        'This draft needs a newer Lonehue',
        'Update the app to open it. It has been left as it is.',
    );

export const openElsewhere = () =>
    new Problem(
        'This draft is open in another tab',
        'Close it there first, so that no work is overwritten.',
    );

const NOT_SAVING = 'Your changes are not being saved';

export const savingNeedsSpace = () =>
    new Problem(NOT_SAVING, 'Free up some storage and Lonehue will catch up.');

export const savingBroken = (error) =>
    new Problem(NOT_SAVING, `Save your picture, then open the draft again. (${error.message})`);

const someStrokes = (count) => (count > 0 ? `${count} of its strokes` : 'Part of it');

export const lostCursor = () =>
    new Problem(
        'This draft was repaired',
        'Its place in the undo history was lost. If strokes seem to be missing, tap Redo.',
    );

export const lostHistory = (count) =>
    new Problem(
        'Some of this draft’s undo history was lost',
        `${someStrokes(count)} could not be read. Your picture was kept, but Undo can only take them back all at once.`,
    );

export const lostPainting = (count) =>
    new Problem(
        'Some of this draft’s painting was lost',
        `${someStrokes(count)} could not be read. Everything else was kept, and you can go on painting.`,
    );
