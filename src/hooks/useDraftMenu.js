import { useActionSheet } from '@expo/react-native-action-sheet';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { deleteDraft } from '../drafts/deleteDraft';
import { fonts, palette } from '../styles/theme';
import { shieldLastTouch } from '../utilities/lastTouch';
import useNotices from './useNotices';

const confirmation = (record) => ({
    title: record ? `Delete “${record.title}”?` : 'Delete this draft?',
    message: 'Its edits will be gone for good. The photo that it came from is not affected.',
    dismissLabel: 'Cancel',
    confirm: { label: 'Delete', tone: 'danger' },
});

// Gives the handler for a long press on a draft.
export default function useDraftMenu(onDeleted) {
    const { showActionSheetWithOptions } = useActionSheet();
    const { ask, explain } = useNotices();
    const { bottom } = useSafeAreaInsets();

    async function confirmDelete({ id, record }) {
        if (!(await ask(confirmation(record)))) return;
        await deleteDraft(id).catch((error) => explain(error, 'The draft could not be deleted'));
        onDeleted();
    }

    return (draft, event) =>
        showActionSheetWithOptions(
            {
                title: draft.record?.title,
                options: ['Delete', 'Cancel'],
                destructiveButtonIndex: 0,
                cancelButtonIndex: 1,
                // The touched view's tag, which an iPad's popover points at.
                anchor: event.nativeEvent.target,
                destructiveColor: palette.danger,
                containerStyle: { ...styles.sheet, marginBottom: bottom + 96 },
                showSeparators: true,
                separatorStyle: styles.separator,
                titleTextStyle: styles.title,
                textStyle: styles.option,
            },
            (choice) => {
                shieldLastTouch();
                if (choice === 0) confirmDelete(draft);
            },
        );
}

const styles = StyleSheet.create({
    sheet: {
        alignSelf: 'center',
        width: '90%',
        maxWidth: 460,
        borderRadius: 10,
        overflow: 'hidden',
    },
    separator: { backgroundColor: palette.rule },
    title: { fontFamily: fonts.regular, color: palette.inkSoft },
    option: { fontFamily: fonts.bold },
});
