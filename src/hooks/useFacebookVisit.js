import { useNetworkState } from 'expo-network';
import { useEffect, useRef } from 'react';
import { beginVisit, endVisit, facebookStatus, isFacebookAvailable } from '../api/facebookAccess';
import useStore from './useStore';

// Keeps a visit going for as long as the screen is there: signs in as soon as there is a
// connection, and again when the token expires.
export default function useFacebookVisit() {
    const { visit, error, needsRenewal } = useStore(facebookStatus);
    const { isConnected } = useNetworkState();
    const hasBegun = useRef(false);

    useEffect(() => {
        if (!isFacebookAvailable || !isConnected || (hasBegun.current && !needsRenewal)) return;
        hasBegun.current = true;
        beginVisit();
    }, [isConnected, needsRenewal]);

    useEffect(() => endVisit, []);

    return { visit, error, isOffline: isConnected === false };
}
