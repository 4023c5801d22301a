export default function whenTouched(listener) {
    return { onPointerDown: ({ pageX, pageY }) => listener({ x: pageX, y: pageY }) };
}
