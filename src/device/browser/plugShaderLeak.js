// CanvasKit 0.41 never frees the list of a shader's children. The lists are tiny, but they
// fragment its heap, which then grows with every frame of painting.
// Remove this when CanvasKit's makeShaderWithChildren frees the list itself.
export default function plugShaderLeak(CanvasKit) {
    const { prototype } = CanvasKit.RuntimeEffect;
    const make = prototype._makeShaderWithChildren;
    prototype._makeShaderWithChildren = function (uniforms, length, isOwned, children, ...rest) {
        const shader = make.call(this, uniforms, length, isOwned, children, ...rest);
        CanvasKit._free(children);
        return shader;
    };
}
