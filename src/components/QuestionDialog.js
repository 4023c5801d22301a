import { StyleSheet, View } from 'react-native';
import { palette } from '../styles/theme';
import DialogCard from './DialogCard';
import FilledButton from './FilledButton';
import Words from './Words';

// `onAnswer` gets true for `confirm`, which is optional, and false for any other way out.
export default function QuestionDialog({ title, message, dismissLabel = 'OK', confirm, onAnswer }) {
    const dismiss = () => onAnswer(false);
    return (
        <DialogCard title={title} onDismiss={dismiss}>
            <Words color={palette.inkSoft}>{message}</Words>
            <View style={styles.buttons}>
                <FilledButton
                    label={dismissLabel}
                    tone={confirm ? 'quiet' : 'main'}
                    onPress={dismiss}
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
