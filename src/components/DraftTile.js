import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { memo, useRef } from 'react';
import useFileUri from '../hooks/useFileUri';
import PhotoTile from './PhotoTile';

const UNOPENABLE = {
    damaged: {
        icon: 'image-broken-variant',
        title: 'Damaged draft',
        caption: 'Touch and hold to delete',
    },
    unreadable: { icon: 'update', title: 'Draft not loaded', caption: 'Tap to try again' },
    newer: { icon: 'update', title: 'Newer draft', caption: 'Update the app to open it' },
};

function describe({ title, updatedAt }) {
    return {
        title,
        caption: `Edited ${format(updatedAt, isToday(updatedAt) ? "'today', p" : 'PP, p')}`,
    };
}

function DraftTile({ draft, onOpen, onMenu }) {
    const uri = useFileUri(draft.record?.thumbnailPath);
    const text = draft.record ? describe(draft.record) : UNOPENABLE[draft.condition];
    const isHeld = useRef(false);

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
