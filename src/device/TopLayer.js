// Lies over everything, dialogs included. On tablets, being the root's last child is enough.
export default function TopLayer({ children }) {
    return children;
}
