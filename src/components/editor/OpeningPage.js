import { View } from 'react-native';
import { common } from '../../styles/theme';
import BackBar from './BackBar';
import OpeningMessage from './OpeningMessage';

// Stands in for the workspace until there is a session, so that opening can always be left.
export default function OpeningPage({ onBack }) {
    return (
        <View style={common.darkPage}>
            <BackBar onBack={onBack} />
            <OpeningMessage />
        </View>
    );
}
