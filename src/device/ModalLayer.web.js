import { Modal } from 'react-native';

// Here Modal keeps the keyboard's focus inside, and closes on Escape.
export default function ModalLayer({ label, onDismiss, children }) {
    return (
        <Modal transparent aria-label={label} onRequestClose={onDismiss}>
            {children}
        </Modal>
    );
}
