import upperFirst from 'lodash/upperFirst';
import { memo, useEffect, useRef } from 'react';
import { checkThumbnail } from '../../drafts/thumbnailFile';
import useFileUri from '../../hooks/useFileUri';
import useIsNarrow from '../../hooks/useIsNarrow';
import describeTime from '../../utilities/describeTime';
import PhotoTile from '../PhotoTile';

const UNOPENABLE = {
    damaged: {
        icon: 'image-broken-variant',
        title: 'Damaged draft',
        caption: 'It can’t be opened',
    },
    unreadable: { icon: 'update', title: 'Draft not loaded', caption: 'Tap to try again' },
    newer: { icon: 'update', title: 'Newer draft', caption: 'Update the app first' },
};

function describe({ title, updatedAt }, today, isNarrow) {
    const time = describeTime(updatedAt, today);
    return { title, caption: isNarrow ? upperFirst(time) : `Edited ${time}` };
}

function DraftTile({ draft, today, onOpen, onMenu, onDamagedThumbnail }) {
    const uri = useFileUri(draft.record?.thumbnailPath);
    const isNarrow = useIsNarrow();
    const text = draft.record
        ? describe(draft.record, today, isNarrow)
        : UNOPENABLE[draft.condition];
    const isHeld = useRef(false);

    useEffect(() => {
        if (draft.record && !draft.isThumbnailStale)
            checkThumbnail(draft.record, onDamagedThumbnail);
    }, [draft, onDamagedThumbnail]);

    function openMenu(event) {
        isHeld.current = true;
        onMenu(draft, event);
    }

    // A browser would turn the lift into a click on the menu's backdrop, and so close it.
    function endTouch(event) {
        if (isHeld.current) event.preventDefault();
    }

    return (
        <PhotoTile
            {...text}
            label={`Draft: ${text.title}. ${text.caption}`}
            uri={uri}
            shape={draft.record}
            onPress={() => onOpen(draft.id)}
            onLongPress={openMenu}
            onTouchStart={() => (isHeld.current = false)}
            onTouchEnd={endTouch}
            accessibilityActions={[{ name: 'longpress', label: 'Delete' }]}
            onAccessibilityAction={openMenu}
        />
    );
}

// The grid renders its rows again as it scrolls.
export default memo(DraftTile);
