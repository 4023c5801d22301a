// Props for a View. `listener` is told where in the window each touch inside it lands, and the
// touch goes on to its target.
export default function whenTouched(listener) {
    return {
        onTouchStart: ({ nativeEvent }) => listener({ x: nativeEvent.pageX, y: nativeEvent.pageY }),
    };
}
