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

export const unreadablePhoto = () =>
    new Problem(CANNOT_OPEN, 'The file is damaged, or is not a photo.');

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

export const notSaving = () =>
    new Problem(
        'Your changes are not being saved',
        'Free up some storage and Lonehue will catch up.',
    );

export const historyLost = () =>
    new Problem(
        'This draft’s undo history was lost',
        'Your picture was recovered as it last looked. You can keep painting, and undo from here on.',
    );
