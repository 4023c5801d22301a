export default function onBackKey(listener) {
    const onKey = ({ key }) => key === 'Escape' && listener();
    document.addEventListener('keyup', onKey);
    return () => document.removeEventListener('keyup', onKey);
}
