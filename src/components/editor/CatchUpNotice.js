import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import useStore from '../../hooks/useStore';
import { common, palette } from '../../styles/theme';
import ProgressBar from '../ProgressBar';
import Words from '../Words';

const MESSAGE = 'Redrawing your strokes…';
// A shorter wait passes without a word.
const QUIET_MS = 700;

function Notice({ strokesBehind }) {
    const [isShown, setIsShown] = useState(false);
    const [most, setMost] = useState(strokesBehind);
    if (strokesBehind > most) setMost(strokesBehind);

    useEffect(() => {
        const timer = setTimeout(() => setIsShown(true), QUIET_MS);
        return () => clearTimeout(timer);
    }, []);

    if (!isShown) return null;
    return (
        <View style={styles.notice}>
            <Words kind="label">{MESSAGE}</Words>
            <ProgressBar label={MESSAGE} progress={1 - strokesBehind / most} />
        </View>
    );
}

// Shows how far the picture has come, while strokes that are in the history are not yet on screen.
export default function CatchUpNotice({ progress }) {
    const { strokesBehind } = useStore(progress);
    return strokesBehind > 0 && <Notice strokesBehind={strokesBehind} />;
}

const styles = StyleSheet.create({
    notice: {
        ...common.overCanvas,
        position: 'absolute',
        alignSelf: 'center',
        bottom: 24,
        width: 260,
        padding: 16,
        gap: 10,
        borderRadius: 10,
        backgroundColor: palette.white,
        pointerEvents: 'none',
    },
});
