export default function rectInWindow(view) {
    return new Promise((resolve) =>
        view.measureInWindow((x, y, width, height) => resolve({ x, y, width, height })),
    );
}
