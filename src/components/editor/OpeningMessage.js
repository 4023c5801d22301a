import { View } from 'react-native';
import { common } from '../../styles/theme';
import PageMessage from '../PageMessage';

export default function OpeningMessage() {
    return (
        <View style={common.darkPage}>
            <PageMessage isDark headline="Opening photo…" />
        </View>
    );
}
