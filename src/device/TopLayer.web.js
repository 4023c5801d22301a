import { createPortal } from 'react-dom';

// A Modal is outside the app's root, at a z-index of 9999.
const OVER_MODALS = { position: 'fixed', top: 0, left: 0, zIndex: 10_000 };

export default function TopLayer({ children }) {
    return createPortal(<div style={OVER_MODALS}>{children}</div>, document.body);
}
