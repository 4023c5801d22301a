import { StyleSheet, View } from 'react-native';
import { palette } from '../styles/theme';
import DialogCard from './DialogCard';
import FilledButton from './FilledButton';
import Words from './Words';

// `onAnswer` gets true for `confirm`, which is optional, false for the other button, and null for
// Android's Back or Escape. A touch beside the dialog is no answer.
export default function QuestionDialog({ title, message, dismissLabel = 'OK', confirm, onAnswer }) {
    return (
        <DialogCard title={title} onDismiss={() => onAnswer(null)}>
            <Words color={palette.inkSoft}>{message}</Words>
            <View style={styles.buttons}>
                <FilledButton
                    label={dismissLabel}
                    tone={confirm ? 'quiet' : 'main'}
                    onPress={() => onAnswer(false)}
                />
                {confirm && <FilledButton {...confirm} onPress={() => onAnswer(true)} />}
            </View>
        </DialogCard>
    );
}

const styles = StyleSheet.create({
    buttons: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'flex-end',
        gap: 12,
        marginTop: 12,
    },
});
