import { useNavigation } from '@react-navigation/native';
import { useNetworkState } from 'expo-network';
import { View } from 'react-native';
import { isFacebookAvailable, signInStatus, signOut } from '../api/facebookAccess';
import useNotices from '../hooks/useNotices';
import useStore from '../hooks/useStore';
import { common } from '../styles/theme';
import PageMessage from './PageMessage';
import TitleBand from './TitleBand';

const OFFLINE = {
    icon: 'wifi-off',
    headline: 'You’re offline',
    advice: 'Facebook import needs a connection. Your library, editing and saving all still work.',
};

const UNAVAILABLE = {
    icon: 'facebook',
    headline: 'Facebook import is not available in this build',
    advice: 'Save the photo from Facebook to your device, then choose New from Library.',
};

// The frame of both Facebook screens. Its children are shown only where Facebook can be used.
export default function FacebookPage({ title, children }) {
    const navigation = useNavigation();
    const { explain } = useNotices();
    const isOnline = useNetworkState().isConnected;
    const { isSignedIn } = useStore(signInStatus);

    const leaveSignedOut = () =>
        signOut().then(
            () => navigation.popToTop(),
            (error) => explain(error, 'You could not be signed out'),
        );

    return (
        <View style={common.page}>
            <TitleBand
                title={title}
                onBack={() => navigation.goBack()}
                action={isSignedIn && { label: 'Sign out', onPress: leaveSignedOut }}
            />
            {isOnline === false && <PageMessage {...OFFLINE} />}
            {isOnline && (isFacebookAvailable ? children : <PageMessage {...UNAVAILABLE} />)}
        </View>
    );
}
