import AlertBanner from '../AlertBanner';
import PageMessage from '../PageMessage';

// Fills a Facebook screen that has nothing to show yet, and says why.
export default function FacebookMessage({ isOffline, error, onRetry }) {
    if (isOffline) {
        return (
            <PageMessage
                icon="wifi-off"
                headline="You’re offline"
                advice="Facebook import needs a connection. Your library, editing and saving all still work."
            />
        );
    }
    if (!error) return <PageMessage headline="Loading…" />;
    if (error.kind === 'signedOut') {
        return (
            <PageMessage
                icon="facebook"
                headline={error.message}
                advice="Lonehue asks only to see your photos. It never posts."
                action={{ label: 'Sign in', onPress: onRetry }}
            />
        );
    }
    return (
        <>
            <AlertBanner message={error.message} onRetry={onRetry} />
            <PageMessage icon="image-off" headline="Your photos could not be loaded" />
        </>
    );
}
