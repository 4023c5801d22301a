import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { signOut } from '../../api/facebookAccess';
import useNotices from '../../hooks/useNotices';
import { common } from '../../styles/theme';
import TitleBand from '../TitleBand';

// The frame of both Facebook screens.
export default function FacebookPage({ title, isSignedIn, children }) {
    const navigation = useNavigation();
    const { explain } = useNotices();

    function leaveSignedOut() {
        navigation.popToTop();
        signOut().catch((error) => explain(error, 'You could not be signed out'));
    }

    return (
        <View style={common.page}>
            <TitleBand
                title={title}
                onBack={() => navigation.goBack()}
                action={isSignedIn && { label: 'Sign out', onPress: leaveSignedOut }}
            />
            {children}
        </View>
    );
}
