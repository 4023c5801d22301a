import { View } from 'react-native';
import { common } from '../styles/theme';
import PageMessage from './PageMessage';
import TitleBand from './TitleBand';

export default function CrashPage({ resetErrorBoundary }) {
    return (
        <View style={common.page}>
            <TitleBand title="Lonehue" />
            <PageMessage
                icon="alert-circle"
                headline="Something went wrong"
                advice="Your drafts are safe. Go back to Home to carry on."
                action={{ label: 'Back to Home', onPress: () => resetErrorBoundary() }}
            />
        </View>
    );
}
